import {Text, type TextProps} from 'react-native';
import type {ColorName, Theme} from '../styles/theme';
import {useTheme} from '../styles/ThemeProvider';

interface Props extends TextProps {
  kind?: keyof Theme['type'];
  color?: ColorName;
  align?: 'center' | 'right';
}

const AppText = ({
  kind = 'body',
  color = kind === 'caption' ? 'secondary' : 'text',
  align,
  style,
  ...textProps
}: Props) => {
  const {type, colors} = useTheme();
  return (
    <Text
      // The theme's font sizes already include the system font scale.
      allowFontScaling={false}
      {...textProps}
      style={[type[kind], {color: colors[color], textAlign: align}, style]}
    />
  );
};

export default AppText;
