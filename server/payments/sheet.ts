import {timingSafeEqual} from 'node:crypto';
import {z} from 'zod';
import {rowId, type Endpoint} from '../../domain/endpoint';
import {formatDate} from '../../domain/dateFormats';
import type {Language} from '../../domain/language';
import {formatMoney} from '../../domain/money';
import {createNotFoundError} from '../../domain/errors';
import type {Services} from '../services';
import {renderReturnPage, pageLanguage, renderPage} from '../http/pages';
import {queryPayments, toPayment, type PaymentRow} from './rows';

const sheetEndpoint = {
  summary:
    'The payment sheet. The URL is the only credential and expires with the payment',
  method: 'get',
  path: '/sheets/:id/:key',
  access: 'guest',
  input: pageLanguage.extend({id: rowId, key: z.hash('sha256')}),
  output: z.string(),
  produces: 'text/html',
} as const satisfies Endpoint;

const SHEET_TEMPLATE = `
<p>{{detail}}</p>
<strong>{{amount}}</strong>
<p>{{deadline}}</p>
<a href="{{cashierUrl}}">{{action}}</a>`;

const renderSheet = (row: PaymentRow, language: Language) => {
  const {title, detail, amountFen} = toPayment(row, language);
  const time = formatDate(row.expires_at, 'time', language);
  return renderPage(SHEET_TEMPLATE, {
    language,
    heading: title,
    detail,
    amount: formatMoney(amountFen),
    cashierUrl: row.cashier_url,
    deadline: {en: `Pay by ${time}`, zh: `请在 ${time} 前支付`}[language],
    action: {en: 'Continue to the bank', zh: '前往银行支付'}[language],
  });
};

const isOpen = (payment: PaymentRow) =>
  payment.status === 'created' && !payment.close_requested;

/** Adds the sheet route. The returned function builds a payment's sheet URL while it is payable. */
export const serveSheet = ({api, db, clock, vault, settings}: Services) => {
  const deriveSheetKey = (id: string) => vault.computeHmac('sheet', id);

  api.addRoute(sheetEndpoint, async ({id, key, lang}) => {
    const payment =
      timingSafeEqual(Buffer.from(key, 'hex'), deriveSheetKey(id)) &&
      (await queryPayments(db).where({id}).first());
    if (!payment || clock.now() >= payment.expires_at) {
      throw createNotFoundError();
    }
    return isOpen(payment)
      ? renderSheet(payment, lang)
      : renderReturnPage(lang);
  });

  return (payment: PaymentRow, language: Language) =>
    isOpen(payment) && clock.now() < payment.expires_at
      ? `${settings.publicUrl}/sheets/${payment.id}/${deriveSheetKey(payment.id).toString('hex')}?lang=${language}`
      : undefined;
};
