import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND} from '../../domain/time';
import {createRandom} from './random';
import {runApplication} from './scenarios/application';
import {runBill, runTopUp} from './scenarios/bill';
import {
  runBooking,
  runCapacityRace,
  runLimitRace,
  runScheduleChange,
} from './scenarios/booking';
import {createTaskSet} from './taskSet';

const SCENARIOS = [
  [36, runBooking],
  [3, runCapacityRace],
  [4, runLimitRace],
  [3, runScheduleChange],
  [16, runBill],
  [18, runTopUp],
  [20, runApplication],
];

const MAX_ACTIVE_SCENARIOS = 200;
/** After this long a worker starts its next scenario, so retries do not reduce the load. */
const SLOW_SCENARIO_THRESHOLD = 2 * SECOND;
const SCENARIOS_PER_SLOT_GROUP = 45;

/** Runs scenarios until `stop` is called. The seed and a scenario's index determine its random choices. */
export const startWorkload = (fixtures, deadlines, options, history) => {
  const {seed, workerCount} = options;
  const {slotGroups} = fixtures;
  const scenarios = createTaskSet();
  let isRunning = true;

  const runScenario = async scenarioIndex => {
    const random = createRandom(seed, scenarioIndex, 'scenario');
    // Concurrent scenarios share two slot groups, so they compete for the last places.
    const groupIndex =
      Math.floor(scenarioIndex / SCENARIOS_PER_SLOT_GROUP) +
      random.between(0, 1);
    const slots = slotGroups[groupIndex % slotGroups.length];
    const context = {...fixtures, deadlines, random, slots, scenarioIndex};
    try {
      await random.pickWeighted(SCENARIOS)(context);
    } catch (error) {
      history.scenarioErrors.push(`Scenario ${scenarioIndex}: ${error}`);
    }
  };

  const runWorker = async () => {
    while (isRunning) {
      const threshold = sleep(SLOW_SCENARIO_THRESHOLD);
      if (scenarios.getSize() < MAX_ACTIVE_SCENARIOS) {
        const scenario = runScenario(history.scenarioCount++);
        await Promise.race([scenarios.trackTask(scenario), threshold]);
      } else {
        await threshold;
      }
    }
  };

  for (let index = 0; index < workerCount; index++) {
    void runWorker();
  }

  return {
    waitUntilIdle: scenarios.waitUntilEmpty,
    stop() {
      isRunning = false;
    },
  };
};
