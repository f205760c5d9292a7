import {StyleSheet, View} from 'react-native';
import type {Tone} from '../styles/theme';
import {useTheme} from '../styles/ThemeProvider';
import AppText from './AppText';

interface Props {
  label: string;
  tone?: Tone;
  centered?: boolean;
}

const Chip = ({label, tone = 'action', centered}: Props) => (
  <View
    style={[
      styles.chip,
      centered && styles.centered,
      {backgroundColor: useTheme().tints[tone]},
    ]}>
    <AppText kind="label" color={tone}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: 14,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  centered: {alignSelf: 'center'},
});

export default Chip;
