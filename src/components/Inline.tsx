import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

/** Chips and short texts on one line, which wraps with large text. */
const Inline = ({children}: PropsWithChildren) => (
  <View style={styles.line}>{children}</View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
    marginTop: 2,
  },
});

export default Inline;
