import {createSearch} from '../../../server/home/search';

const createHit = title => ({kind: 'matter', id: title, title, subtitle: ''});

test('a source above the caller’s access level is not queried', async () => {
  const search = createSearch();
  const findHits = jest.fn(async () => [createHit('doctor')]);
  search.addSource('visitor', findHits);

  await search.findHits('doctor', 'guest', 'en');

  expect(findHits).not.toHaveBeenCalled();
});

test('a failing source is reported and the other sources still return hits', async () => {
  const search = createSearch();
  const error = new Error('feed unavailable');
  search.addSource('guest', () => Promise.reject(error));
  search.addSource('guest', async () => [createHit('permit')]);

  expect(await search.findHits('permit', 'guest', 'en')).toEqual({
    hits: [createHit('permit')],
    errors: [error],
  });
});

test('each source contributes at most its first eight hits', async () => {
  const search = createSearch();
  const sourceHits = [...'abcdefghij'].map(createHit);
  search.addSource('guest', async () => sourceHits);

  const {hits} = await search.findHits('a', 'guest', 'en');

  expect(hits).toEqual(sourceHits.slice(0, 8));
});

test.each(['', "'"])('the blank query %j returns no hits', async query => {
  const search = createSearch();
  search.addSource('guest', async () => [createHit('permit')]);

  const {hits} = await search.findHits(query, 'guest', 'en');

  expect(hits).toEqual([]);
});
