import fc from 'fast-check';
import {pinyin} from 'pinyin-pro';
import {home as en} from '../../../src/language/en/home';
import {home as zh} from '../../../src/language/zh/home';
import {FEATURE_KEYWORDS} from '../../../src/screens/home/featureKeywords';
import {searchFeatures} from '../../../src/screens/home/searchFeatures';

test.each(['长辈版', '关爱版', '关怀版', '亲情版'])(
  '%s finds elder mode',
  query => {
    expect(searchFeatures(query)).toEqual(['elderMode']);
  },
);

test.each([
  ['Chinese', '公积金'],
  ['a Chinese sentence', '我想查一下公积金'],
  ['English', 'provident'],
  ['an English synonym', 'Housing Fund'],
  ['pinyin', 'gongjijin'],
  ['pinyin with spaces', 'gong ji jin'],
  ['pinyin that is still being composed', "gong'ji'j"],
  ['initials', 'gjj'],
  ['full-width initials', 'ＧＪＪ'],
])('a query in %s finds the provident fund first', (_, query) => {
  expect(searchFeatures(query)[0]).toBe('providentFund');
});

test.each([
  ['English', en],
  ['Chinese', zh],
])('every feature is the first result for its %s title', (_, {features}) => {
  const firstResults = Object.values(features).map(
    title => searchFeatures(title)[0],
  );

  expect(firstResults).toEqual(Object.keys(features));
});

test('the pinyin of every keyword matches pinyin-pro', () => {
  const actual = Object.values(FEATURE_KEYWORDS).flatMap(({chinese}) =>
    Object.entries(chinese),
  );
  const expected = actual.map(([keyword]) => [
    keyword,
    pinyin(keyword, {toneType: 'none', v: true}),
  ]);

  expect(actual).toEqual(expected);
});

test.each(['', '   ', "'"])('the blank query %j finds nothing', query => {
  expect(searchFeatures(query)).toEqual([]);
});

test('any query returns at most five distinct features', () => {
  const keywords = Object.values(FEATURE_KEYWORDS).flatMap(({chinese}) =>
    Object.keys(chinese),
  );
  const fragments = fc.array(
    fc.oneof(
      fc.string({unit: 'grapheme', maxLength: 2}),
      fc.constantFrom(...keywords),
    ),
  );

  fc.assert(
    fc.property(fragments, parts => {
      const results = searchFeatures(parts.join(''));

      expect(results).toEqual([...new Set(results)].slice(0, 5));
    }),
    {seed: 1},
  );
});
