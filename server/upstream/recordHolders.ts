import type {Partners} from '../settings/partners';

export const connectRecordHolders = (_partners: Partners) => ({});
