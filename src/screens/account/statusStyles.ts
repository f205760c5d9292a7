import type {Verification} from '../../../domain/account/schemas';
import type {IconName} from '../../components/Icon';
import type {Tone} from '../../styles/theme';

export const ACCOUNT_STATUS_STYLES: Record<
  Verification | 'guest',
  {icon: IconName; tone: Tone}
> = {
  guest: {icon: 'login-variant', tone: 'action'},
  none: {icon: 'shield-account-outline', tone: 'warning'},
  pending: {icon: 'shield-sync-outline', tone: 'info'},
  failed: {icon: 'shield-alert-outline', tone: 'bad'},
  verified: {icon: 'shield-check', tone: 'good'},
};
