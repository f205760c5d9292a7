/** A row of stop_times.txt. Blank times are undefined. */
export interface StopTimeRecord {
  line: number;
  patternStopId: number;
  arrival: number | undefined;
  departure: number | undefined;
  /** `shape_dist_traveled`, in thousandths of the feed's unit. */
  shapeDistance: number | undefined;
}

const FIELD_COUNT = 6;
const ROWS_PER_BLOCK = 4096;
const NONE = -1;

/**
 * Groups rows by trip, in whatever order the file lists them. Each trip is a linked list
 * inside typed arrays, because millions of row objects would triple the memory of a load.
 */
export const createStopTimeStore = <Trip>() => {
  const blocks: Int32Array[] = [];
  const lastRowIndexes = new Map<Trip, number>();
  let rowCount = 0;

  const readField = (rowIndex: number, fieldIndex: number) => {
    const block = blocks[Math.floor(rowIndex / ROWS_PER_BLOCK)];
    const offset = (rowIndex % ROWS_PER_BLOCK) * FIELD_COUNT;
    return block?.[offset + fieldIndex] ?? NONE;
  };

  const readOptionalField = (rowIndex: number, fieldIndex: number) => {
    const value = readField(rowIndex, fieldIndex);
    return value === NONE ? undefined : value;
  };

  return {
    getRowCount: () => rowCount,

    addRecord(trip: Trip, record: StopTimeRecord) {
      const offset = (rowCount % ROWS_PER_BLOCK) * FIELD_COUNT;
      if (offset === 0) {
        blocks.push(new Int32Array(ROWS_PER_BLOCK * FIELD_COUNT));
      }
      const fields = [
        record.line,
        record.patternStopId,
        record.arrival ?? NONE,
        record.departure ?? NONE,
        record.shapeDistance ?? NONE,
        lastRowIndexes.get(trip) ?? NONE,
      ];
      blocks.at(-1)?.set(fields, offset);
      lastRowIndexes.set(trip, rowCount++);
    },

    /** In file order. */
    listRecords(trip: Trip): StopTimeRecord[] {
      const records: StopTimeRecord[] = [];
      let rowIndex = lastRowIndexes.get(trip);
      while (rowIndex !== undefined) {
        records.push({
          line: readField(rowIndex, 0),
          patternStopId: readField(rowIndex, 1),
          arrival: readOptionalField(rowIndex, 2),
          departure: readOptionalField(rowIndex, 3),
          shapeDistance: readOptionalField(rowIndex, 4),
        });
        rowIndex = readOptionalField(rowIndex, 5);
      }
      return records.reverse();
    },
  };
};
