import {MINUTE} from '../time';
import type {StopLine} from './schemas';

/** Two refresh intervals, so that one slow response does not expire the previous one. */
const MAX_RESPONSE_AGE = MINUTE;

export const isOutdated = (asOf: string, now: Date): boolean =>
  Math.abs(now.getTime() - Date.parse(asOf)) > MAX_RESPONSE_AGE;

/** What an outdated response can still show: its future times, none of them live. */
export const expireLine = (line: StopLine, now: Date): StopLine => {
  const isFuture = (instant = '') => Date.parse(instant) > now.getTime();
  return {
    ...line,
    arrivals: line.arrivals
      .filter(({arrivesAt}) => isFuture(arrivesAt))
      .map(arrival => ({...arrival, live: false})),
    nextServiceAt: isFuture(line.nextServiceAt)
      ? line.nextServiceAt
      : undefined,
  };
};
