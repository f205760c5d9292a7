import {formatDate} from '../dateFormats';
import type {Language, LocalizedText} from '../language';
import {formatMoney} from '../money';
import type {Payment} from '../payments/schemas';
import {toSingleLine} from '../validation';

export interface MailMessage {
  subject: string;
  text: string;
}

type Receipt = Pick<
  Payment,
  'purpose' | 'title' | 'amountFen' | 'receiptNo'
> & {
  paidAt: Date;
};

/** Replaces the payment's title, because a department or a doctor's name is health data. */
const APPOINTMENT_TITLE: LocalizedText = {
  en: 'Hospital appointment',
  zh: '预约挂号',
};

export const formatConfirmationMail = (
  code: string,
  language: Language,
): MailMessage =>
  ({
    en: {
      subject: 'Confirm your email address for Linban',
      text: `Your code is ${code}. It lasts 5 minutes.\n\nEnter it in Linban to get your receipts at this address. If you didn’t ask for it, ignore this message.`,
    },
    zh: {
      subject: '【邻办】请确认您的邮箱',
      text: `验证码 ${code}，5 分钟内有效。\n\n在邻办中填写后，收据将发送到此邮箱。如非本人操作，请忽略本邮件。`,
    },
  })[language];

export const formatReceiptMail = (
  {purpose, title, amountFen, receiptNo, paidAt}: Receipt,
  language: Language,
): MailMessage => {
  const amount = formatMoney(amountFen);
  const item =
    purpose === 'appointment'
      ? APPOINTMENT_TITLE[language]
      : toSingleLine(title);
  const time = formatDate(paidAt, 'fullMoment', language);
  const {subject, lines} = {
    en: {
      subject: `Your Linban receipt for ${amount}`,
      lines: [
        `For: ${item}`,
        `Amount: ${amount}`,
        `Paid: ${time}`,
        `Receipt number: ${receiptNo}`,
        '',
        'Details and any refund are in Linban, under Profile, Payment history. To stop these emails, open Profile, Email receipts.',
      ],
    },
    zh: {
      subject: `【邻办】支付收据 ${amount}`,
      lines: [
        `项目：${item}`,
        `金额：${amount}`,
        `支付时间：${time}`,
        `收据编号：${receiptNo}`,
        '',
        '详情和退款情况请在邻办“我的 - 支付记录”中查看。如不想再收到，请在“我的 - 邮件收据”中关闭。',
      ],
    },
  }[language];
  return {subject, text: lines.join('\n')};
};
