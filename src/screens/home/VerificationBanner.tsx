import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import {PROFILE, SIGN_IN, VERIFY_IDENTITY} from '../../routes/account';
import type {Route} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectUser} from '../../shared/redux/session';
import {useMaskedIdFormat} from '../../shared/utils/useMaskedIdFormat';
import {ACCOUNT_STATUS_STYLES} from '../account/statusStyles';

const VerificationBanner = () => {
  const {t} = useTranslation();
  const formatMaskedId = useMaskedIdFormat();
  const router = useRouter();
  const user = useAppSelector(selectUser);
  const status = user?.verification ?? 'guest';
  const nextStep: Route = user ? VERIFY_IDENTITY : SIGN_IN;
  return (
    <Rows>
      <Row
        {...ACCOUNT_STATUS_STYLES[status]}
        title={t(`account.status.${status}`)}
        caption={
          status === 'verified'
            ? user && formatMaskedId(user.idNumberMasked)
            : t(`account.nextStep.${status}`)
        }
        onPress={() => router.open(status === 'verified' ? PROFILE : nextStep)}
      />
    </Rows>
  );
};

export default memo(VerificationBanner);
