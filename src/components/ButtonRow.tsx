import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';

/** Buttons side by side, which stack when the text is too large for that. */
const ButtonRow = ({children}: PropsWithChildren) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
};

const createStyles = ({gap, type}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: gap, rowGap: 8},
    cell: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: type.strong.fontSize * 7.5,
      justifyContent: 'center',
    },
  });

export default ButtonRow;
