import {billEndpoints as endpoints} from '../../domain/bills/endpoints';
import {parseNewAccount} from '../../domain/bills/rules';
import type {Payments} from '../payments';
import type {Services} from '../services';
import {createBillAccounts} from './accounts';
import {createAmountDueHandler} from './amountDue';
import {createBillPayable} from './billPayable';
import {createBillDataHandler} from './personalData';

export const mountBills = (services: Services, payments: Payments) => {
  const {api, privacy} = services;
  const accounts = createBillAccounts(services, payments);

  payments.registerPayable(
    'bill',
    createBillPayable(services, payments, accounts),
  );
  privacy.registerHandler(createBillDataHandler(accounts));

  api.addRoute(endpoints.listAccounts, async (_, {resident}) => ({
    items: await accounts.listAccounts(resident.id),
  }));
  api.addRoute(endpoints.addAccount, async (request, {resident}) =>
    accounts.addAccount(resident.id, parseNewAccount(request)),
  );
  api.addRoute(endpoints.renameAccount, ({id, label}, {resident}) =>
    accounts.renameAccount(resident.id, id, label),
  );
  api.addRoute(endpoints.removeAccount, ({id}, {resident}) =>
    accounts.removeAccount(resident.id, id),
  );
  api.addRoute(endpoints.getDue, createAmountDueHandler(services, accounts));
};
