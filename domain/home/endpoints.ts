import {z} from 'zod';
import {createListSchema, noInput, type EndpointGroup} from '../endpoint';
import {createTextSchema} from '../validation';
import {region, searchHit} from './schemas';

export const searchQuery = createTextSchema(100, {allowEmpty: true}).default(
  '',
);

export const homeEndpoints = {
  getRegion: {
    summary: 'The region’s name, operator and hotlines',
    method: 'get',
    path: '/region',
    access: 'guest',
    input: noInput,
    output: region,
  },
  search: {
    summary: 'Search everything that the caller may see',
    method: 'get',
    path: '/search',
    access: 'guest',
    input: z.object({q: searchQuery}),
    output: createListSchema(searchHit).extend({
      /** True when a source failed, so its hits are missing. */
      partial: z.boolean(),
    }),
  },
} as const satisfies EndpointGroup;
