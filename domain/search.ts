import {compact} from './validation';

/** Case, width, spaces and the apostrophes of pinyin keyboards make no difference to a search. */
export const searchForm = (text: string): string =>
  compact(text).replace(/['’]/g, '').replace(/Ü/g, 'V');

/** Finds items by any of their spellings: whole matches first, then beginnings, then the rest. */
export const searchIndex = <Item>(
  items: readonly Item[],
  spellingsOf: (item: Item) => string[],
) => {
  const entries = items.map(item => ({
    item,
    spellings: `\n${spellingsOf(item).map(searchForm).join('\n')}\n`,
  }));

  return (typed: string): Item[] => {
    const words = typed.split(/\s+/).map(searchForm).filter(Boolean);
    if (words.length === 0) {
      return [...items];
    }
    const start = `\n${words.join('')}`;
    const closeness = (spellings: string) =>
      Number(spellings.includes(start)) +
      Number(spellings.includes(`${start}\n`));
    return entries
      .filter(({spellings}) => words.every(word => spellings.includes(word)))
      .map(({item, spellings}) => ({item, rank: closeness(spellings)}))
      .sort((a, b) => b.rank - a.rank)
      .map(({item}) => item);
  };
};
