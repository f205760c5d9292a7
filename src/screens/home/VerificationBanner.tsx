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
import {STANDING_LOOKS} from '../account/standing';

const VerificationBanner = () => {
  const {t} = useTranslation();
  const formatMaskedId = useMaskedIdFormat();
  const router = useRouter();
  const user = useAppSelector(selectUser);
  const standing = user?.verification ?? 'guest';
  const nextStep: Route = user ? VERIFY_IDENTITY : SIGN_IN;
  return (
    <Rows>
      <Row
        {...STANDING_LOOKS[standing]}
        title={t(`account.standing.${standing}`)}
        caption={
          standing === 'verified'
            ? user && formatMaskedId(user.idNumberMasked)
            : t(`account.nextStep.${standing}`)
        }
        onPress={() =>
          router.open(standing === 'verified' ? PROFILE : nextStep)
        }
      />
    </Rows>
  );
};

export default memo(VerificationBanner);
