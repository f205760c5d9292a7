import {normalizeCode} from './validation';

/** Case, width, spaces and the apostrophes of pinyin keyboards make no difference to a search. */
export const normalizeSearchText = (text: string): string =>
  normalizeCode(text).replace(/['’]/g, '').replace(/Ü/g, 'V');

/** Finds items by any of their spellings: whole matches first, then beginnings, then the rest. */
export const createSearchIndex = <Item>(
  items: readonly Item[],
  getSearchTerms: (item: Item) => string[],
) => {
  const entries = items.map(item => ({
    item,
    searchTerms: `\n${getSearchTerms(item).map(normalizeSearchText).join('\n')}\n`,
  }));

  return (rawText: string): Item[] => {
    const words = rawText.split(/\s+/).map(normalizeSearchText).filter(Boolean);
    if (words.length === 0) {
      return [...items];
    }
    const start = `\n${words.join('')}`;
    const getMatchRank = (searchTerms: string) =>
      Number(searchTerms.includes(start)) +
      Number(searchTerms.includes(`${start}\n`));
    return entries
      .filter(({searchTerms}) =>
        words.every(word => searchTerms.includes(word)),
      )
      .map(({item, searchTerms}) => ({item, rank: getMatchRank(searchTerms)}))
      .sort((a, b) => b.rank - a.rank)
      .map(({item}) => item);
  };
};
