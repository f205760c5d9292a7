import {
  ABOUT,
  ACCESS_LOG,
  ACCOUNT_DELETED,
  DATA_EXPORT,
  DELETE_ACCOUNT,
  HEALTH_CONSENT,
  PRIVACY,
  PRIVACY_NOTICE,
  WELCOME,
} from '../../routes/privacy';
import {defineScreen} from '../../routes/route';
import AboutScreen from './AboutScreen';
import AccessLogScreen from './AccessLogScreen';
import AccountDeletedScreen from './AccountDeletedScreen';
import DataExportScreen from './DataExportScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import HealthConsentScreen from './HealthConsentScreen';
import PrivacyNoticeScreen from './PrivacyNoticeScreen';
import PrivacyScreen from './PrivacyScreen';
import WelcomeScreen from './WelcomeScreen';

export const privacyScreens = [
  defineScreen(WELCOME, WelcomeScreen),
  defineScreen(PRIVACY_NOTICE, PrivacyNoticeScreen),
  defineScreen(PRIVACY, PrivacyScreen),
  defineScreen(HEALTH_CONSENT, HealthConsentScreen),
  defineScreen(ACCESS_LOG, AccessLogScreen),
  defineScreen(DATA_EXPORT, DataExportScreen),
  defineScreen(DELETE_ACCOUNT, DeleteAccountScreen),
  defineScreen(ACCOUNT_DELETED, AccountDeletedScreen),
  defineScreen(ABOUT, AboutScreen),
];
