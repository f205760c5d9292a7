import {setImmediate as waitForNextIteration} from 'node:timers/promises';
import type {Db} from './connect';
import {prepareStatement} from './statements';

/** `inputs` is a JSON array. The statement returns at most one row for each of its elements. */
type BatchStatement<Row> = (
  db: Db,
  values: {inputs: string},
) => Promise<(Row & {inputIndex: number})[]>;

/**
 * Turns `sql`, a query of at most one row with `:named` values of the SQL types in `valueTypes`,
 * into a query that runs it for each element of `:inputs` and adds that element's `inputIndex`.
 * `offset 0` makes PostgreSQL plan `sql` on its own, with the index lookups it would use for one call.
 */
export const buildBatchQuery = (
  valueTypes: Record<string, string>,
  sql: string,
) => {
  const inputColumns = Object.entries(valueTypes)
    .map(([name, type]) => `"${name}" ${type}`)
    .join(', ');
  return `
    select ordinality - 1 as "inputIndex", result.*
    from rows from (json_to_recordset(:inputs) as (${inputColumns})) with ordinality as input,
      lateral (${sql.replace(/:(\w+)/g, 'input."$1"')} offset 0) result`;
};

/**
 * Calls made in one event loop iteration share one run of `statement`. It starts after every call
 * that it answers, so unlike a cache it never returns a row older than the call.
 */
export const batchCalls = <Row, Values>(
  db: Db,
  statement: BatchStatement<Row>,
) => {
  let openBatch: ReturnType<typeof createBatch> | undefined;

  const runBatch = async (inputs: Values[]): Promise<Map<number, Row>> => {
    await waitForNextIteration();
    openBatch = undefined;
    const rows = await statement(db, {inputs: JSON.stringify(inputs)});
    return new Map(rows.map(row => [row.inputIndex, row]));
  };

  const createBatch = () => {
    const inputs: Values[] = [];
    return {inputs, rowsByIndex: runBatch(inputs)};
  };

  return async (values: Values): Promise<Row | undefined> => {
    const {inputs, rowsByIndex} = (openBatch ??= createBatch());
    const inputIndex = inputs.length;
    inputs.push(values);
    return (await rowsByIndex).get(inputIndex);
  };
};

export const createBatchedLookup = <Row, Values extends object>(
  db: Db,
  valueTypes: Record<keyof Values, string>,
  sql: string,
) =>
  batchCalls<Row, Values>(
    db,
    prepareStatement(buildBatchQuery(valueTypes, sql)),
  );
