import type {Services} from '../services';

export const mountBuses = (_services: Services) => ({
  async waitForFirstLoad() {},
  async stop() {},
});
