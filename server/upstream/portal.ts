import type {Partners} from '../settings/partners';

export const connectPortal = (_partners: Partners) => ({});
