import {setTimeout as sleep} from 'node:timers/promises';
import {PARTNER_IDS_BY_SYSTEM} from './network/partnerProxy';
import {createRandom} from './random';

const PARTNER_MODES = ['slow', 'down', 'drop_replies', 'refuse'];

/** Injects every scheduled fault. The schedule follows the operation count, so it is independent of the machine's speed. */
export const injectFaults = async (deployment, options, history) => {
  const {stack, cluster, databaseProxy, partnerProxy} = deployment;
  const {maxFaultDuration} = options;

  /** Divides the run into `faultCount` intervals and calls `injectFault` at a random point in each. */
  const runSchedule = async (name, faultCount, injectFault) => {
    const random = createRandom(options.seed, name);
    const interval = Math.floor(options.operationCount / faultCount);
    for (let index = 0; index < faultCount; index++) {
      const threshold = index * interval + random.between(1, interval);
      await history.waitForOperationCount(threshold);
      await injectFault(random, index);
      history.countFault(name);
    }
  };

  const restartProcess = async random => {
    await cluster.killProcess(random.pick(cluster.listProcesses()));
    await cluster.startProcess();
  };

  const cutDatabase = async random => {
    databaseProxy.startOutage();
    if (random.chance(0.5)) {
      await random.sleepUpTo(maxFaultDuration / 2);
    }
    databaseProxy.endOutage();
  };

  const degradePartner = async (system, random, index) => {
    const mode = PARTNER_MODES[index % PARTNER_MODES.length];
    const setMode = mode === 'refuse' ? stack.setFault : partnerProxy.setMode;
    await setMode(system, mode);
    await sleep(random.between(maxFaultDuration / 2, maxFaultDuration));
    await setMode(system, 'ok');
  };

  await Promise.all([
    runSchedule('processes killed', options.killCount, restartProcess),
    runSchedule('database cuts', options.databaseCutCount, cutDatabase),
    ...Object.keys(PARTNER_IDS_BY_SYSTEM).map(system =>
      runSchedule(
        `incidents at the ${system}`,
        options.partnerFaultRounds * PARTNER_MODES.length,
        (random, index) => degradePartner(system, random, index),
      ),
    ),
  ]);
};
