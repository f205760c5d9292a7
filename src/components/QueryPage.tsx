import type {ReactNode} from 'react';
import Page from './Page';
import {
  QueryFallback,
  getVisibleData,
  StaleDataBanner,
  usePullToRefresh,
  type Query,
} from './queryStates';

interface Props<Data> {
  query: Query<Data>;
  errorText?: string;
  children(data: Data): ReactNode;
}

/** A page drawn from one answer, with its loading, offline, error and refresh states. */
const QueryPage = <Data,>({query, errorText, children}: Props<Data>) => {
  const data = getVisibleData(query);
  return (
    <>
      <StaleDataBanner query={query} />
      <Page refreshControl={usePullToRefresh(query)}>
        {data === undefined ? (
          <QueryFallback query={query} errorText={errorText} />
        ) : (
          children(data)
        )}
      </Page>
    </>
  );
};

export default QueryPage;
