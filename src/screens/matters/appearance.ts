import type {ApplicationStatus} from '../../../domain/matters/applicationSchemas';
import type {MatterCategory} from '../../../domain/matters/matterSchemas';
import type {IconName} from '../../components/Icon';
import type {Tone} from '../../styles/theme';

export const CATEGORY_ICONS: Record<MatterCategory, IconName> = {
  identity: 'card-account-details-outline',
  social_security: 'shield-account-outline',
  health: 'heart-pulse',
  housing: 'home-city-outline',
  family: 'account-heart-outline',
  business: 'storefront-outline',
  education: 'school-outline',
  transport: 'car-outline',
  other: 'file-document-outline',
};

export const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  draft: 'secondary',
  submitted: 'info',
  accepted: 'action',
  supplement_requested: 'warning',
  approved: 'good',
  rejected: 'bad',
  withdrawn: 'secondary',
};
