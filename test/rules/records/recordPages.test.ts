import fc from 'fast-check';
import {toProvidentFund} from '../../../server/upstream/recordMessages';
import {fetchAllPages} from '../../../server/upstream/recordPages';

const createPage = (totalCount, ids) => ({
  state: 'found',
  totalCount,
  items: ids.map(id => ({id})),
});

const fetchFromPages = pages =>
  fetchAllPages('holder', async () => pages.shift());

test('every item is returned in order at any page size', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(200),
      fc.integer({min: 4, max: 250}),
      async (totalCount, pageSize) => {
        const ids = Array.from({length: totalCount}, (_, index) => `${index}`);

        const {items} = await fetchAllPages('holder', async ({offset}) =>
          createPage(totalCount, ids.slice(offset, offset + pageSize)),
        );

        expect(items.map(({id}) => id)).toEqual(ids);
      },
    ),
    {seed: 1},
  ));

test.each([
  ['an empty first page', [createPage(3, [])]],
  ['a short last page', [createPage(4, ['a', 'b']), createPage(4, ['c'])]],
  ['a repeated page', [createPage(4, ['a', 'b']), createPage(4, ['a', 'b'])]],
  ['a changed total', [createPage(4, ['a', 'b']), createPage(5, ['c', 'd'])]],
  ['a later not_found', [createPage(4, ['a', 'b']), {state: 'not_found'}]],
  ['more items than the total', [createPage(0, ['a'])]],
  ['more than 50 pages', [createPage(51, ['a'])]],
])('%s is an outage, not a partial record', async (_, pages) => {
  await expect(fetchFromPages(pages)).rejects.toMatchObject({status: 503});
});

describe('a balance in a reply', () => {
  const parseReply = balance =>
    toProvidentFund.queryFund.reply.safeParse({...createPage(0, []), balance});

  test('is converted from yuan to fen exactly', () => {
    expect(parseReply('19.90').data.balance).toBe(1990);
  });

  test.each([undefined, null, '', ' ', 'N/A', 0, '1.005'])(
    'is rejected when it is %j',
    balance => {
      expect(parseReply(balance).success).toBe(false);
    },
  );
});
