import type {z} from 'zod';
import {formatYuan} from '../../domain/money';
import type {Message} from '../../server/upstream/messages';
import {
  toMedicalInsurance,
  toProvidentFund,
  toSocialInsurance,
  toTrafficAuthority,
  type PageRange,
} from '../../server/upstream/recordMessages';
import type {FakeServer} from '../fakeServer/fakeServer';
import type {HolderId, HolderMode} from './backOffice';
import {
  createHolderFixtures,
  createOutageError,
  type RegisteredVehicle,
} from './holderFixtures';

const SMALL_PAGE_SIZE = 100;

type HolderRecord = {items: object[]} | undefined;

/** Rewrites each `xFen: 1990` as `x: '19.90'`, recursively, which is how holders send money. */
const convertToYuan = (record: object): object =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) =>
      key.endsWith('Fen')
        ? [key.replace(/Fen$/, ''), formatYuan(value)]
        : [key, Array.isArray(value) ? value.map(convertToYuan) : value],
    ),
  );

const buildPage = (
  record: HolderRecord,
  {offset, limit}: PageRange,
  mode: HolderMode,
): object => {
  if (!record || mode === 'not_found') {
    return {state: 'not_found'};
  }
  const pageSize = mode === 'small_pages' ? SMALL_PAGE_SIZE : limit;
  const items = mode === 'truncated' ? record.items.slice(1) : record.items;
  const page = convertToYuan({
    ...record,
    state: 'found',
    totalCount: record.items.length,
    items: items.slice(offset, offset + pageSize),
  });
  if (mode === 'malformed') {
    return {...page, balance: '', items: null};
  }
  return mode === 'empty' ? {} : page;
};

export const mountFakeRecordHolders = (fakeServer: FakeServer) => {
  const fixtures = createHolderFixtures(
    fakeServer,
    fakeServer.createPersistentMap<RegisteredVehicle>('vehicles'),
  );

  const serveRecord = <Query extends Message & {data: z.ZodType<PageRange>}>(
    holderId: HolderId,
    message: Query,
    findRecord: (query: z.output<Query['data']>) => HolderRecord,
  ) =>
    fakeServer
      .createPartner(holderId, 'records')
      .handleMessage(message, (query, {shouldReject}) => {
        const mode = fixtures.getMode(holderId);
        if (shouldReject || mode === 'down') {
          throw createOutageError();
        }
        // The failure modes violate the reply schema on purpose.
        return buildPage(findRecord(query), query, mode) as z.input<
          Query['reply']
        >;
      });

  serveRecord(
    'social_insurance',
    toSocialInsurance.queryContributions,
    ({idNumber}) => ({items: fixtures.getContributions(idNumber)}),
  );
  serveRecord(
    'medical_insurance',
    toMedicalInsurance.querySpending,
    ({idNumber}) => fixtures.getSpending(idNumber).account,
  );
  serveRecord(
    'medical_insurance',
    toMedicalInsurance.querySpendDetail,
    ({idNumber, spendId}) =>
      fixtures.getSpending(idNumber).detailsById.get(spendId),
  );
  serveRecord('provident_fund', toProvidentFund.queryFund, ({idNumber}) =>
    fixtures.getFund(idNumber),
  );
  serveRecord('traffic', toTrafficAuthority.queryViolations, vehicle => {
    const items = fixtures.findViolations(vehicle);
    return items && {items};
  });

  fakeServer
    .createPartner('traffic', 'records')
    .handleMessage(
      toTrafficAuthority.matchVehicle,
      (vehicle, {shouldReject}) => {
        if (fixtures.getMode('traffic') === 'down') {
          throw createOutageError();
        }
        return {
          matches: !shouldReject && Boolean(fixtures.findViolations(vehicle)),
        };
      },
    );
};
