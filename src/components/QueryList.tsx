import type {ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';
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
  /** Neighbours with the same title share one card under it. */
  sectionOf?(item: Item): {title: string; note?: string};
  errorText?: string;
  children(item: Item): ReactNode;
}

/** A virtualised list drawn from one answer, with its loading, empty, offline and error states. */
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
  const rows = getVisibleData(query) === undefined ? undefined : items;

  const renderRow = ({item, index}: {item: Item; index: number}) => {
    const section = sectionOf?.(item);
    const isApartFrom = (other?: Item) =>
      !other || sectionOf?.(other).title !== section?.title;
    const first = isApartFrom(rows?.[index - 1]);
    const last = isApartFrom(rows?.[index + 1]);
    return (
      <View style={[styles.spaced, last && styles.aboveNext]}>
        {first && section && <SectionTitle {...section} />}
        <RowSlice first={first} last={last}>
          {children(item)}
        </RowSlice>
      </View>
    );
  };

  const mayLoadMore = query.hasNextPage && !query.error;
  return (
    <>
      <StaleDataBanner query={query} />
      <FlatList
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={usePullToRefresh(query)}
        onEndReached={() =>
          mayLoadMore && !query.isFetching && query.fetchNextPage?.()
        }
        ListHeaderComponent={
          header ? (
            <View style={[styles.spaced, styles.aboveNext]}>{header}</View>
          ) : null
        }
        ListEmptyComponent={
          rows ? (
            <StateCard {...empty} />
          ) : (
            <QueryFallback query={query} errorText={errorText} />
          )
        }
        ListFooterComponent={mayLoadMore ? <Loading /> : null}
      />
    </>
  );
};

const createStyles = ({gutter, gap}: Theme) =>
  StyleSheet.create({
    content: {padding: gutter},
    spaced: {gap},
    aboveNext: {marginBottom: gap},
  });

export default QueryList;
