import {localizeText, type CatalogueText, type Language} from '../language';
import {toMonthIndex} from './months';
import type {
  FundAccount,
  InsuranceRecord,
  MedicalInsurance,
  MedicalSpend,
  ProvidentFund,
  SocialInsurance,
  SpendDetail,
  Vehicle,
  VehicleViolations,
  Violation,
} from './schemas';

/** `Row` as a holder supplies it, with `TextKey` not yet localised. */
type Unlocalized<Row, TextKey extends keyof Row> = {
  [Key in keyof Row]: Key extends TextKey ? CatalogueText : Row[Key];
};

export type HolderContribution = Unlocalized<
  InsuranceRecord,
  'employer' | 'note'
>;
export type HolderSpend = Unlocalized<MedicalSpend, 'place'>;
export type HolderFundAccount = Unlocalized<FundAccount, 'employer'>;
export type HolderViolation = Unlocalized<
  Omit<Violation, 'plate'>,
  'place' | 'offence'
>;

export interface HolderSpendDetail extends Omit<SpendDetail, 'items' | 'asOf'> {
  items: Unlocalized<SpendDetail['items'][number], 'name'>[];
}

export interface HolderAccount<Item> {
  balanceFen: number;
  items: Item[];
}

const sortDescending = <Item>(
  items: Item[],
  getSortKey: (item: Item) => number,
): Item[] =>
  items
    .map(item => ({item, sortKey: getSortKey(item)}))
    .sort((a, b) => b.sortKey - a.sortKey)
    .map(({item}) => item);

const getMonthIndex = ({month}: {month: string}) => toMonthIndex(month);
const getTimestamp = ({date}: {date: string}) => Date.parse(date);

export const buildSocialInsurance = (
  contributions: HolderContribution[] | undefined,
  language: Language,
  asOf: Date,
): SocialInsurance => ({
  items: sortDescending(contributions ?? [], getMonthIndex).map(row => ({
    ...row,
    employer: localizeText(row.employer, language),
    note: row.note && localizeText(row.note, language),
  })),
  asOf: asOf.toISOString(),
});

export const buildMedicalInsurance = (
  account: HolderAccount<HolderSpend> | undefined,
  language: Language,
  asOf: Date,
): MedicalInsurance => ({
  balanceFen: account?.balanceFen ?? null,
  items: sortDescending(account?.items ?? [], getTimestamp).map(spend => ({
    ...spend,
    place: localizeText(spend.place, language),
  })),
  asOf: asOf.toISOString(),
});

export const buildSpendDetail = (
  detail: HolderSpendDetail,
  language: Language,
  asOf: Date,
): SpendDetail => ({
  ...detail,
  items: detail.items.map(item => ({
    ...item,
    name: localizeText(item.name, language),
  })),
  asOf: asOf.toISOString(),
});

export const buildProvidentFund = (
  fund: HolderAccount<HolderFundAccount> | undefined,
  language: Language,
  asOf: Date,
): ProvidentFund => {
  const accounts = (fund?.items ?? []).map(account => ({
    ...account,
    employer: localizeText(account.employer, language),
    deposits: sortDescending(account.deposits, getMonthIndex),
  }));
  return {
    balanceFen: fund?.balanceFen ?? null,
    accounts: sortDescending(accounts, ({deposits: [latestDeposit]}) =>
      latestDeposit ? getMonthIndex(latestDeposit) : 0,
    ),
    asOf: asOf.toISOString(),
  };
};

export const buildVehicleViolations = (
  {id, plate}: Vehicle,
  violations: HolderViolation[] | undefined,
  language: Language,
): VehicleViolations => ({
  vehicleId: id,
  plate,
  violations: violations
    ? sortDescending(violations, getTimestamp).map(violation => ({
        ...violation,
        plate,
        place: localizeText(violation.place, language),
        offence: localizeText(violation.offence, language),
      }))
    : null,
});
