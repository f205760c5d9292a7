import {isWithinBounds} from '../../domain/buses/geo';
import {getOrCreate} from '../../domain/buses/getOrCreate';
import type {NearbyRequest} from '../../domain/buses/schemas';
import {createSnapshot, MAX_FEED_AGE} from '../../domain/buses/snapshot';
import {toNearbyStop} from '../../domain/buses/stops';
import type {Stop} from '../../domain/buses/timetable';
import type {Bounds} from '../../domain/home/schemas';
import type {Language} from '../../domain/language';
import {SECOND, type Clock} from '../../domain/time';
import {UpstreamError} from '../upstream/upstreamError';
import {REALTIME_POLL_INTERVAL, type FeedState} from './feeds';

const DETAIL_TTL = SECOND;

/** Each realtime poll invalidates the cache anyway, so a longer TTL would save nothing. */
const NEARBY_TTL = REALTIME_POLL_INTERVAL;

const createEntry = (state: FeedState, now: Date, ttl: number) => {
  const snapshot = createSnapshot(state.timetable, state.predictions, now);
  const feedTime = snapshot.predictions?.generatedAt.getTime() ?? Infinity;
  return {
    state,
    snapshot,
    createdAt: now,
    expiresAt: new Date(Math.min(now.getTime() + ttl, feedTime + MAX_FEED_AGE)),
    /** Each stop's JSON without its opening brace. */
    stopFragments: {zh: new Map<Stop, Buffer>(), en: new Map<Stop, Buffer>()},
  };
};

/** Shares one snapshot between requests, so that a stop is computed and serialized at most once per TTL. */
export const createSnapshotCache = (
  getState: () => FeedState | undefined,
  clock: Clock,
  regionBounds?: Bounds,
) => {
  const createEntryGetter = (ttl: number) => {
    let entry: ReturnType<typeof createEntry> | undefined;
    return () => {
      const state = getState();
      if (!state) {
        throw new UpstreamError('buses', new Error('No timetable is loaded'));
      }
      const now = clock.now();
      if (
        entry?.state !== state ||
        now < entry.createdAt ||
        now >= entry.expiresAt
      ) {
        entry = createEntry(state, now, ttl);
      }
      return entry;
    };
  };
  const getDetailEntry = createEntryGetter(DETAIL_TTL);
  const getNearbyEntry = createEntryGetter(NEARBY_TTL);

  return {
    getSnapshot: () => getDetailEntry().snapshot,

    /** The JSON body of `listNearbyStops`. */
    serializeNearbyStops(request: NearbyRequest, language: Language): Buffer {
      const {state, snapshot, stopFragments} = getNearbyEntry();
      const inRegion = isWithinBounds(
        request,
        regionBounds ?? state.timetable.bounds,
      );
      const nearbyStops = inRegion
        ? state.stopIndex.findNearbyStops(request, request.radius)
        : [];

      const chunks: Buffer[] = [
        Buffer.from(
          `{"asOf":"${snapshot.asOf}","inRegion":${inRegion},"items":[`,
        ),
      ];
      nearbyStops.forEach(({stop, distanceMeters}, index) => {
        chunks.push(
          Buffer.from(
            `${index > 0 ? ',' : ''}{"distanceMeters":${distanceMeters},`,
          ),
          getOrCreate(stopFragments[language], stop, () =>
            Buffer.from(
              JSON.stringify(toNearbyStop(snapshot, stop, language)),
            ).subarray(1),
          ),
        );
      });
      chunks.push(Buffer.from(']}'));
      return Buffer.concat(chunks);
    },
  };
};
