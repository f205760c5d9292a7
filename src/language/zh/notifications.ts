import type * as en from '../en';
import type {Translation} from '../translation';

export const notifications: Translation<typeof en.notifications> = {};
