import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';

interface SliceProps {
  first: boolean;
  last: boolean;
}

/** One row's share of a card, so that a virtualised list still looks like one. */
export const RowSlice = ({
  first,
  last,
  children,
}: PropsWithChildren<SliceProps>) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      <View style={!first && styles.divided}>{children}</View>
    </View>
  );
};

/** A card of a few rows with lines between them. */
const Rows = ({children}: PropsWithChildren) => (
  <View>
    {(Children.toArray(children) as ReactElement[]).map((row, index, rows) => (
      <RowSlice
        key={row.key}
        first={index === 0}
        last={index === rows.length - 1}>
        {row}
      </RowSlice>
    ))}
  </View>
);

const createStyles = ({colors, gutter, radius, shadow}: Theme) =>
  StyleSheet.create({
    slice: {backgroundColor: colors.card, paddingHorizontal: gutter},
    first: {
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      paddingTop: 2,
    },
    last: {
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
      paddingBottom: 2,
      boxShadow: shadow,
    },
    divided: {borderTopWidth: 1, borderTopColor: colors.line},
  });

export default Rows;
