import type {ReactNode} from 'react';
import Page from './Page';
import {NoAnswer, shownData, StaleNotice, usePullToRefresh, type Query} from './queryStates';

interface Props<Data> {
  query: Query<Data>;
  failureText?: string;
  children(data: Data): ReactNode;
}

/** A page drawn from one answer, with its loading, offline, error and refresh states. */
const QueryPage = <Data,>({query, failureText, children}: Props<Data>) => {
  const data = shownData(query);
  return (
    <>
      <StaleNotice query={query} />
      <Page refreshControl={usePullToRefresh(query)}>
        {data === undefined ? <NoAnswer query={query} failureText={failureText} /> : children(data)}
      </Page>
    </>
  );
};

export default QueryPage;
