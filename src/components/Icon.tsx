import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ColorName} from '../styles/theme';
import {useTheme} from '../styles/ThemeProvider';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: ColorName;
  /** Relative to the theme's icon size. */
  scale?: number;
}

/** Decoration only: whatever it means is also said in words. */
const Icon = ({name, color = 'secondary', scale = 1}: Props) => {
  const {colors, icon} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={icon * scale}
    />
  );
};

export default Icon;
