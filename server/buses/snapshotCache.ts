import {isWithinBounds} from '../../domain/buses/geo';
import {getOrCreate} from '../../domain/buses/getOrCreate';
import type {NearbyRequest} from '../../domain/buses/schemas';
import {createSnapshot} from '../../domain/buses/snapshot';
import {toBusStop} from '../../domain/buses/stops';
import type {Stop} from '../../domain/buses/timetable';
import type {Bounds} from '../../domain/home/schemas';
import type {Language} from '../../domain/language';
import {SECOND, type Clock} from '../../domain/time';
import {UpstreamError} from '../upstream/upstreamError';
import type {FeedState} from './feeds';

const SNAPSHOT_TTL = 4 * SECOND;

const createEntry = (state: FeedState, now: Date) => ({
  state,
  createdAt: now.getTime(),
  snapshot: createSnapshot(state.timetable, state.predictions, now),
  /** Each stop's JSON without its opening brace. */
  stopFragments: {zh: new Map<Stop, Buffer>(), en: new Map<Stop, Buffer>()},
});

/** Shares one snapshot between requests, so that a stop is computed and serialized at most once per TTL. */
export const createSnapshotCache = (
  getState: () => FeedState | undefined,
  clock: Clock,
  regionBounds?: Bounds,
) => {
  let entry: ReturnType<typeof createEntry> | undefined;

  const getEntry = () => {
    const state = getState();
    if (!state) {
      throw new UpstreamError('buses', new Error('No timetable is loaded'));
    }
    const now = clock.now();
    const age = now.getTime() - (entry?.createdAt ?? 0);
    if (entry?.state !== state || age < 0 || age >= SNAPSHOT_TTL) {
      entry = createEntry(state, now);
    }
    return entry;
  };

  return {
    getSnapshot: () => getEntry().snapshot,

    /** The JSON body of `listNearbyStops`. */
    serializeNearbyStops(request: NearbyRequest, language: Language): Buffer {
      const {state, snapshot, stopFragments} = getEntry();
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
              JSON.stringify(toBusStop(snapshot, stop, language)),
            ).subarray(1),
          ),
        );
      });
      chunks.push(Buffer.from(']}'));
      return Buffer.concat(chunks);
    },
  };
};
