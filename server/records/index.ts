import type {Services} from '../services';

export const mountRecords = (_services: Services) => {};
