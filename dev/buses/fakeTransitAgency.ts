import type {FakeServer} from '../fakeServer/fakeServer';
import {encodeGtfsZip, encodeTripUpdates} from './feedEncoding';
import {buildSampleTables, buildSampleTripUpdates} from './sampleFeed';

/** Serves the sample city as GTFS and GTFS-Realtime. `GTFS_*` environment variables replace those feeds. */
export const mountFakeTransitAgency = ({
  app,
  url,
  clock,
  applyFault,
}: FakeServer) => {
  const serveFeed = (
    path: string,
    getContent: () => Buffer | Promise<Buffer>,
  ) => {
    app.get(path, async (_req, res) => {
      const {shouldReject} = await applyFault('buses');
      if (shouldReject) {
        res.sendStatus(403);
      } else {
        res.send(await getContent());
      }
    });
    return url + path;
  };

  const zip = encodeGtfsZip(buildSampleTables());
  const timetableUrl = serveFeed('/transit/gtfs.zip', () => zip);
  const realtimeUrl = serveFeed('/transit/trip-updates.pb', () => {
    const now = clock.now();
    return encodeTripUpdates(buildSampleTripUpdates(now), now);
  });

  const {GTFS_URL, GTFS_REALTIME_URL = '', GTFS_DATUM = ''} = process.env;
  const environment: Record<string, string> = GTFS_URL
    ? {GTFS_URL, GTFS_REALTIME_URL, GTFS_DATUM}
    : {
        GTFS_URL: timetableUrl,
        GTFS_REALTIME_URL: GTFS_REALTIME_URL || realtimeUrl,
      };
  return {environment};
};
