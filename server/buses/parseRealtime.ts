import {transit_realtime as gtfsRealtime} from 'gtfs-realtime-bindings';
import {Reader} from 'protobufjs/minimal';
import {createPredictionsBuilder} from '../../domain/buses/realtime/predictions';
import type {TripUpdate} from '../../domain/buses/realtime/tripUpdate';
import type {Timetable} from '../../domain/buses/timetable';
import {SECOND} from '../../domain/time';
import {runCooperatively} from './runCooperatively';

const {FeedEntity, FeedHeader} = gtfsRealtime;

// A protobuf tag is the field number times 8, plus the wire type.
const WIRE_TYPE_COUNT = 8;
const HEADER_TAG = 10;
const ENTITY_TAG = 18;

/** Leaves the entities encoded, because `FeedMessage.decode` blocks for the whole of a large feed. */
const splitFeedMessage = (message: Uint8Array) => {
  const reader = Reader.create(message);
  const encodedEntities: Uint8Array[] = [];
  let header: gtfsRealtime.FeedHeader | undefined;
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    if (tag === HEADER_TAG) {
      header = FeedHeader.decode(reader.bytes());
    } else if (tag === ENTITY_TAG) {
      encodedEntities.push(reader.bytes());
    } else {
      reader.skipType(tag % WIRE_TYPE_COUNT);
    }
  }
  if (header?.incrementality !== FeedHeader.Incrementality.FULL_DATASET) {
    throw new Error('a header with incrementality FULL_DATASET is required');
  }
  return {header, encodedEntities};
};

function* readFeedMessage(
  message: Uint8Array,
  timetable: Timetable,
  receivedAt: Date,
) {
  const {header, encodedEntities} = splitFeedMessage(message);
  const timestamp = Number(header.timestamp);
  const {predictions, addUpdate} = createPredictionsBuilder(
    timetable,
    timestamp ? new Date(timestamp * SECOND) : receivedAt,
  );
  let updateCount = 0;
  let matchedCount = 0;
  for (const encodedEntity of encodedEntities) {
    const {tripUpdate, isDeleted} = FeedEntity.decode(encodedEntity);
    if (tripUpdate && !isDeleted) {
      // A decoded message reads an absent `delay` as 0. `toObject` omits absent fields.
      const update = gtfsRealtime.TripUpdate.toObject(
        tripUpdate as gtfsRealtime.TripUpdate,
        {longs: Number, enums: String},
      );
      updateCount += 1;
      matchedCount += Number(addUpdate(update as TripUpdate));
    }
    yield;
  }
  return {predictions, updateCount, matchedCount};
}

/** Resolves a GTFS-Realtime `message` against `timetable`. `receivedAt` dates a feed that has no timestamp. */
export const parseRealtime = (
  message: Uint8Array,
  timetable: Timetable,
  receivedAt: Date,
  signal?: AbortSignal,
) =>
  runCooperatively(
    readFeedMessage(message, timetable, receivedAt),
    signal,
  ).catch((error: Error) => {
    throw new Error(`Invalid GTFS-Realtime feed: ${error.message}`);
  });
