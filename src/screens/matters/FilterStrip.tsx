import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';

/** Lays a `Choices` out in one row that scrolls to the screen's edges. */
const FilterStrip = ({children}: PropsWithChildren) => {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
};

const createStyles = ({gutter}: Theme) =>
  StyleSheet.create({
    strip: {marginHorizontal: -gutter},
    content: {paddingHorizontal: gutter},
  });

export default FilterStrip;
