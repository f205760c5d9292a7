import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

/** A label and its value. It shows nothing if there is no value. */
const LabeledValue = ({
  label,
  value,
}: {
  label: string;
  value: string | undefined;
}) =>
  value ? (
    <View accessible style={styles.fact}>
      <AppText kind="caption">{label}</AppText>
      <AppText align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  ) : null;

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 16,
  },
  value: {flexGrow: 1, flexShrink: 1},
});

export default LabeledValue;
