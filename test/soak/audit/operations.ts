import {checkEach, compareMaps, groupBy} from './collections';
import {listCharges} from './money';

/** These reschedule themselves, like the periodic jobs, which have no subject. */
const POLLING_JOB_KINDS = ['watch_payment', 'poll_application_status'];

const checkJobs = ({database}) =>
  checkEach(database.jobs, job => {
    const isRecurring = !job.subject_id || POLLING_JOB_KINDS.includes(job.kind);
    return (
      (!isRecurring || job.failures > 0) &&
      `${job.kind} ${job.subject_id}: ${job.last_failure ?? 'not run'}`
    );
  });

const checkNotifications = snapshot => {
  const {database, partners} = snapshot;
  const events = [
    ...listCharges(snapshot)
      .filter(({refundedFen}) => refundedFen > 0)
      .map(({id}) => `refunded ${id}`),
    ...[...partners.utilityCredits]
      .filter(([, amountFen]) => amountFen > 0)
      .map(([id]) => `bill_credited ${id}`),
  ];
  const notifications = groupBy(
    database.notifications.filter(({kind}) =>
      ['refunded', 'bill_credited'].includes(kind),
    ),
    row => `${row.kind} ${row.subject_id}`,
  );
  return compareMaps({
    events: new Map(events.map(event => [event, 1])),
    notifications: new Map(
      Array.from(notifications, ([event, rows]) => [event, rows.length]),
    ),
  });
};

export const OPERATION_CHECKS = {
  'each refund and credit was notified once': checkNotifications,
  'no job is left unfinished': checkJobs,
  'no request got an unexpected rejection': ({history}) => ({
    checkedCount: history.calls.length,
    violations: history.scenarioErrors,
  }),
  'no process crashed, answered 500 or logged an error': ({history}) => ({
    checkedCount: history.processCount,
    violations: history.serverErrors,
  }),
};
