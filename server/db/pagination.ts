import type {Knex} from 'knex';
import {z} from 'zod';
import type {Page, PageRequest} from '../../domain/endpoint';
import {parseInput} from '../../domain/validation';

const position = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

/** One page, newest first, of a table with a `sequence` identity column. */
export const paginateNewestFirst = async <Row extends {sequence: number}, Item>(
  query: Knex.QueryBuilder,
  request: PageRequest,
  present: (row: Row) => Item,
): Promise<Page<Item>> => {
  const {cursor} = parseInput(position, request);
  const rows: Row[] = await query
    .where('sequence', '<', cursor ?? Number.MAX_SAFE_INTEGER)
    .orderBy('sequence', 'desc')
    .limit(request.limit + 1);
  const shown = rows.slice(0, request.limit);
  return {
    items: shown.map(present),
    nextCursor:
      rows.length > shown.length ? String(shown.at(-1)?.sequence) : undefined,
  };
};
