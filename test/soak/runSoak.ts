import {SECOND} from '../../domain/time';
import {runAudit} from './audit';
import {takeSnapshot} from './audit/snapshot';
import {createDeadlines} from './deadlines';
import {injectFaults} from './faults';
import {createFixtures} from './fixtures';
import {GUARD_REMOVALS} from './guardRemovals';
import {runRecovery} from './recovery';
import {printReport} from './report';
import {startWorkload} from './workload';

const PROGRESS_LOG_INTERVAL = 30 * SECOND;

/** Resolves to true if the audit passes. */
export const runSoak = async (deployment, options, history) => {
  const logProgress = phase =>
    console.log(
      `${Math.round(process.uptime())} s: ${phase}, ${history.operationCount} operations`,
    );

  logProgress(`creating residents and slots for seed ${options.seed}`);
  const fixtures = await createFixtures(deployment.stack, options, history);
  for (const guard of options.removedGuards) {
    await deployment.runSql(GUARD_REMOVALS[guard]);
  }

  logProgress('starting load and faults');
  const timer = setInterval(logProgress, PROGRESS_LOG_INTERVAL, 'running');
  const deadlines = createDeadlines(deployment);
  deployment.loadBalancer.enableFaults();
  const workload = startWorkload(fixtures, deadlines, options, history);
  await injectFaults(deployment, options, history);
  await history.waitForOperationCount(options.operationCount);
  workload.stop();
  clearInterval(timer);

  logProgress('recovering');
  await runRecovery(deployment, workload, deadlines);

  const snapshot = await takeSnapshot(deployment, history);
  const checkResults = runAudit(snapshot);
  printReport(snapshot, checkResults);
  const hasPassed = checkResults.every(({violations}) => !violations.length);
  logProgress(hasPassed ? 'passed' : 'FAILED');
  return hasPassed;
};
