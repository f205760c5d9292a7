import {createSearchIndex, normalizeSearchText} from '../../../domain/search';
import {home} from '../../language/en/home';
import {FEATURE_KEYWORDS} from './featureKeywords';
import type {FeatureId} from './features';

const MAX_RESULT_COUNT = 5;
const FEATURE_IDS = Object.keys(FEATURE_KEYWORDS) as FeatureId[];

const getInitials = (pinyin: string) =>
  pinyin
    .split(' ')
    .map(syllable => syllable[0])
    .join('');

const searchIndex = createSearchIndex(FEATURE_IDS, id => {
  const {english, chinese} = FEATURE_KEYWORDS[id];
  const pinyinSpellings = Object.values(chinese);
  return [
    home.features[id],
    ...english,
    ...Object.keys(chinese),
    ...pinyinSpellings,
    ...pinyinSpellings.map(getInitials),
  ];
});

/** Searches the app's own features in Chinese, English and pinyin, whatever the display language. */
export const searchFeatures = (query: string): FeatureId[] => {
  if (!normalizeSearchText(query)) {
    return [];
  }
  // Chinese has no word separators, so a sentence such as 我要挂号 matches by containing a keyword.
  const sentenceMatches = FEATURE_IDS.filter(id =>
    Object.keys(FEATURE_KEYWORDS[id].chinese).some(keyword =>
      query.includes(keyword),
    ),
  );
  const matches = new Set([...searchIndex(query), ...sentenceMatches]);
  return [...matches].slice(0, MAX_RESULT_COUNT);
};
