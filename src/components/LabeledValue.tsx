import {StyleSheet, View} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';
import AppText from './AppText';

interface Props {
  label: string;
  value: string | undefined;
}

/** Renders nothing without a `value`. In the compact layout the value goes below its label. */
const LabeledValue = ({label, value}: Props) => {
  const styles = useStyles(createStyles);
  return value ? (
    <View accessible style={styles.container}>
      <AppText kind="caption">{label}</AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  ) : null;
};

const createStyles = ({isCompact}: Theme) =>
  StyleSheet.create({
    container: isCompact
      ? {}
      : {
          flexDirection: 'row',
          flexWrap: 'wrap',
          alignItems: 'baseline',
          columnGap: 16,
        },
    value: isCompact ? {} : {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
  });

export default LabeledValue;
