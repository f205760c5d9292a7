import {findFreePort} from '../support/productionProcess';

const PROCESS_COUNT = 2;
const MAX_START_ATTEMPTS = 20;

const isErrorLogLine = line => /^\{"level":[56]0/.test(line);

/** Supervises the server processes. It signals only the children that it spawned. */
export const startCluster = async (stack, environment, history) => {
  const readyProcesses = new Set();

  // A process exits if the database is unreachable during its startup.
  const spawnUntilReady = async () => {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        const PORT = String(await findFreePort());
        return await stack.startProcess({...environment, PORT});
      } catch (error) {
        if (attemptCount === MAX_START_ATTEMPTS) {
          throw error;
        }
      }
    }
  };

  const startProcess = async () => {
    const server = await spawnUntilReady();
    history.processCount += 1;
    readyProcesses.add(server);
    server.exited.then(async exitCode => {
      history.serverErrors.push(...server.logLines.filter(isErrorLogLine));
      const hasCrashed = readyProcesses.delete(server);
      if (hasCrashed) {
        history.serverErrors.push(`A process exited with code ${exitCode}`);
        await startProcess();
      }
    });
  };

  const killProcess = server => {
    readyProcesses.delete(server);
    return server.stop('SIGKILL');
  };

  const startAll = () =>
    Promise.all(Array.from({length: PROCESS_COUNT}, startProcess));

  await startAll();
  return {
    listProcesses: () => [...readyProcesses],
    startProcess,
    killProcess,
    startAll,
    killAll: () => Promise.all([...readyProcesses].map(killProcess)),
  };
};
