import type {Language} from '../../domain/language';
import type {paymentEndpoints} from '../../domain/payments/endpoints';
import {
  PAYMENT_LIFETIME,
  createPaymentInProgressError,
  formatReceiptNumber,
} from '../../domain/payments/rules';
import type {
  Payment,
  PaymentCredit,
  PaymentPurpose,
  PaymentRequest,
} from '../../domain/payments/schemas';
import {requireFound} from '../../domain/errors';
import {addMilliseconds} from '../../domain/time';
import type {Quote} from '../../server/payments/payable';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';
import {bankBackOffice, cashierPage} from './backOffice';

interface MemoryQuote extends Omit<Quote, 'onCreated'> {
  onPaid(paymentId: string): void;
  getCredit?(): PaymentCredit | undefined;
}

type Quoter = (
  request: PaymentRequest,
  user: MemoryUser,
) => MemoryQuote | Promise<MemoryQuote>;

type Entry = Omit<Payment, 'title' | 'detail'> & {quote: MemoryQuote};

const toPayment = (
  {quote, sheetUrl, ...payment}: Entry,
  language: Language,
): Payment => ({
  ...payment,
  title: quote.title[language],
  detail: quote.detail[language],
  credit: quote.getCredit?.(),
  sheetUrl: payment.status === 'created' ? sheetUrl : undefined,
});

export const createMemoryPayments = (memory: Memory) => {
  const quoters = new Map<PaymentPurpose, Quoter>();
  const entries: Entry[] = [];
  const getTimestamp = () => memory.clock.now().toISOString();
  const listInProgress = () =>
    entries.filter(entry => entry.status === 'created');
  const getEntry = (id: string, user?: MemoryUser) =>
    requireFound(
      entries.find(
        entry => entry.id === id && (!user || entry.userId === user.id),
      ),
    );

  const getCharge = ({paidAt, refundedAt, amountFen}: Entry) => ({
    chargedFen: paidAt ? amountFen : 0,
    refundedFen: refundedAt ? amountFen : 0,
  });

  const chargeEntry = (entry: Entry, outcome: 'paid' | 'failed') => {
    if (entry.status === 'created') {
      entry.status = outcome;
      if (outcome === 'paid') {
        entry.paidAt = getTimestamp();
        entry.quote.onPaid(entry.id);
      }
    }
    return getCharge(entry);
  };

  memory.onBeforeRequest(() =>
    listInProgress()
      .filter(entry => entry.expiresAt <= getTimestamp())
      .forEach(entry => (entry.status = 'closed')),
  );
  memory.addRoute(bankBackOffice.charge, ({paymentId, outcome}) =>
    chargeEntry(getEntry(paymentId), outcome),
  );
  memory.addRoute(bankBackOffice.charged, ({paymentId}) =>
    getCharge(getEntry(paymentId)),
  );

  const handlers: Handlers<typeof paymentEndpoints> = {
    async createPayment(request, {user, language}) {
      const quote = await requireFound(quoters.get(request.purpose))(
        request,
        user,
      );
      const {shouldReject} = await memory.applyFault('bank');
      const previousEntry = listInProgress().find(
        entry => entry.quote.subjectKey === quote.subjectKey,
      );
      if (previousEntry) {
        if (previousEntry.userId !== user.id) {
          throw createPaymentInProgressError();
        }
        if (previousEntry.amountFen === quote.amountFen) {
          return toPayment(previousEntry, language);
        }
        previousEntry.status = 'closed';
      }
      const entry: Entry = {
        ...request,
        quote,
        id: memory.generateId(),
        userId: user.id,
        receiptNo: formatReceiptNumber(memory.clock.now(), entries.length + 1),
        amountFen: quote.amountFen,
        status: shouldReject ? 'failed' : 'created',
        refundPending: false,
        createdAt: getTimestamp(),
        expiresAt: (
          quote.payBy ?? addMilliseconds(memory.clock.now(), PAYMENT_LIFETIME)
        ).toISOString(),
        sheetUrl: memory.addPage(
          cashierPage(quote.amountFen, outcome => chargeEntry(entry, outcome)),
          language,
        ),
      };
      entries.unshift(entry);
      return toPayment(entry, language);
    },

    getPayment: ({id}, {user, language}) =>
      toPayment(getEntry(id, user), language),

    listPayments: ({purpose, status}, {user, language}) => ({
      items: entries
        .filter(entry => entry.userId === user.id)
        .filter(entry => entry.purpose === (purpose ?? entry.purpose))
        .filter(entry => entry.status === (status ?? entry.status))
        .map(entry => toPayment(entry, language)),
    }),

    closePayment({id}, {user, language}) {
      const entry = getEntry(id, user);
      entry.status = entry.status === 'created' ? 'closed' : entry.status;
      return toPayment(entry, language);
    },
  };

  return {
    handlers,

    registerPayable(purpose: PaymentPurpose, quoter: Quoter) {
      quoters.set(purpose, quoter);
    },

    /** Returns the payments of `userId` for `subjectKey`, newest first. */
    listBySubject: (userId: string, subjectKey: string) =>
      entries.filter(
        entry =>
          entry.userId === userId && entry.quote.subjectKey === subjectKey,
      ),

    /** Refunds each matching payment that is paid, and closes each that is in progress. */
    release(matches: (payment: Entry) => boolean) {
      for (const entry of entries.filter(matches)) {
        if (entry.status === 'paid') {
          Object.assign(entry, {
            status: 'refunded',
            refundedAt: getTimestamp(),
          });
        } else if (entry.status === 'created') {
          entry.status = 'closed';
        }
      }
    },
  };
};

export type MemoryPayments = ReturnType<typeof createMemoryPayments>;
