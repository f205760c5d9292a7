import {getAccessLevel} from '../../domain/endpoint';
import type {homeEndpoints} from '../../domain/home/endpoints';
import {PAGES_ORIGIN, type Handlers, type Memory} from '../memory/memory';
import {SAMPLE_REGION} from '../samples/region';

export const createMemoryHome = (
  memory: Memory,
): Handlers<typeof homeEndpoints> => ({
  getRegion: (_, {language}) => ({
    ...SAMPLE_REGION,
    name: SAMPLE_REGION.name[language],
    operator: SAMPLE_REGION.operator[language],
    serviceCounter: SAMPLE_REGION.serviceCounter[language],
    webOrigins: [PAGES_ORIGIN],
  }),

  search: async ({q}, {user, language}) => {
    const access = getAccessLevel(user);
    const {hits, errors} = await memory.search.findHits(q, access, language);
    return {items: hits, partial: errors.length > 0};
  },
});
