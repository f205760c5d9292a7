import {StyleSheet} from 'react-native';
import {useDevices} from '../shared/services/devices';
import type {ColorName, Theme} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onAction',
  secondary: 'action',
  danger: 'bad',
  plain: 'action',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  /** What a screen reader says, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress(): void;
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

const Button = ({
  label,
  accessibilityLabel,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
}: ButtonProps) => {
  const styles = useStyles(createStyles);
  const {colors} = useTheme();
  const {Spinner} = useDevices();
  const color = disabled ? 'secondary' : LABEL_COLORS[kind];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        styles[kind],
        disabled && kind !== 'plain' && styles.disabled,
      ]}>
      {busy ? (
        <Spinner color={colors[color]} size={20} />
      ) : (
        icon && <Icon name={icon} color={color} scale={0.85} />
      )}
      <AppText kind="strong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({colors, touch, radius}: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: touch,
      minWidth: touch,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: 14,
      paddingVertical: 6,
      borderRadius: radius.control,
      borderWidth: 1,
    },
    primary: {backgroundColor: colors.action, borderColor: colors.action},
    secondary: {backgroundColor: colors.card, borderColor: colors.action},
    danger: {backgroundColor: colors.card, borderColor: colors.bad},
    plain: {borderWidth: 0},
    disabled: {backgroundColor: colors.disabled, borderColor: colors.disabled},
    label: {flexShrink: 1},
  });

export default Button;
