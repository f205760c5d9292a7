import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND} from '../../domain/time';

const POLL_INTERVAL = 200;
/** Waiting ends when the job count has not fallen for this long. The audit then reports the jobs. */
const STALL_TIMEOUT = 15 * SECOND;
/** The server looks for expired holds once a second. */
const HOLD_EXPIRY_DELAY = 1500;
const MAX_EXPIRY_ROUNDS = 5;

const waitForDueJobs = async ({runSql}) => {
  let lowestCount = Infinity;
  let lastProgressAt = Date.now();
  while (Date.now() - lastProgressAt < STALL_TIMEOUT) {
    const [{jobCount}] = await runSql(`
      select cast(count(*) as integer) as "jobCount" from pending_jobs
      where due_at <= now() or failures > 0`);
    if (jobCount === 0) {
      return;
    }
    if (jobCount < lowestCount) {
      lowestCount = jobCount;
      lastProgressAt = Date.now();
    }
    await sleep(POLL_INTERVAL);
  }
};

const hasOpenDeadlines = async ({runSql}) => {
  const rows = await runSql(`
    select from appointments where status = 'pending_payment'
    union all
    select from payments where status = 'created'`);
  return rows.length > 0;
};

/** Ends the faults and lets the server finish all of its work. */
export const runRecovery = async (deployment, workload, deadlines) => {
  const {cluster, loadBalancer, partnerProxy} = deployment;
  await cluster.killAll();
  await deadlines.expireLeases();
  await cluster.startAll();

  await workload.waitUntilIdle();
  await loadBalancer.waitUntilIdle();
  await partnerProxy.waitUntilIdle();

  // A poll that is running during a round reschedules itself by the old deadline.
  for (let round = 0; round < MAX_EXPIRY_ROUNDS; round++) {
    await deadlines.expireHoldsAndPolls();
    await waitForDueJobs(deployment);
    await sleep(HOLD_EXPIRY_DELAY);
    await waitForDueJobs(deployment);
    if (!(await hasOpenDeadlines(deployment))) {
      break;
    }
  }
  await cluster.killAll();
};
