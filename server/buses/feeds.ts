import {subtle} from 'node:crypto';
import type {Predictions} from '../../domain/buses/realtime/predictions';
import type {Timetable} from '../../domain/buses/timetable';
import {HOUR, SECOND} from '../../domain/time';
import type {Services} from '../services';
import {downloadFeed} from '../upstream/transitAgency';
import {parseRealtime} from './parseRealtime';
import {parseTimetable} from './parseTimetable';
import {startPoller} from './poller';
import {createStopIndex, type StopIndex} from './stopIndex';

const TIMETABLE_POLL_INTERVAL = HOUR;
export const REALTIME_POLL_INTERVAL = 15 * SECOND;

/** Applies while the process has no timetable, or the last download failed. */
const TIMETABLE_RETRY_INTERVAL = 30 * SECOND;

/** Replaced as a whole whenever either feed changes. */
export interface FeedState {
  timetable: Timetable;
  stopIndex: StopIndex;
  predictions?: Predictions;
}

const computeDigest = async (content: Buffer) =>
  Buffer.from(await subtle.digest('SHA-256', content)).toString('hex');

/** Polls the agency's two feeds in the background. Requests only read the resulting state. */
export const startFeeds = ({
  busFeeds,
  clock,
  log,
}: Pick<Services, 'busFeeds' | 'clock' | 'log'>) => {
  const {timetableUrl, realtimeUrl, datum} = busFeeds;
  let state: FeedState | undefined;
  let lastZipDigest: string | undefined;
  let hasDownloadSucceeded = false;
  let lastRealtime: {message: Buffer; receivedAt: Date} | undefined;

  const refreshRealtime = async (signal: AbortSignal) => {
    if (!realtimeUrl || !state) {
      return;
    }
    const message = await downloadFeed('realtime', realtimeUrl, signal);
    // An unchanged message keeps its `receivedAt`, so that a frozen feed without a timestamp also expires.
    if (!lastRealtime?.message.equals(message)) {
      lastRealtime = {message, receivedAt: clock.now()};
    }
    const {timetable} = state;
    const {predictions} = await parseRealtime(
      message,
      timetable,
      lastRealtime.receivedAt,
      signal,
    );
    if (state.timetable === timetable) {
      state = {...state, predictions};
    }
  };

  const realtimePoller = startPoller({
    clock,
    getIntervalMs: () => REALTIME_POLL_INTERVAL,
    task: refreshRealtime,
    onError: error => log.warn({error}, 'bus realtime refresh failed'),
  });

  const refreshTimetable = async (signal: AbortSignal) => {
    hasDownloadSucceeded = false;
    const zip = await downloadFeed('timetable', timetableUrl, signal);
    hasDownloadSucceeded = true;
    const digest = await computeDigest(zip);
    if (digest === lastZipDigest) {
      return;
    }
    lastZipDigest = digest;
    const timetable = await parseTimetable(zip, datum, signal);
    state = {timetable, stopIndex: createStopIndex(timetable)};
    log.info(
      {stopCount: timetable.stops.size, lineCount: timetable.routes.size},
      'bus timetable loaded',
    );
    // An active run may be resolving against the previous timetable.
    await realtimePoller.waitForActiveRun();
    if (!signal.aborted) {
      await realtimePoller.runNow();
    }
  };

  const timetablePoller = startPoller({
    clock,
    getIntervalMs: () =>
      state && hasDownloadSucceeded
        ? TIMETABLE_POLL_INTERVAL
        : TIMETABLE_RETRY_INTERVAL,
    task: refreshTimetable,
    onError: error => log.error({error}, 'bus timetable refresh failed'),
  });
  const firstLoad = timetablePoller.runNow();

  return {
    getState: () => state,
    /** Resolves after the first attempt, whether or not it succeeded. */
    waitForFirstLoad: () => firstLoad,
    async stop() {
      await Promise.all([timetablePoller.stop(), realtimePoller.stop()]);
    },
  };
};
