import {pinyin} from 'pinyin-pro';
import type {CatalogueText} from './language';

/** A name in Chinese, English, pinyin and initials. Its dictionary is too large for the app to import. */
export const getSearchTerms = ({zh, en = ''}: CatalogueText): string[] => {
  const syllables = pinyin(zh, {toneType: 'none', type: 'array', v: true});
  return [
    zh,
    en,
    syllables.join(''),
    syllables.map(syllable => syllable[0]).join(''),
  ];
};
