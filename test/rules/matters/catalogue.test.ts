import {SAMPLE_MATTERS} from '../../../dev/matters/samples';
import {createCatalogue} from '../../../domain/matters/catalogue';

const catalogue = createCatalogue(SAMPLE_MATTERS);
const getPage = request =>
  catalogue.getPage({q: '', limit: 100, ...request}, 'en');

test.each([
  '居住证',
  'jzz',
  'JZZ',
  'ｊｚｚ',
  'juzhuzheng',
  "ju'zhu",
  'residence permit',
  'permit residence',
])('%s finds the residence permit first', q => {
  expect(getPage({q}).items[0].id).toBe('residence-permit');
});

test('search treats pattern characters as text', () => {
  expect(getPage({q: '.*%'}).items).toEqual([]);
});

test('matters are grouped by department regardless of the feed’s order', () => {
  const interleaved = [
    SAMPLE_MATTERS[0],
    SAMPLE_MATTERS.at(-1),
    SAMPLE_MATTERS[1],
  ];
  const {items} = createCatalogue(interleaved).getPage({q: '', limit: 3}, 'zh');
  expect(items.map(({department}) => department)).toEqual([
    '市公安局',
    '市公安局',
    '市交通运输局',
  ]);
});

test('departmentId filters the list', () => {
  const {items} = getPage({departmentId: 'housing'});
  expect(new Set(items.map(({department}) => department))).toEqual(
    new Set(['Housing Bureau']),
  );
});

test('the cursor continues where the page ended', () => {
  const firstPage = getPage({limit: 20});
  const lastPage = getPage({limit: 20, cursor: firstPage.nextCursor});
  expect([...firstPage.items, ...lastPage.items]).toEqual(getPage({}).items);
  expect(lastPage.nextCursor).toBeUndefined();
});
