import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  encodeGtfsZip,
  encodeTripUpdates,
} from '../../../dev/buses/feedEncoding';
import {busCommands} from '../../../server/buses/commands';
import {createFeedTables} from '../../support/busFeed';

const NOW = '2027-01-07T08:01:00+08:00';

let directory;
const getPath = name => path.join(directory, name);
const runCommand = (...args) =>
  busCommands['check-bus-feed'].run([getPath('gtfs.zip'), ...args]);

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'linban-'));
  await writeFile(getPath('gtfs.zip'), await encodeGtfsZip(createFeedTables()));
  await writeFile(
    getPath('updates.pb'),
    encodeTripUpdates([{trip: {tripId: 'T1'}, delay: 120}], new Date(NOW)),
  );
});
afterAll(() => rm(directory, {recursive: true}));

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'table').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

test('prints the size of a valid feed', async () => {
  await runCommand();
  expect(console.log).toHaveBeenCalledWith(
    'Timetable: 5 stops, 1 lines, 1 trips, 5 stop times',
  );
});

test('prints a stop’s arrivals at the given time', async () => {
  await runCommand(
    '--realtime',
    getPath('updates.pb'),
    '--stop',
    'C',
    '--at',
    NOW,
  );
  expect(console.table.mock.calls[0][0]).toMatchObject([
    {
      line: '1',
      time: '2027-01-07 08:12:00',
      minutes: 11,
      stopsAway: 2,
      live: true,
    },
  ]);
});

test('rejects a time without a UTC offset', async () => {
  await expect(runCommand('--at', '2027-01-07T08:01:00')).rejects.toThrow(
    '--at must be an ISO 8601 time with an offset',
  );
});

test('rejects an unknown stop', async () => {
  await expect(runCommand('--stop', 'X')).rejects.toThrow(
    'stop_id "X" is not in stops.txt',
  );
});
