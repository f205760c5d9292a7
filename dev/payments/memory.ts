import type {Language} from '../../domain/language';
import type {paymentEndpoints} from '../../domain/payments/endpoints';
import {
  PAYMENT_LIFETIME,
  paymentInProgress,
  receiptNumber,
} from '../../domain/payments/rules';
import type {
  Payment,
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
}

type Quoter = (
  request: PaymentRequest,
  user: MemoryUser,
) => MemoryQuote | Promise<MemoryQuote>;

type Entry = Omit<Payment, 'title' | 'detail'> & {quote: MemoryQuote};

const shown = (
  {quote, sheetUrl, ...payment}: Entry,
  language: Language,
): Payment => ({
  ...payment,
  title: quote.title[language],
  detail: quote.detail[language],
  sheetUrl: payment.status === 'created' ? sheetUrl : undefined,
});

export const createMemoryPayments = (memory: Memory) => {
  const quoters = new Map<PaymentPurpose, Quoter>();
  const entries: Entry[] = [];
  const now = () => memory.clock.now().toISOString();
  const inProgress = () => entries.filter(entry => entry.status === 'created');
  const find = (id: string, user?: MemoryUser) =>
    requireFound(
      entries.find(
        entry => entry.id === id && (!user || entry.userId === user.id),
      ),
    );

  const chargeOf = ({paidAt, refundedAt, amountFen}: Entry) => ({
    chargedFen: paidAt ? amountFen : 0,
    refundedFen: refundedAt ? amountFen : 0,
  });

  const charge = (entry: Entry, outcome: 'paid' | 'failed') => {
    if (entry.status === 'created') {
      entry.status = outcome;
      if (outcome === 'paid') {
        entry.paidAt = now();
        entry.quote.onPaid(entry.id);
      }
    }
    return chargeOf(entry);
  };

  memory.onBeforeRequest(() =>
    inProgress()
      .filter(entry => entry.expiresAt <= now())
      .forEach(entry => (entry.status = 'closed')),
  );
  memory.addRoute(bankBackOffice.charge, ({paymentId, outcome}) =>
    charge(find(paymentId), outcome),
  );
  memory.addRoute(bankBackOffice.charged, ({paymentId}) =>
    chargeOf(find(paymentId)),
  );

  const handlers: Handlers<typeof paymentEndpoints> = {
    async createPayment(request, {user, language}) {
      const quote = await requireFound(quoters.get(request.purpose))(
        request,
        user,
      );
      const {shouldReject} = await memory.applyFault('bank');
      const earlier = inProgress().find(
        entry => entry.quote.subjectKey === quote.subjectKey,
      );
      if (earlier) {
        if (earlier.userId !== user.id) {
          throw paymentInProgress();
        }
        if (earlier.amountFen === quote.amountFen) {
          return shown(earlier, language);
        }
        earlier.status = 'closed';
      }
      const entry: Entry = {
        ...request,
        quote,
        id: memory.generateId(),
        userId: user.id,
        receiptNo: receiptNumber(memory.clock.now(), entries.length + 1),
        amountFen: quote.amountFen,
        status: shouldReject ? 'failed' : 'created',
        refundPending: false,
        createdAt: now(),
        expiresAt: (
          quote.payBy ?? addMilliseconds(memory.clock.now(), PAYMENT_LIFETIME)
        ).toISOString(),
        sheetUrl: memory.addPage(
          cashierPage(quote.amountFen, outcome => charge(entry, outcome)),
          language,
        ),
      };
      entries.unshift(entry);
      return shown(entry, language);
    },

    getPayment: ({id}, {user, language}) => shown(find(id, user), language),

    listPayments: ({purpose, status}, {user, language}) => ({
      items: entries
        .filter(entry => entry.userId === user.id)
        .filter(entry => entry.purpose === (purpose ?? entry.purpose))
        .filter(entry => entry.status === (status ?? entry.status))
        .map(entry => shown(entry, language)),
    }),

    closePayment({id}, {user, language}) {
      const entry = find(id, user);
      entry.status = entry.status === 'created' ? 'closed' : entry.status;
      return shown(entry, language);
    },
  };

  return {
    handlers,

    registerPayable(purpose: PaymentPurpose, quoter: Quoter) {
      quoters.set(purpose, quoter);
    },

    /** Refunds what was paid for a subject that has ended, and closes what was not. */
    release(matches: (payment: Entry) => boolean) {
      for (const entry of entries.filter(matches)) {
        if (entry.status === 'paid') {
          Object.assign(entry, {status: 'refunded', refundedAt: now()});
        } else if (entry.status === 'created') {
          entry.status = 'closed';
        }
      }
    },
  };
};

export type MemoryPayments = ReturnType<typeof createMemoryPayments>;
