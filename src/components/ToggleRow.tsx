import {StyleSheet, View} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

const INDICATOR_ICONS = {
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
} satisfies Record<string, {on: IconName; off: IconName}>;

interface Props {
  role: 'checkbox' | 'radio' | 'switch';
  label: string;
  caption?: string;
  /** Aligns a switch with the `Row`s in the same card. */
  icon?: IconName;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** A checkbox, radio button or switch whose touch target is the whole row. */
const ToggleRow = ({role, label, caption, icon, checked, onChange}: Props) => {
  const styles = useStyles(createStyles);
  const {isCompact} = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, role === 'switch' && styles.switchRow]}>
      {role !== 'switch' && (
        <Icon
          name={INDICATOR_ICONS[role][checked ? 'on' : 'off']}
          color={checked ? 'action' : 'secondary'}
          scale={1.1}
        />
      )}
      {icon && !isCompact && <IconBadge icon={icon} />}
      <View style={styles.text}>
        <AppText kind={caption ? 'strong' : 'body'}>{label}</AppText>
        {caption ? <AppText kind="caption">{caption}</AppText> : null}
      </View>
      {role === 'switch' && (
        <View style={[styles.track, checked && styles.checkedTrack]}>
          <View style={styles.thumb}>
            {checked && <Icon name="check" color="action" scale={0.65} />}
          </View>
        </View>
      )}
    </Touchable>
  );
};

const createStyles = ({colors, icon, touch, gap}: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: touch,
      flexDirection: 'row',
      alignItems: 'center',
      gap,
      paddingVertical: 8,
    },
    switchRow: {paddingVertical: gap},
    text: {flex: 1},
    // The platform's `Switch` has a fixed size, which is too small for elder mode.
    track: {
      width: icon * 2 + 2,
      padding: 3,
      borderRadius: icon,
      backgroundColor: colors.outline,
    },
    checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.action},
    thumb: {
      width: icon,
      height: icon,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: icon / 2,
      backgroundColor: colors.card,
    },
  });

export default ToggleRow;
