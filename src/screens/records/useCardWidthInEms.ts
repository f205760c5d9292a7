import {useWindowDimensions} from 'react-native';
import type {Theme} from '../../styles/theme';
import {useTheme} from '../../styles/ThemeProvider';

/** The content width of a full-width card, in multiples of a text kind's font size. */
export const useCardWidthInEms = () => {
  const {width} = useWindowDimensions();
  const {gutter, type} = useTheme();
  return (kind: keyof Theme['type']) =>
    (width - 4 * gutter) / type[kind].fontSize;
};
