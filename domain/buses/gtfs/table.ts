const MAX_ROWS_PER_FILE = 10_000_000;
export const MAX_INTEGER = 2 ** 31 - 1;

/** The reason why a feed is rejected, with its location. */
export class FeedError extends Error {
  constructor(file: string, line: number | undefined, reason: string) {
    super(`${file}${line ? ` line ${line}` : ''}: ${reason}`);
  }
}

/** `H:MM:SS` or `HH:MM:SS` as seconds. The hours can exceed 23. */
export const parseGtfsTime = (text: string): number | undefined => {
  const match = /^(\d{1,2}):([0-5]\d):([0-5]\d)$/.exec(text);
  return match
    ? Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3])
    : undefined;
};

/** Typed access to one CSV record. Each `require` method throws a `FeedError` for an invalid value. */
export class GtfsRow {
  constructor(
    private readonly file: string,
    readonly line: number,
    private readonly columnIndexes: Map<string, number>,
    private readonly values: readonly string[],
  ) {}

  /** An absent column and a short row both read as an empty string. */
  getText(column: string): string {
    const index = this.columnIndexes.get(column);
    return index === undefined ? '' : (this.values[index] ?? '').trim();
  }

  /** Text that users see. */
  getDisplayText(column: string): string {
    const text = this.getText(column);
    return text.includes('\ufffd') ? this.reject(column, 'is not UTF-8') : text;
  }

  getTime(column: string): number | undefined {
    return this.getText(column) ? this.requireTime(column) : undefined;
  }

  requireText(column: string): string {
    return this.getText(column) || this.reject(column, 'must not be empty');
  }

  requireTime(column: string): number {
    return (
      parseGtfsTime(this.getText(column)) ??
      this.reject(column, 'is not a time in the format HH:MM:SS')
    );
  }

  requireDate(column: string): string {
    const text = this.getText(column);
    return /^\d{4}(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])$/.test(text)
      ? text
      : this.reject(column, 'is not a date in the format YYYYMMDD');
  }

  requireNumber(column: string, min: number, max: number): number {
    const value = Number(this.requireText(column));
    return value >= min && value <= max
      ? value
      : this.reject(column, `is not a number from ${min} to ${max}`);
  }

  requireInteger(column: string, min: number, max = MAX_INTEGER): number {
    const value = this.requireNumber(column, min, max);
    return Number.isInteger(value)
      ? value
      : this.reject(column, 'is not an integer');
  }

  requireUniqueId(column: string, ids: {has(id: string): boolean}): string {
    const id = this.requireText(column);
    return ids.has(id) ? this.reject(column, 'is a duplicate') : id;
  }

  requireReference<Value>(column: string, targets: Map<string, Value>): Value {
    return (
      targets.get(this.getText(column)) ??
      this.reject(column, 'is not defined in the feed')
    );
  }

  reject(column: string, reason: string): never {
    const value = JSON.stringify(this.getText(column).slice(0, 100));
    throw new FeedError(this.file, this.line, `${column} ${value} ${reason}`);
  }
}

export interface GtfsTable {
  file: string;
  isOptional?: boolean;
  requiredColumns: string[];
  readRow(row: GtfsRow): void;
}

/** Returns a consumer for the CSV records of `table`. The first record is the header. */
export const createRecordReader = (table: GtfsTable) => {
  const {file, requiredColumns} = table;
  let columnIndexes: Map<string, number> | undefined;

  const readHeader = (values: readonly string[], line: number) => {
    const columns = values.map(value => value.trim());
    const missingColumn = requiredColumns.find(name => !columns.includes(name));
    if (missingColumn) {
      throw new FeedError(file, line, `column ${missingColumn} is missing`);
    }
    return new Map(columns.map((name, index) => [name, index]));
  };

  return (values: readonly string[], line: number): void => {
    if (line > MAX_ROWS_PER_FILE) {
      throw new FeedError(file, line, `the limit is ${MAX_ROWS_PER_FILE} rows`);
    }
    if (values.every(value => !value.trim())) {
      return;
    }
    if (columnIndexes) {
      table.readRow(new GtfsRow(file, line, columnIndexes, values));
    } else {
      columnIndexes = readHeader(values, line);
    }
  };
};
