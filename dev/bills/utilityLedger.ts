import {parseNewAccount} from '../../domain/bills/rules';
import type {BillType} from '../../domain/bills/schemas';
import type {Clock} from '../../domain/time';
import type {AddBackOfficeRoute} from '../backOffice/endpoint';
import {billBackOffice, type UtilityAccount} from './backOffice';
import {generateBill, SAMPLE_ACCOUNTS} from './samples';

export const getAccountKey = (type: BillType, accountNo: string) =>
  `${type}:${accountNo}`;

/** The fake utilities' balances and credits, shared by the fake server and the in-memory Api. */
export const createUtilityLedger = (
  {clock, addRoute}: {clock: Clock; addRoute: AddBackOfficeRoute},
  accounts = new Map<string, UtilityAccount>(),
  /** Zero records a rejected payment. */
  creditedFenByPayment = new Map<string, number>(),
) => {
  const saveAccount = ({type, accountNo, dueFen}: UtilityAccount) => {
    const account = {type, accountNo, dueFen};
    accounts.set(getAccountKey(type, accountNo), account);
    return account;
  };

  // Every valid mobile number exists.
  const findAccount = (type: BillType, accountNo: string) =>
    accounts.get(getAccountKey(type, accountNo)) ??
    (type === 'mobile' ? {type, accountNo, dueFen: 0} : undefined);

  SAMPLE_ACCOUNTS.filter(
    ({type, accountNo}) => !findAccount(type, accountNo),
  ).forEach(saveAccount);

  addRoute(billBackOffice.setBill, request =>
    saveAccount({...request, ...parseNewAccount({...request, label: ''})}),
  );
  addRoute(billBackOffice.listBills, () => ({items: [...accounts.values()]}));
  addRoute(billBackOffice.getCredit, ({paymentId}) => ({
    creditedFen: creditedFenByPayment.get(paymentId) ?? 0,
  }));

  return {
    findBill(type: BillType, accountNo: string) {
      const account = findAccount(type, accountNo);
      return account && generateBill(account, clock.now());
    },

    /** Idempotent by `paymentNo`. Rejects a payment larger than the amount due, except for top-ups. */
    creditAccount(
      type: BillType,
      credit: {accountNo: string; paymentNo: string; amountFen: number},
      {shouldReject}: {shouldReject: boolean},
    ): 'credited' | 'rejected' {
      const {accountNo, paymentNo, amountFen} = credit;
      if (!creditedFenByPayment.has(paymentNo)) {
        const account = findAccount(type, accountNo);
        const isAccepted =
          account &&
          !shouldReject &&
          (type === 'mobile' || amountFen <= account.dueFen);
        creditedFenByPayment.set(paymentNo, isAccepted ? amountFen : 0);
        // Only accounts set by the back office keep a balance, so no resident's phone number is stored.
        if (isAccepted && accounts.has(getAccountKey(type, accountNo))) {
          saveAccount({...account, dueFen: account.dueFen - amountFen});
        }
      }
      return creditedFenByPayment.get(paymentNo) ? 'credited' : 'rejected';
    },
  };
};
