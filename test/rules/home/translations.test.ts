import * as en from '../../../src/language/en';
import * as zh from '../../../src/language/zh';

const flattenTexts = (resources, prefix = '') =>
  Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );

const PLACEHOLDER = /{{.*?}}/g;
const HAN_CHARACTER = /\p{Script=Han}/u;

const getPlaceholders = text => [...new Set(text.match(PLACEHOLDER))].sort();

const englishTexts = Object.fromEntries(flattenTexts(en));
const chineseTexts = Object.fromEntries(flattenTexts(zh));
// Chinese has no singular form.
const singularKeys = Object.keys(englishTexts).filter(key =>
  key.endsWith('_one'),
);
const sharedKeys = Object.keys(englishTexts).filter(
  key => !key.endsWith('_one'),
);

test('English and Chinese have the same keys', () => {
  expect(Object.keys(chineseTexts).sort()).toEqual([...sharedKeys].sort());
});

test.each([
  ['English', englishTexts],
  ['Chinese', chineseTexts],
])('no %s text is empty', (_, texts) => {
  expect(Object.keys(texts).filter(key => texts[key] === '')).toEqual([]);
});

test.each([
  ['English', englishTexts],
  ['Chinese', chineseTexts],
])('no %s text has a malformed placeholder', (_, texts) => {
  const malformedKeys = Object.keys(texts).filter(key =>
    /[{}]/.test(texts[key].replace(PLACEHOLDER, '')),
  );

  expect(malformedKeys).toEqual([]);
});

test('each text has the same placeholders in both languages', () => {
  const listPlaceholders = texts =>
    sharedKeys.map(key => [key, getPlaceholders(texts[key] ?? '')]);

  expect(listPlaceholders(chineseTexts)).toEqual(
    listPlaceholders(englishTexts),
  );
});

test('every English plural has a singular form', () => {
  const expectedKeys = sharedKeys
    .filter(key => key.endsWith('_other'))
    .map(key => key.replace(/_other$/, '_one'));

  expect([...singularKeys].sort()).toEqual(expectedKeys.sort());
});

test('no Chinese text is left in English', () => {
  const untranslatedKeys = Object.keys(chineseTexts).filter(key => {
    const text = chineseTexts[key].replace(PLACEHOLDER, '');
    return /[a-z]{3}/.test(text) && !HAN_CHARACTER.test(text);
  });

  expect(untranslatedKeys).toEqual([]);
});
