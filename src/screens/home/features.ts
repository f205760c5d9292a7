import type {IconName} from '../../components/Icon';
import type {home} from '../../language/en/home';
import {PROFILE, VERIFY_IDENTITY} from '../../routes/account';
import {BILL, BILL_ACCOUNTS, BILLS} from '../../routes/bills';
import {BUSES} from '../../routes/buses';
import {DISPLAY_SETTINGS} from '../../routes/home';
import {
  HOSPITALS,
  MY_APPOINTMENTS,
  PATIENTS,
  WAITLIST,
} from '../../routes/hospitals';
import {EMAIL_RECEIPTS} from '../../routes/mail';
import {MY_APPLICATIONS, SERVICE_CATALOGUE} from '../../routes/matters';
import {NOTIFICATIONS} from '../../routes/notifications';
import {PAYMENT_HISTORY} from '../../routes/payments';
import {ABOUT, DELETE_ACCOUNT, PRIVACY} from '../../routes/privacy';
import {
  MEDICAL_INSURANCE,
  PROVIDENT_FUND,
  RECORDS,
  SOCIAL_INSURANCE,
  VEHICLES,
  VIOLATIONS,
} from '../../routes/records';
import type {Route} from '../../routes/route';
import type {Tone} from '../../styles/theme';
import {BILL_ICONS} from '../bills/billIcons';

export type FeatureId = keyof typeof home.features;

interface Feature {
  route: Route;
  icon: IconName;
  tone?: Tone;
}

const createBillFeature = (type: keyof typeof BILL_ICONS): Feature => ({
  route: {...BILL, params: {type}},
  ...BILL_ICONS[type],
});

/** The destinations of Home's tiles, shortcuts and search results. */
export const FEATURES: Record<FeatureId, Feature> = {
  matters: {route: SERVICE_CATALOGUE, icon: 'storefront-outline'},
  applications: {route: MY_APPLICATIONS, icon: 'file-document-outline'},
  hospitals: {route: HOSPITALS, icon: 'hospital-building', tone: 'bad'},
  appointments: {route: MY_APPOINTMENTS, icon: 'qrcode', tone: 'bad'},
  waitlist: {route: WAITLIST, icon: 'account-clock-outline', tone: 'bad'},
  patients: {route: PATIENTS, icon: 'account-heart-outline', tone: 'bad'},
  socialInsurance: {
    route: SOCIAL_INSURANCE,
    icon: 'shield-account-outline',
    tone: 'info',
  },
  medicalInsurance: {
    route: MEDICAL_INSURANCE,
    icon: 'medical-bag',
    tone: 'good',
  },
  providentFund: {
    route: PROVIDENT_FUND,
    icon: 'home-city-outline',
  },
  violations: {
    route: VIOLATIONS,
    icon: 'traffic-light-outline',
    tone: 'warning',
  },
  vehicles: {route: VEHICLES, icon: 'car-outline', tone: 'info'},
  records: {route: RECORDS, icon: 'folder-account-outline', tone: 'info'},
  bills: {route: BILLS, icon: 'water-outline', tone: 'warning'},
  waterBill: createBillFeature('water'),
  gasBill: createBillFeature('gas'),
  cableBill: createBillFeature('cable'),
  mobileTopUp: createBillFeature('mobile'),
  billAccounts: {
    route: BILL_ACCOUNTS,
    icon: 'card-account-details-outline',
    tone: 'warning',
  },
  paymentHistory: {
    route: PAYMENT_HISTORY,
    icon: 'receipt-text-outline',
    tone: 'warning',
  },
  buses: {route: BUSES, icon: 'bus', tone: 'good'},
  elderMode: {route: DISPLAY_SETTINGS, icon: 'human-cane'},
  textSize: {route: DISPLAY_SETTINGS, icon: 'format-size'},
  notifications: {route: NOTIFICATIONS, icon: 'bell-outline'},
  verification: {route: VERIFY_IDENTITY, icon: 'shield-check-outline'},
  settings: {route: PROFILE, icon: 'cog-outline'},
  emailReceipts: {route: EMAIL_RECEIPTS, icon: 'email-outline'},
  privacy: {route: PRIVACY, icon: 'shield-lock-outline'},
  deleteAccount: {route: DELETE_ACCOUNT, icon: 'account-remove-outline'},
  about: {route: ABOUT, icon: 'information-outline'},
};
