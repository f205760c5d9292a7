import {z} from 'zod';
import {catalogueText} from '../../domain/language';
import {yuanToFen} from '../../domain/money';
import {yearMonth} from '../../domain/records/months';
import {
  insuranceKind,
  recordId,
  spendCategory,
} from '../../domain/records/schemas';
import {instant} from '../../domain/time';
import type {Messages} from './messages';

const pageRange = z.object({offset: z.int().min(0), limit: z.int().min(1)});
export type PageRange = z.infer<typeof pageRange>;

const personQuery = pageRange.extend({
  fullName: z.string(),
  idNumber: z.string(),
});
const vehicleIdentity = z.object({plate: z.string(), vinLast6: z.string()});

/** A holder must state `not_found` explicitly, so that a blank reply cannot mean "no records". */
const createPageSchema = <Item extends z.ZodType, Shape extends z.ZodRawShape>(
  item: Item,
  summaryShape: Shape,
) =>
  z.union([
    z.object({
      state: z.literal('found'),
      totalCount: z.int().min(0),
      items: z.array(item),
      ...summaryShape,
    }),
    z.object({state: z.literal('not_found')}),
  ]);

/** On the wire `amount` is yuan; after parsing it holds fen. */
const renameAmount = <Row extends {amount: number}>({amount, ...row}: Row) => ({
  ...row,
  amountFen: amount,
});

const contribution = z
  .object({
    id: recordId,
    kind: insuranceKind,
    month: yearMonth,
    employer: catalogueText,
    amount: yuanToFen,
    note: catalogueText.optional(),
  })
  .transform(renameAmount);

const spend = z
  .object({
    id: recordId,
    date: instant,
    place: catalogueText,
    amount: yuanToFen,
    category: spendCategory,
    refunded: z.boolean(),
  })
  .transform(renameAmount);

const lineItem = z
  .object({
    id: recordId,
    name: catalogueText,
    quantity: z.number(),
    amount: yuanToFen,
  })
  .transform(renameAmount);

const fundAccount = z
  .object({
    id: recordId,
    employer: catalogueText,
    balance: yuanToFen,
    deposits: z.array(
      z.object({month: yearMonth, amount: yuanToFen}).transform(renameAmount),
    ),
  })
  .transform(({balance, ...account}) => ({...account, balanceFen: balance}));

const violation = z
  .object({
    id: recordId,
    date: instant,
    place: catalogueText,
    offence: catalogueText,
    fine: yuanToFen,
    points: z.int().min(0).max(12),
    handled: z.boolean(),
  })
  .transform(({fine, ...row}) => ({...row, fineFen: fine}));

export const toSocialInsurance = {
  queryContributions: {
    type: 'contributions.query',
    summary: 'One page of a person’s contributions',
    data: personQuery,
    reply: createPageSchema(contribution, {}),
  },
} satisfies Messages;

export const toMedicalInsurance = {
  querySpending: {
    type: 'spending.query',
    summary: 'A person’s balance and one page of their spending',
    data: personQuery,
    reply: createPageSchema(spend, {balance: yuanToFen}),
  },
  querySpendDetail: {
    type: 'spending.detail',
    summary: 'Who paid for one spending entry, and one page of its line items',
    data: personQuery.extend({spendId: recordId}),
    reply: createPageSchema(lineItem, {
      insurerPaid: yuanToFen,
      accountPaid: yuanToFen,
      selfPaid: yuanToFen,
    }),
  },
} satisfies Messages;

export const toProvidentFund = {
  queryFund: {
    type: 'fund.query',
    summary: 'A person’s balance and one page of their accounts by employer',
    data: personQuery,
    reply: createPageSchema(fundAccount, {balance: yuanToFen}),
  },
} satisfies Messages;

export const toTrafficAuthority = {
  matchVehicle: {
    type: 'vehicle.match',
    summary: 'Whether a plate belongs to a VIN with these last 6 characters',
    data: vehicleIdentity,
    reply: z.object({matches: z.boolean()}),
  },
  queryViolations: {
    type: 'violations.query',
    summary: 'One page of a vehicle’s violations',
    data: pageRange.extend(vehicleIdentity.shape),
    reply: createPageSchema(violation, {}),
  },
} satisfies Messages;
