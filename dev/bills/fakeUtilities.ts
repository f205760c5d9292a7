import {billType} from '../../domain/bills/schemas';
import {formatYuan} from '../../domain/money';
import {toUtility} from '../../server/upstream/utilities';
import type {FakeServer} from '../fakeServer/fakeServer';
import {createUtilityLedger} from './utilityLedger';

export const mountFakeUtilities = (fakeServer: FakeServer) => {
  const ledger = createUtilityLedger(
    fakeServer,
    fakeServer.createPersistentMap('utility accounts'),
    fakeServer.createPersistentMap('utility credits'),
  );

  for (const type of billType.options) {
    const utility = fakeServer.createPartner(type, 'utilities');

    utility.handleMessage(toUtility.queryBill, ({accountNo}) => {
      const bill = ledger.findBill(type, accountNo);
      if (!bill) {
        return {state: 'unknown_account' as const};
      }
      const {dueFen, ...details} = bill;
      return {
        ...details,
        state: 'found' as const,
        accountNo,
        amountDue: formatYuan(dueFen),
      };
    });

    utility.handleMessage(
      toUtility.creditAccount,
      ({amount: amountFen, ...credit}, fault) => ({
        state: ledger.creditAccount(type, {...credit, amountFen}, fault),
      }),
    );
  }
};
