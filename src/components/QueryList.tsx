import type {ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';
import Loading from './Loading';
import {
  QueryFallback,
  getVisibleData,
  StaleDataBanner,
  usePullToRefresh,
  type Query,
} from './queryStates';
import {RowSlice} from './Rows';
import SectionTitle from './SectionTitle';
import StateCard, {type StateCardProps} from './StateCard';

interface Props<Item> {
  query: Query<unknown> & {hasNextPage?: boolean; fetchNextPage?(): unknown};
  items: readonly Item[] | undefined;
  empty: StateCardProps;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Adjacent items with the same `title` are grouped into one card. */
  sectionOf?(item: Item): {title: string; note?: string};
  errorText?: string;
  children(item: Item): ReactNode;
}

/** A virtualised list that renders one query, with its loading, empty, offline and error states. */
const QueryList = <Item extends {id: string}>({
  query,
  items,
  empty,
  header,
  sectionOf,
  errorText,
  children,
}: Props<Item>) => {
  const styles = useStyles(createStyles);
  // In the compact layout a fixed banner would cover most of the list, so it scrolls with the header.
  const {isCompact} = useTheme();
  const rows = getVisibleData(query) === undefined ? undefined : items;

  const renderRow = ({item, index}: {item: Item; index: number}) => {
    const section = sectionOf?.(item);
    const isSectionBoundary = (adjacentItem?: Item) =>
      !adjacentItem || sectionOf?.(adjacentItem).title !== section?.title;
    const first = isSectionBoundary(rows?.[index - 1]);
    const last = isSectionBoundary(rows?.[index + 1]);
    return (
      <View style={[styles.spaced, last && styles.bottomMargin]}>
        {first && section && <SectionTitle {...section} />}
        <RowSlice first={first} last={last}>
          {children(item)}
        </RowSlice>
      </View>
    );
  };

  const canLoadMore = query.hasNextPage && !query.error;
  return (
    <>
      {!isCompact && <StaleDataBanner query={query} />}
      <FlatList
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={usePullToRefresh(query)}
        onEndReached={() =>
          canLoadMore && !query.isFetching && query.fetchNextPage?.()
        }
        ListHeaderComponent={
          header || isCompact ? (
            <View style={[styles.spaced, styles.bottomMargin]}>
              {isCompact && (
                <StaleDataBanner query={query} edgeToEdge={false} />
              )}
              {header}
            </View>
          ) : null
        }
        ListEmptyComponent={
          rows ? (
            <StateCard {...empty} />
          ) : (
            <QueryFallback query={query} errorText={errorText} />
          )
        }
        ListFooterComponent={canLoadMore ? <Loading /> : null}
      />
    </>
  );
};

const createStyles = ({gutter, gap}: Theme) =>
  StyleSheet.create({
    content: {padding: gutter},
    spaced: {gap},
    bottomMargin: {marginBottom: gap},
  });

export default QueryList;
