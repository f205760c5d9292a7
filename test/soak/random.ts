import {setTimeout as sleep} from 'node:timers/promises';
import {createSeededRandom} from '../../dev/samples/random';

/** An independent random stream for each distinct list of `seedParts`. */
export const createRandom = (...seedParts) => {
  const random = createSeededRandom(seedParts.join(':'));
  return {
    ...random,

    /** `choices` is a list of `[integerWeight, value]`. */
    pickWeighted: choices =>
      random.pick(
        choices.flatMap(([weight, value]) => Array(weight).fill(value)),
      ),

    sleepUpTo: milliseconds => sleep(random.between(0, milliseconds)),
  };
};
