import {z} from 'zod';
import {listOf, noInput, type CallGroup} from '../call';
import {freeText} from '../validation';
import {region, searchHit} from './schemas';

export const searchWords = freeText(100, {mayBeEmpty: true}).default('');

export const homeCalls = {
  region: {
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
    input: z.object({q: searchWords}),
    output: listOf(searchHit),
  },
} as const satisfies CallGroup;
