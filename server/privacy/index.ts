import type {Services} from '../services';

export const mountPrivacy = (_services: Services) => {};
