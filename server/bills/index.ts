import type {Payments} from '../payments';
import type {Services} from '../services';

export const mountBills = (_services: Services, _payments: Payments) => {};
