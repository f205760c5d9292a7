import {createSearchIndex, normalizeSearchText} from '../search';
import {getSearchTerms} from '../searchTerms';
import type {Route, Stop} from './timetable';

/** `28路`, `28 lu` and `Line 28` all become `28`. Other text is returned unchanged. */
const stripLineAffixes = (text: string) =>
  /^(?:LINE|BUS|ROUTE|公交)?([A-Z]*\d+[A-Z]*?)(?:路(?:公交)?车?|号?线|LU)?$/.exec(
    normalizeSearchText(text),
  )?.[1] ?? text;

const getRouteTerms = ({shortName, longName, directions}: Route) => [
  stripLineAffixes(shortName.zh),
  ...getSearchTerms(shortName),
  ...(longName ? getSearchTerms(longName) : []),
  ...directions.flatMap(({headsign}) => getSearchTerms(headsign)),
];

/** Yields after each item, because pinyin conversion is slow. */
function* buildIndex<Item>(items: Item[], getTerms: (item: Item) => string[]) {
  const termsByItem = new Map<Item, string[]>();
  for (const item of items) {
    termsByItem.set(item, getTerms(item));
    yield;
  }
  return createSearchIndex(items, item => termsByItem.get(item) ?? []);
}

export function* buildSearchIndexes(routes: Route[], stops: Stop[]) {
  const findRoutes = yield* buildIndex(routes, getRouteTerms);
  return {
    searchRoutes: (query: string) => findRoutes(stripLineAffixes(query)),
    searchStops: yield* buildIndex(stops, ({name}) => getSearchTerms(name)),
  };
}
