import {hasAccess, type Access} from '../../domain/endpoint';
import type {SearchHit} from '../../domain/home/schemas';
import type {Language} from '../../domain/language';
import {normalizeSearchText} from '../../domain/search';

/** Resolves to the hits for `query`, best match first. */
type FindHits = (query: string, language: Language) => Promise<SearchHit[]>;

const MAX_HITS_PER_SOURCE = 8;

/** The registry behind `GET /search`. Each area adds its own sources. */
export const createSearch = () => {
  const sources: {access: Access; findHits: FindHits}[] = [];

  return {
    addSource(access: Access, findHits: FindHits) {
      sources.push({access, findHits});
    },

    /** A source that fails is reported in `errors` and does not affect the other sources. */
    async findHits(query: string, grantedAccess: Access, language: Language) {
      if (!normalizeSearchText(query)) {
        return {hits: [], errors: []};
      }
      const results = await Promise.allSettled(
        sources
          .filter(({access}) => hasAccess(grantedAccess, access))
          .map(({findHits}) => findHits(query, language)),
      );
      return {
        hits: results
          .filter(result => result.status === 'fulfilled')
          .flatMap(({value}) => value.slice(0, MAX_HITS_PER_SOURCE)),
        errors: results
          .filter(result => result.status === 'rejected')
          .map(({reason}): unknown => reason),
      };
    },
  };
};

export type Search = ReturnType<typeof createSearch>;
