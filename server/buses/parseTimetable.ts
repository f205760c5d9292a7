import {posix} from 'node:path';
import {Writable, type Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {setImmediate} from 'node:timers/promises';
import {CsvError, parse} from 'csv-parse';
import {fromBufferPromise, type Entry} from 'yauzl';
import type {Datum} from '../../domain/buses/datum';
import {
  createRecordReader,
  FeedError,
  type GtfsTable,
} from '../../domain/buses/gtfs/table';
import {createTimetableBuilder} from '../../domain/buses/gtfs/timetableBuilder';
import type {Timetable} from '../../domain/buses/timetable';
import {runCooperatively} from './runCooperatively';

const MAX_RECORD_BYTES = 64 * 1024;

const toFeedError = (file: string, error: Error) =>
  error instanceof FeedError
    ? error
    : new FeedError(
        file,
        error instanceof CsvError ? Number(error.lines) : undefined,
        error.message,
      );

const openArchive = async (zip: Buffer) => {
  const archive = await fromBufferPromise(zip);
  const entries = new Map<string, Entry>();
  for await (const entry of archive.eachEntry()) {
    // Zipping a directory nests its files. A file at the root takes precedence.
    const file = posix.basename(entry.fileName);
    if (file === entry.fileName || !entries.has(file)) {
      entries.set(file, entry);
    }
  }
  return {archive, entries};
};

/** An uncompressed entry is read without I/O, so its stream would never release the event loop. */
async function* yieldBetweenChunks(chunks: AsyncIterable<Buffer>) {
  for await (const chunk of chunks) {
    yield chunk;
    await setImmediate();
  }
}

/** A quoted value can span lines. */
const countLineBreaks = (values: string[]) =>
  values.reduce(
    (count, value) =>
      value.includes('\n') ? count + value.split('\n').length - 1 : count,
    0,
  );

/** It counts lines itself, because the parser's per-record `info` object would add half to the load time. */
const createRecordSink = (table: GtfsTable) => {
  const readRecord = createRecordReader(table);
  let line = 1;
  return new Writable({
    objectMode: true,
    write(values: string[], _encoding, callback) {
      try {
        readRecord(values, line);
      } catch (error) {
        return callback(error as Error);
      }
      line += 1 + countLineBreaks(values);
      callback();
    },
  });
};

const readTable = (table: GtfsTable, csv: Readable, signal?: AbortSignal) => {
  const parser = parse({
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_RECORD_BYTES,
  });
  return pipeline(csv, yieldBetweenChunks, parser, createRecordSink(table), {
    signal,
  });
};

/** Parses a GTFS zip without blocking the event loop. It rejects with a `FeedError` if the feed is invalid. */
export const parseTimetable = async (
  zip: Buffer,
  datum: Datum,
  signal?: AbortSignal,
): Promise<Timetable> => {
  const {archive, entries} = await openArchive(zip).catch(error => {
    throw toFeedError('zip archive', error);
  });
  const builder = createTimetableBuilder(datum);
  for (const table of builder.tables) {
    const entry = entries.get(table.file);
    if (entry) {
      try {
        await readTable(
          table,
          await archive.openReadStreamPromise(entry),
          signal,
        );
      } catch (error) {
        throw toFeedError(table.file, error as Error);
      }
    } else if (!table.isOptional) {
      throw new FeedError(table.file, undefined, 'the file is missing');
    }
  }
  return runCooperatively(builder.build(), signal);
};
