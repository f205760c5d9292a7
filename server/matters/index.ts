import type {Payments} from '../payments';
import type {Services} from '../services';

export const mountMatters = (_services: Services, _payments: Payments) => {};
