import {defineRoute} from './route';

export const SERVICE_CATALOGUE = defineRoute('ServiceCatalogue', 'guest');
export const MATTER = defineRoute<{id: string}>('Matter', 'guest');
export const APPLICATION_FORM = defineRoute<{
  matterId: string;
  /** Defaults to the latest draft for the matter, or to a new one. */
  draftId?: string;
  startNew?: boolean;
}>('ApplicationForm', 'verified');
export const REVIEW_APPLICATION = defineRoute<{id: string}>(
  'ReviewApplication',
  'verified',
);
export const MY_APPLICATIONS = defineRoute('MyApplications', 'verified');
export const APPLICATION = defineRoute<{id: string}>('Application', 'verified');
export const SUPPLEMENT = defineRoute<{id: string}>('Supplement', 'verified');
export const PAY_MATTER_FEE = defineRoute<{id: string}>(
  'PayMatterFee',
  'verified',
);
