import {groupBy, indexById} from './collections';

const readDatabase = async runSql => ({
  slots: indexById(await runSql('select * from slots')),
  appointments: indexById(await runSql('select * from appointments')),
  offers: await runSql(
    "select slot_id from waitlist_entries where status = 'offered'",
  ),
  payments: indexById(
    await runSql(`
      select id, status, refund_pending, cast(amount_fen as integer), credit_status
      from payments left join bill_payments on payment_id = id`),
  ),
  applications: indexById(await runSql('select id, status from applications')),
  notifications: await runSql(
    "select kind, subject ->> 'id' as subject_id from notifications",
  ),
  jobs: await runSql('select * from pending_jobs'),
});

const readPartners = async runSql => {
  const readMap = async name => {
    const rows = await runSql(
      'select key, value from stand_ins.saved where map = $1',
      [name],
    );
    return new Map(rows.map(({key, value}) => [key, value]));
  };
  return {
    bankOrders: await readMap('bank orders'),
    utilityCredits: await readMap('utility credits'),
    utilityAccounts: await readMap('utility accounts'),
    hospitalSlots: await readMap('changed clinics'),
    hospitalBookings: await readMap('hospital bookings'),
    portalCases: await readMap('portal cases'),
  };
};

/** The three independent accounts of a run: the server's tables, the partners' state and the clients' calls. */
export const takeSnapshot = async ({stack, runSql}, history) => {
  await stack.fakePartners.flushPersistentMaps();
  const successfulCalls = groupBy(
    history.calls.filter(({errorCode}) => !errorCode),
    ({name}) => name,
  );
  return {
    database: await readDatabase(runSql),
    partners: await readPartners(runSql),
    history,
    /** The successful calls with any of `names`. */
    getCalls: (...names) =>
      names.flatMap(name => successfulCalls.get(name) ?? []),
  };
};
