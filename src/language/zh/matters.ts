import type * as en from '../en';
import type {Translation} from '../translation';

export const matters: Translation<typeof en.matters> = {};
