import {maskMobile} from '../account/mobile';
import {maskName} from '../account/personName';
import {formatDate} from '../dateFormats';
import {
  localizeText,
  type CatalogueText,
  type Language,
  type LocalizedText,
} from '../language';
import {addDays} from '../time';
import type {BillAccount, BillDue, BillType} from './schemas';

/** An account as its utility reports it, before masking. */
export interface UtilityBill {
  provider: CatalogueText;
  holderName: string;
  address?: CatalogueText;
  period?: BillDue['period'];
  /** Negative if the account is in credit. */
  dueFen: number;
}

export const BILL_TITLES: Record<BillType, LocalizedText> = {
  water: {en: 'Water bill', zh: '水费'},
  gas: {en: 'Gas bill', zh: '燃气费'},
  cable: {en: 'Cable TV bill', zh: '有线电视费'},
  mobile: {en: 'Mobile top-up', zh: '话费充值'},
};

/** Omits the days if the period consists of whole months. */
export const formatBillingPeriod = (
  {from, to}: NonNullable<BillDue['period']>,
  language: Language,
): string => {
  const isWholeMonths = from.endsWith('-01') && addDays(to, 1).endsWith('-01');
  const format = isWholeMonths ? 'month' : 'fullDate';
  const start = formatDate(from, format, language);
  const end = formatDate(to, format, language);
  return start === end ? start : `${start} – ${end}`;
};

const HOUSE_NUMBER_ONWARDS =
  /([0-9０-９]|[〇零一二三四五六七八九十百]+[号幢栋弄组室]).*/s;

/** Keeps at most the first half of `address`, up to its first house number. */
export const maskAddress = (address: string): string => {
  const maxLength = Math.floor(Array.from(address).length / 2);
  const street = Array.from(address.replace(HOUSE_NUMBER_ONWARDS, ''));
  return `${street.slice(0, maxLength).join('')}****`;
};

export const maskBill = (bill: UtilityBill, language: Language) => ({
  dueFen: Math.max(bill.dueFen, 0),
  prepaidFen: Math.max(-bill.dueFen, 0),
  provider: localizeText(bill.provider, language),
  holderMasked: maskName(bill.holderName),
  addressMasked:
    bill.address && maskAddress(localizeText(bill.address, language)),
  period: bill.period,
});

/** The title and detail of a bill payment. Receipts are shared, so the number and the holder are masked. */
export const describeBillPayment = (
  {type, accountNo, label}: BillAccount,
  {holderName}: UtilityBill,
) => {
  const numberMasked =
    type === 'mobile' ? maskMobile(accountNo) : `****${accountNo.slice(-4)}`;
  const detail = [label, maskName(holderName), numberMasked]
    .filter(Boolean)
    .join(' · ');
  return {title: BILL_TITLES[type], detail: {en: detail, zh: detail}};
};
