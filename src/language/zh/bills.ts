import type * as en from '../en';
import type {Translation} from '../translation';

export const bills: Translation<typeof en.bills> = {};
