import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {transit_realtime as gtfsRealtime} from 'gtfs-realtime-bindings';
import {ZipFile} from 'yazl';
import type {TripUpdate} from '../../domain/buses/realtime/tripUpdate';
import {SECOND} from '../../domain/time';
import type {GtfsRecord, GtfsTables} from './gtfsTables';

const CHUNK_LENGTH = 64 * 1024;

const escapeCsvValue = (value: string | number) =>
  typeof value === 'string' && /[",\r\n]/.test(value)
    ? `"${value.replace(/"/g, '""')}"`
    : value;

function* encodeCsv(records: Iterable<GtfsRecord>) {
  let chunk = '';
  for (const record of records) {
    chunk += `${record.map(escapeCsvValue).join(',')}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield Buffer.from(chunk);
      chunk = '';
    }
  }
  yield Buffer.from(chunk);
}

/** A `Buffer` in place of records is written to the zip unchanged. */
export const encodeGtfsZip = (
  files: Record<string, GtfsTables[string] | Buffer>,
): Promise<Buffer> => {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) {
    zip.addReadStream(
      Readable.from(Buffer.isBuffer(content) ? content : encodeCsv(content)),
      name,
    );
  }
  zip.end();
  return buffer(zip.outputStream);
};

export const encodeTripUpdates = (
  updates: TripUpdate[],
  generatedAt?: Date,
): Buffer => {
  const message = gtfsRealtime.FeedMessage.fromObject({
    header: {
      gtfsRealtimeVersion: '2.0',
      timestamp: generatedAt && Math.floor(generatedAt.getTime() / SECOND),
    },
    entity: updates.map((tripUpdate, index) => ({id: `${index}`, tripUpdate})),
  });
  return Buffer.from(gtfsRealtime.FeedMessage.encode(message).finish());
};
