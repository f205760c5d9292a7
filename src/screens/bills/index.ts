import * as routes from '../../routes/bills';
import {defineScreen} from '../../routes/route';
import BillAccountsScreen from './BillAccountsScreen';
import BillScreen from './BillScreen';
import BillsScreen from './BillsScreen';

export const billScreens = [
  defineScreen(routes.BILLS, BillsScreen),
  defineScreen(routes.BILL, BillScreen),
  defineScreen(routes.BILL_ACCOUNTS, BillAccountsScreen),
];
