import type {Account} from '../account';
import type {Payments} from '../payments';
import type {Services} from '../services';

export const mountMail = (
  _services: Services,
  _account: Account,
  _payments: Payments,
) => {};
