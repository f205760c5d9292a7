import type * as en from '../en';
import type {Translation} from '../translation';

export const buses: Translation<typeof en.buses> = {};
