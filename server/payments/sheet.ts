import {timingSafeEqual} from 'node:crypto';
import {z} from 'zod';
import {rowId, type Endpoint} from '../../domain/endpoint';
import {formatDate} from '../../domain/dateFormats';
import type {Language} from '../../domain/language';
import {formatMoney} from '../../domain/money';
import {createNotFoundError} from '../../domain/errors';
import type {Services} from '../services';
import {finishedPage, pageLanguage, renderPage} from '../http/pages';
import {paymentRows, presentPayment, type PaymentRow} from './rows';

const sheetEndpoint = {
  summary:
    'The payment sheet. Its address is its only key, until the payment expires',
  method: 'get',
  path: '/sheets/:id/:key',
  access: 'guest',
  input: pageLanguage.extend({id: rowId, key: z.hash('sha256')}),
  output: z.string(),
  produces: 'text/html',
} as const satisfies Endpoint;

const SHEET = `
<p>{{detail}}</p>
<strong>{{amount}}</strong>
<p>{{deadline}}</p>
<a href="{{cashierUrl}}">{{action}}</a>`;

const renderSheet = (row: PaymentRow, language: Language) => {
  const {title, detail, amountFen} = presentPayment(row, language);
  const time = formatDate(row.expires_at, 'time', language);
  return renderPage(SHEET, {
    language,
    heading: title,
    detail,
    amount: formatMoney(amountFen),
    cashierUrl: row.cashier_url,
    deadline: {en: `Pay by ${time}`, zh: `请在 ${time} 前支付`}[language],
    action: {en: 'Continue to the bank', zh: '前往银行支付'}[language],
  });
};

/** Serves the sheet, and returns the function that gives a payment's address. */
export const serveSheet = ({api, db, clock, vault, settings}: Services) => {
  const keyOf = (id: string) => vault.computeHmac('sheet', id);

  api.addRoute(sheetEndpoint, async ({id, key, lang}) => {
    const payment =
      timingSafeEqual(Buffer.from(key, 'hex'), keyOf(id)) &&
      (await paymentRows(db).where({id}).first());
    if (!payment || clock.now() >= payment.expires_at) {
      throw createNotFoundError();
    }
    return payment.status === 'created' && !payment.close_requested
      ? renderSheet(payment, lang)
      : finishedPage(lang);
  });

  return (id: string, language: Language) =>
    `${settings.publicUrl}/sheets/${id}/${keyOf(id).toString('hex')}?lang=${language}`;
};
