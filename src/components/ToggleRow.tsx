import {StyleSheet, View} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

const MARKS = {
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline', scale: 1.1},
  radio: {on: 'radiobox-marked', off: 'radiobox-blank', scale: 1.1},
  switch: {on: 'toggle-switch', off: 'toggle-switch-off-outline', scale: 2},
} satisfies Record<string, {on: IconName; off: IconName; scale: number}>;

interface Props {
  role: keyof typeof MARKS;
  label: string;
  caption?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** A checkbox, radio button or switch whose whole row can be tapped. */
const ToggleRow = ({role, label, caption, checked, onChange}: Props) => {
  const styles = useStyles(createStyles);
  const {on, off, scale} = MARKS[role];
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, role === 'switch' && styles.markLast]}>
      <Icon
        name={checked ? on : off}
        color={checked ? 'action' : 'secondary'}
        scale={scale}
      />
      <View style={styles.words}>
        <AppText kind={caption ? 'strong' : 'body'}>{label}</AppText>
        {caption ? <AppText kind="caption">{caption}</AppText> : null}
      </View>
    </Touchable>
  );
};

const createStyles = ({touch, gap}: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: touch,
      flexDirection: 'row',
      alignItems: 'center',
      gap,
      paddingVertical: 8,
    },
    markLast: {flexDirection: 'row-reverse'},
    words: {flex: 1},
  });

export default ToggleRow;
