import {hasAccess, type Access} from '../../domain/endpoint';
import type {SearchHit} from '../../domain/home/schemas';
import type {Language} from '../../domain/language';

/** Best matches first. */
type Find = (words: string, language: Language) => Promise<SearchHit[]>;

const HITS_PER_SOURCE = 8;

/** Home's one search box. Each area adds what it can find. */
export const createSearch = () => {
  const sources: {access: Access; find: Find}[] = [];

  return {
    addSource(access: Access, find: Find) {
      sources.push({access, find});
    },

    async find(words: string, grantedAccess: Access, language: Language) {
      const found = await Promise.all(
        sources
          .filter(({access}) => words && hasAccess(grantedAccess, access))
          .map(({find}) => find(words, language)),
      );
      return found.flatMap(hits => hits.slice(0, HITS_PER_SOURCE));
    },
  };
};

export type Search = ReturnType<typeof createSearch>;
