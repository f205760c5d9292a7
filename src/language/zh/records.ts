import type * as en from '../en';
import type {Translation} from '../translation';

export const records: Translation<typeof en.records> = {};
