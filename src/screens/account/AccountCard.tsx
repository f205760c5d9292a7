import {useTranslation} from 'react-i18next';
import {maskMobile} from '../../../domain/account/mobile';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import {SIGN_IN, VERIFY_IDENTITY} from '../../routes/account';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectUser} from '../../shared/redux/session';
import {ACCOUNT_STATUS_STYLES} from './statusStyles';

/** The current user and their verification state, or a sign-in prompt for a guest. */
const AccountCard = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const user = useAppSelector(selectUser);

  if (!user) {
    return (
      <Rows>
        <Row
          {...ACCOUNT_STATUS_STYLES.guest}
          title={t('account.status.guest')}
          caption={t('account.nextStep.guest')}
          onPress={() => router.open(SIGN_IN)}
        />
      </Rows>
    );
  }

  const {realName, phone, idNumberMasked, verification} = user;
  const {icon, tone} = ACCOUNT_STATUS_STYLES[verification];
  return (
    <Rows>
      <Row
        icon={icon}
        tone={tone}
        title={realName ?? maskMobile(phone)}
        caption={realName && `${maskMobile(phone)}\n${idNumberMasked}`}
        onPress={
          verification === 'verified'
            ? undefined
            : () => router.open(VERIFY_IDENTITY)
        }>
        <Chip tone={tone} label={t(`account.status.${verification}`)} />
      </Row>
    </Rows>
  );
};

export default AccountCard;
