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
  ...text
}: Props) => {
  const {type, colors} = useTheme();
  return (
    <Text
      {...text}
      style={[type[kind], {color: colors[color], textAlign: align}, style]}
    />
  );
};

export default AppText;
