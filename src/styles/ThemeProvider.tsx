import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useAppSelector} from '../shared/redux/hooks';
import {createTheme, type Theme} from './theme';

const ThemeContext = createContext(createTheme({}));

export const ThemeProvider = ({children}: PropsWithChildren) => {
  const dark = useColorScheme() === 'dark';
  const systemFontScale = useWindowDimensions().fontScale;
  const screenWidth = useSafeAreaFrame().width;
  const {elder, textScale} = useAppSelector(state => state.preferences);
  const theme = useMemo(
    () => createTheme({dark, elder, textScale, systemFontScale, screenWidth}),
    [dark, elder, textScale, systemFontScale, screenWidth],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = (): Theme => useContext(ThemeContext);

const styleCache = new WeakMap<object, {theme: Theme; styles: unknown}>();

/** Calls `createStyles` once per theme and shares the result between component instances. */
export const useStyles = <Styles,>(
  createStyles: (theme: Theme) => Styles,
): Styles => {
  const theme = useTheme();
  let entry = styleCache.get(createStyles);
  if (entry?.theme !== theme) {
    entry = {theme, styles: createStyles(theme)};
    styleCache.set(createStyles, entry);
  }
  return entry.styles as Styles;
};
