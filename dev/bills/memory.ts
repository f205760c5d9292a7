import {describeBillPayment, maskBill} from '../../domain/bills/descriptions';
import type {billEndpoints} from '../../domain/bills/endpoints';
import {
  createUnknownAccountError,
  getPayableAmount,
  parseNewAccount,
  requireAccountCapacity,
} from '../../domain/bills/rules';
import type {BillAccount, NewBillAccount} from '../../domain/bills/schemas';
import {requireFound} from '../../domain/errors';
import {createAlreadyPaidError} from '../../domain/payments/rules';
import type {PaymentCredit} from '../../domain/payments/schemas';
import {DAY} from '../../domain/time';
import {createCreditNotification} from '../../server/bills/notifications';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';
import type {MemoryPayments} from '../payments/memory';
import {createUtilityLedger, getAccountKey} from './utilityLedger';

interface Credit extends PaymentCredit {
  account: BillAccount;
  paymentNo: string;
  amountFen: number;
}

const getSubjectKey = ({type, accountNo}: NewBillAccount) =>
  getAccountKey(type, accountNo);

export const createMemoryBills = (
  memory: Memory,
  payments: MemoryPayments,
): Handlers<typeof billEndpoints> => {
  const ledger = createUtilityLedger(memory);
  const accounts = new Set<BillAccount>();
  const pendingCredits = new Set<Credit>();

  const listAccounts = (user: MemoryUser) =>
    [...accounts].filter(({userId}) => userId === user.id);
  const getAccount = (user: MemoryUser, id: string) =>
    requireFound(listAccounts(user).find(account => account.id === id));
  const hasPendingCredit = (account: BillAccount) =>
    [...pendingCredits].some(
      credit => getSubjectKey(credit.account) === getSubjectKey(account),
    );

  const fetchBill = async ({type, accountNo}: NewBillAccount) => {
    await memory.applyFault('utilities');
    const bill = ledger.findBill(type, accountNo);
    if (!bill) {
      throw createUnknownAccountError();
    }
    return bill;
  };

  /** While the utility is down, `credit` stays pending and is retried before the next request. */
  const postCredit = async (credit: Credit) => {
    const fault = await memory.applyFault('utilities').catch(() => undefined);
    if (!fault || !pendingCredits.delete(credit)) {
      return;
    }
    const {type, accountNo, userId} = credit.account;
    const status = ledger.creditAccount(type, {...credit, accountNo}, fault);
    credit.status = status;
    if (status === 'credited') {
      credit.creditedAt = memory.clock.now().toISOString();
    } else {
      payments.release(({id}) => id === credit.paymentNo);
    }
    memory.notify(createCreditNotification(status, type, credit.amountFen), {
      userId,
      subject: {type: 'payment', id: credit.paymentNo},
    });
  };
  memory.onBeforeRequest(() => pendingCredits.forEach(postCredit));

  payments.registerPayable('bill', async (request, user) => {
    const account = getAccount(user, request.refId);
    const bill = await fetchBill(account);
    if (account.type !== 'mobile' && hasPendingCredit(account)) {
      throw createAlreadyPaidError();
    }
    const amountFen = getPayableAmount(
      account.type,
      bill.dueFen,
      request.amountFen,
    );
    let credit: Credit | undefined;
    return {
      ...describeBillPayment(account, bill),
      amountFen,
      subjectKey: getSubjectKey(account),
      getCredit: () => credit,
      onPaid(paymentNo) {
        credit = {account, paymentNo, amountFen, status: 'pending'};
        pendingCredits.add(credit);
        void postCredit(credit);
      },
    };
  });

  return {
    listAccounts: (_, {user}) => ({items: listAccounts(user)}),

    async addAccount(request, {user}) {
      const newAccount = parseNewAccount(request);
      await fetchBill(newAccount);
      const savedAccount = listAccounts(user).find(
        account => getSubjectKey(account) === getSubjectKey(newAccount),
      );
      if (savedAccount) {
        savedAccount.label = newAccount.label || savedAccount.label;
        return savedAccount;
      }
      requireAccountCapacity(listAccounts(user).length);
      const account = {...newAccount, id: memory.generateId(), userId: user.id};
      accounts.add(account);
      return account;
    },

    renameAccount: ({id, label}, {user}) =>
      Object.assign(getAccount(user, id), {label}),

    removeAccount({id}, {user}) {
      accounts.delete(getAccount(user, id));
      payments.release(
        ({refId, status}) => refId === id && status === 'created',
      );
    },

    async getDue({id}, {user, language}) {
      const account = getAccount(user, id);
      const bill = await fetchBill(account);
      const now = memory.clock.now();
      return {
        ...maskBill(bill, language),
        creditPending: hasPendingCredit(account),
        recentPayment: payments
          .listBySubject(user.id, getSubjectKey(account))
          .filter(({status}) => status === 'created' || status === 'paid')
          .find(({createdAt}) => +now - Date.parse(createdAt) < DAY),
        asOf: now.toISOString(),
      };
    },
  };
};
