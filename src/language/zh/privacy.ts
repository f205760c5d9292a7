import type * as en from '../en';
import type {Translation} from '../translation';

export const privacy: Translation<typeof en.privacy> = {};
