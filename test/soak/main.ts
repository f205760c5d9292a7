import {prepareProductionStack} from '../support/productionProcess';
import {startDeployment} from './deployment';
import {createHistory} from './history';
import {parseOptions} from './options';
import {runSoak} from './runSoak';

/** Rejects on a timeout, signal or uncaught error, so that the child processes and the database are still removed. */
const waitForAbort = timeout =>
  new Promise((_resolve, reject) => {
    setTimeout(() => reject(new Error(`Timeout after ${timeout} ms`)), timeout);
    for (const event of ['SIGINT', 'SIGTERM', 'uncaughtException']) {
      process.on(event, reject);
    }
  });

const main = async () => {
  const options = parseOptions(process.argv.slice(2));
  const history = createHistory();
  const stack = await prepareProductionStack();
  const aborted = waitForAbort(options.timeout);
  let deployment;
  try {
    deployment = await Promise.race([
      startDeployment(stack, options, history),
      aborted,
    ]);
    return await Promise.race([runSoak(deployment, options, history), aborted]);
  } finally {
    await deployment?.stop();
    await stack.stop();
  }
};

// After an abort the clients would retry forever, so the process exits explicitly.
main().then(
  hasPassed => process.exit(hasPassed ? 0 : 1),
  error => {
    console.error(error);
    process.exit(2);
  },
);
