import {requireFound} from '../errors';
import type {SearchHit} from '../home/schemas';
import {localizeText, type Language} from '../language';
import {createSearchIndex} from '../search';
import {getSearchTerms} from '../searchTerms';
import type {CataloguePage, CatalogueRequest} from './endpoints';
import {localizeMatter} from './localization';
import type {MatterDefinition} from './matterSchemas';

const MAX_SEARCH_HITS = 20;

/** An immutable, searchable catalogue. It imports the pinyin dictionary, so the app must not import it. */
export const createCatalogue = (matters: MatterDefinition[]) => {
  const mattersById = new Map(matters.map(matter => [matter.id, matter]));
  const departments = [
    ...new Map(
      matters.map(({department}) => [department.id, department]),
    ).values(),
  ];
  const departmentTerms = new Map(
    departments.map(({id, name}) => [id, getSearchTerms(name)]),
  );
  const searchMatters = createSearchIndex(
    departments.flatMap(({id}) =>
      matters.filter(({department}) => department.id === id),
    ),
    ({name, department}) => [
      ...getSearchTerms(name),
      ...(departmentTerms.get(department.id) ?? []),
    ],
  );

  return {
    getMatter: (id: string) => requireFound(mattersById.get(id)),

    getPage(
      {q, departmentId, cursor = '0', limit}: CatalogueRequest,
      language: Language,
    ): CataloguePage {
      const matches = searchMatters(q).filter(
        ({department}) => !departmentId || department.id === departmentId,
      );
      const startIndex = Number(cursor);
      const endIndex = startIndex + limit;
      return {
        items: matches
          .slice(startIndex, endIndex)
          .map(matter => localizeMatter(matter, language)),
        nextCursor: endIndex < matches.length ? String(endIndex) : undefined,
        departments: departments.map(({id, name}) => ({
          id,
          name: localizeText(name, language),
        })),
      };
    },

    findSearchHits: (query: string, language: Language): SearchHit[] =>
      searchMatters(query)
        .slice(0, MAX_SEARCH_HITS)
        .map(({id, name, department}) => ({
          kind: 'matter',
          id,
          title: localizeText(name, language),
          subtitle: localizeText(department.name, language),
        })),
  };
};

export type Catalogue = ReturnType<typeof createCatalogue>;
