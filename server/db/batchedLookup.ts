import {setImmediate as waitForNextIteration} from 'node:timers/promises';
import type {Db} from './connect';
import {prepareStatement} from './statements';

interface Batch<Row, Values> {
  inputs: Values[];
  rowsByIndex: Promise<Map<number, Row>>;
}

/**
 * A query of at most one row, with `:named` values of the SQL types in `valueTypes`. Calls made in
 * one event loop iteration share one round trip. The query starts after every call that it answers,
 * so unlike a cache it never returns a row older than the call.
 */
export const createBatchedLookup = <Row, Values extends object>(
  db: Db,
  valueTypes: Record<keyof Values, string>,
  sql: string,
) => {
  const inputColumns = Object.entries(valueTypes)
    .map(([name, type]) => `"${name}" ${type}`)
    .join(', ');
  const selectRows = prepareStatement<
    Row & {inputIndex: number},
    {inputs: string}
  >(`
    select ordinality - 1 as "inputIndex", result.*
    from rows from (json_to_recordset(:inputs) as (${inputColumns})) with ordinality as input,
      lateral (${sql.replace(/:(\w+)/g, 'input."$1"')} limit 1) result`);

  let openBatch: Batch<Row, Values> | undefined;

  const runBatch = async (inputs: Values[]) => {
    await waitForNextIteration();
    openBatch = undefined;
    const rows = await selectRows(db, {inputs: JSON.stringify(inputs)});
    return new Map(rows.map(row => [row.inputIndex, row]));
  };

  const createBatch = (): Batch<Row, Values> => {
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
