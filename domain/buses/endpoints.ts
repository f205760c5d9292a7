import {z} from 'zod';
import {createListSchema, type EndpointGroup} from '../endpoint';
import {searchQuery} from '../home/endpoints';
import {instant} from '../time';
import {
  busLine,
  busStop,
  byFeedId,
  lineSummary,
  nearbyRequest,
  nearbyStop,
  stopSummary,
} from './schemas';

export const busEndpoints = {
  listNearbyStops: {
    summary:
      'Stops around a WGS-84 position with their arrivals, nearest first',
    method: 'get',
    path: '/buses/stops',
    access: 'guest',
    input: nearbyRequest,
    output: createListSchema(nearbyStop).extend({
      inRegion: z.boolean(),
      asOf: instant,
    }),
  },
  getStop: {
    summary: 'One stop with its lines and arrivals',
    method: 'get',
    path: '/buses/stops/:id',
    access: 'guest',
    input: byFeedId,
    output: busStop.extend({asOf: instant}),
  },
  searchLines: {
    summary: 'Lines that match a number, name or pinyin, best match first',
    method: 'get',
    path: '/buses/lines',
    access: 'guest',
    input: z.object({q: searchQuery}),
    output: createListSchema(lineSummary),
  },
  getLine: {
    summary: 'One line with its stops in order and the buses on it',
    method: 'get',
    path: '/buses/lines/:id',
    access: 'guest',
    input: byFeedId,
    output: busLine.extend({asOf: instant}),
  },
  searchLinesAndStops: {
    summary: 'Lines and stops that match a number, name or pinyin',
    method: 'get',
    path: '/buses/search',
    access: 'guest',
    input: z.object({q: searchQuery}),
    output: z.object({
      lines: z.array(lineSummary),
      stops: z.array(stopSummary),
    }),
  },
} as const satisfies EndpointGroup;
