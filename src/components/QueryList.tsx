import {memo, type ReactNode} from 'react';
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
  getSection?(item: Item): {title: string; note?: string};
  errorText?: string;
  offlineText?: string;
  children(item: Item): ReactNode;
}

interface CellProps {
  index: number;
  renderRow(index: number): ReactNode;
}

/** `renderRow` changes only when the screen renders, so scrolling renders only the new rows. */
const Cell = memo(({index, renderRow}: CellProps) => renderRow(index));

/** A virtualised list that renders one query, with its loading, empty, offline and error states. */
const QueryList = <Item extends {id: string}>({
  query,
  items,
  empty,
  header,
  getSection,
  errorText,
  offlineText,
  children,
}: Props<Item>) => {
  const styles = useStyles(createStyles);
  // In the compact layout a fixed banner would cover most of the list, so it scrolls with the header.
  const {isCompact} = useTheme();
  const rows = getVisibleData(query) === undefined ? undefined : items;

  const renderRow = (index: number) => {
    const item = rows?.[index];
    if (!item) {
      return null;
    }
    const section = getSection?.(item);
    const isSectionBoundary = (adjacentItem?: Item) =>
      !adjacentItem || getSection?.(adjacentItem).title !== section?.title;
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
      {!isCompact && (
        <StaleDataBanner query={query} offlineText={offlineText} />
      )}
      <FlatList
        tabIndex={0}
        data={rows}
        renderItem={({index}) => <Cell index={index} renderRow={renderRow} />}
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
                <StaleDataBanner
                  query={query}
                  offlineText={offlineText}
                  edgeToEdge={false}
                />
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
