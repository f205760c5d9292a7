import {defineRoute} from './route';

export const SERVICE_CATALOGUE = defineRoute('ServiceCatalogue', 'guest');
export const MATTER = defineRoute<{id: string}>('Matter', 'guest');
export const MY_APPLICATIONS = defineRoute('MyApplications', 'verified');
export const APPLICATION = defineRoute<{id: string}>('Application', 'verified');
