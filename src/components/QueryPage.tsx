import type {ReactNode} from 'react';
import {useTheme} from '../styles/ThemeProvider';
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

/** A page that renders one query, with its loading, offline, error and refresh states. */
const QueryPage = <Data,>({query, errorText, children}: Props<Data>) => {
  const data = getVisibleData(query);
  // In the compact layout a fixed banner would cover most of the page, so it scrolls with the content.
  const {isCompact} = useTheme();
  return (
    <>
      {!isCompact && <StaleDataBanner query={query} />}
      <Page refreshControl={usePullToRefresh(query)}>
        {isCompact && <StaleDataBanner query={query} edgeToEdge={false} />}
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
