import {expireLine, isOutdated} from '../../../domain/buses/freshness';
import type {StopLine} from '../../../domain/buses/schemas';
import {SECOND} from '../../../domain/time';
import {useNow} from '../../shared/utils/useNow';

export const FRESHNESS_CHECK_INTERVAL = 5 * SECOND;

export interface DisplayLine extends StopLine {
  /** Unique within the stop. */
  id: string;
  isOutdated: boolean;
}

/** A stop's lines, downgraded once the response is too old to be shown as live. */
export const useStopLines = (
  stop: {lines: StopLine[]; asOf: string} | undefined,
): DisplayLine[] => {
  const now = useNow(FRESHNESS_CHECK_INTERVAL);
  if (!stop) {
    return [];
  }
  const isResponseOutdated = isOutdated(stop.asOf, now);
  return stop.lines.map((line, index) => ({
    ...(isResponseOutdated ? expireLine(line, now) : line),
    id: `${index}:${line.lineId}`,
    isOutdated: isResponseOutdated,
  }));
};
