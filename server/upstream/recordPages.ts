import type {PageRange} from './recordMessages';
import {UpstreamError} from './upstreamError';

const REQUESTED_PAGE_SIZE = 1000;
const MAX_PAGE_COUNT = 50;

interface FoundPage {
  state: 'found';
  totalCount: number;
  items: {id: string}[];
}

/**
 * Returns the first page with the items of all pages, or undefined for `not_found`. Pages after the
 * first are fetched in parallel, so a record of any length takes at most two upstream timeouts.
 */
export const fetchAllPages = async <Page extends FoundPage>(
  holderId: string,
  fetchPage: (range: PageRange) => Promise<Page | {state: 'not_found'}>,
): Promise<Page | undefined> => {
  const firstPage = await fetchPage({offset: 0, limit: REQUESTED_PAGE_SIZE});
  if (firstPage.state === 'not_found') {
    return undefined;
  }

  const {totalCount} = firstPage;
  // A holder may cap its pages below the requested size.
  const pageSize = firstPage.items.length;
  const pageCount = totalCount === 0 ? 1 : Math.ceil(totalCount / pageSize);
  if (pageCount > MAX_PAGE_COUNT) {
    throw new UpstreamError(
      holderId,
      new Error(
        `totalCount ${totalCount} at page size ${pageSize} exceeds ${MAX_PAGE_COUNT} pages`,
      ),
    );
  }

  const remainingPages = await Promise.all(
    Array.from({length: pageCount - 1}, (_, index) =>
      fetchPage({offset: (index + 1) * pageSize, limit: pageSize}),
    ),
  );
  // A different totalCount means that the record changed between pages, which shifts the offsets.
  const items = [firstPage, ...remainingPages].flatMap(page =>
    page.state === 'found' && page.totalCount === totalCount ? page.items : [],
  );
  const distinctCount = new Set(items.map(({id}) => id)).size;
  if (items.length !== totalCount || distinctCount !== totalCount) {
    throw new UpstreamError(
      holderId,
      new Error(
        `Expected ${totalCount} items, received ${items.length} with ${distinctCount} distinct ids`,
      ),
    );
  }
  return {...firstPage, items};
};
