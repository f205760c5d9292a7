import {formatReceiptMail} from '../../domain/mail/messages';
import {DAY, subtractMilliseconds} from '../../domain/time';
import {queryUsers} from '../account/rows';
import type {Payments} from '../payments';
import {queryPayments, toPayment} from '../payments/rows';
import type {Services} from '../services';
import {RecipientRejectedError, type MailSender} from '../upstream/mail';
import {findAddress, queryAddresses} from './addresses';

const RETRY_PERIOD = 3 * DAY;

/** Emails a receipt for each accepted payment whose payer has a confirmed address. */
export const registerReceiptMail = (
  services: Services,
  payments: Payments,
  mail: MailSender,
) => {
  const {db, clock, jobs, log} = services;

  const receiptJob = jobs.define('mail_receipt', async paymentId => {
    const payment = await queryPayments(db)
      .where({id: paymentId})
      .where('paid_at', '>', subtractMilliseconds(clock.now(), RETRY_PERIOD))
      .first();
    if (!payment?.user_id || !payment.paid_at) {
      return;
    }
    const user = await queryUsers(db).where({id: payment.user_id}).first();
    const address = await findAddress(services, payment.user_id);
    if (!user || !address) {
      return;
    }
    const {subject, text} = formatReceiptMail(
      {...toPayment(payment, user.language), paidAt: payment.paid_at},
      user.language,
    );
    try {
      await mail.send(address, subject, text);
    } catch (error) {
      if (!(error instanceof RecipientRejectedError)) {
        throw error;
      }
      log.warn({error, paymentId}, 'receipt recipient rejected');
    }
  });

  payments.onPaymentAccepted(async (trx, payment) => {
    if (await queryAddresses(trx).where('user_id', payment.user_id).first()) {
      await receiptJob.enqueue(trx, payment.id);
    }
  });
};
