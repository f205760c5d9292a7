import type * as en from '../en';
import type {Translation} from '../translation';

export const mail: Translation<typeof en.mail> = {};
