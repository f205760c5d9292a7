import {accessOf} from '../../domain/call';
import type {homeCalls} from '../../domain/home/calls';
import {PAGES_ORIGIN, type Handlers, type Memory} from '../memory/memory';
import {SAMPLE_REGION} from '../samples/region';

export const homeInMemory = (memory: Memory): Handlers<typeof homeCalls> => ({
  region: (_, {language}) => ({
    ...SAMPLE_REGION,
    name: SAMPLE_REGION.name[language],
    operator: SAMPLE_REGION.operator[language],
    serviceCounter: SAMPLE_REGION.serviceCounter[language],
    webOrigins: [PAGES_ORIGIN],
  }),

  search: async ({q}, {user, language}) => ({
    items: await memory.search.find(q, accessOf(user), language),
  }),
});
