import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import {BILL_ACCOUNTS} from '../../routes/bills';
import {DISPLAY_SETTINGS} from '../../routes/home';
import {MY_APPOINTMENTS, PATIENTS} from '../../routes/hospitals';
import {EMAIL_RECEIPTS} from '../../routes/mail';
import {MY_APPLICATIONS} from '../../routes/matters';
import {NOTIFICATIONS} from '../../routes/notifications';
import {PAYMENT_HISTORY} from '../../routes/payments';
import {ABOUT, PRIVACY} from '../../routes/privacy';
import {VEHICLES} from '../../routes/records';
import {useRouter} from '../../routes/useRouter';

const LINKS = {
  applications: {route: MY_APPLICATIONS, icon: 'file-document-outline'},
  appointments: {route: MY_APPOINTMENTS, icon: 'calendar-check-outline'},
  paymentHistory: {route: PAYMENT_HISTORY, icon: 'receipt-text-outline'},
  notifications: {route: NOTIFICATIONS, icon: 'bell-outline'},
  patients: {route: PATIENTS, icon: 'account-heart-outline'},
  billAccounts: {route: BILL_ACCOUNTS, icon: 'card-account-details-outline'},
  vehicles: {route: VEHICLES, icon: 'car-outline'},
  display: {route: DISPLAY_SETTINGS, icon: 'format-size'},
  email: {route: EMAIL_RECEIPTS, icon: 'email-outline'},
  privacy: {route: PRIVACY, icon: 'shield-lock-outline'},
  about: {route: ABOUT, icon: 'information-outline'},
} as const;

interface Props {
  names: (keyof typeof LINKS)[];
}

/** A card of navigation rows. `children` are rendered as rows above the links. */
const ProfileLinks = ({names, children}: PropsWithChildren<Props>) => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <Rows>
      {children}
      {names.map(name => (
        <Row
          key={name}
          icon={LINKS[name].icon}
          title={t(`account.profile.${name}`)}
          onPress={() => router.open(LINKS[name].route)}
        />
      ))}
    </Rows>
  );
};

export default ProfileLinks;
