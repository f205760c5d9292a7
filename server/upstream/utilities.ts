import type {Partners} from '../settings/partners';

export const connectUtilities = (_partners: Partners) => ({});
