import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {useColorScheme} from 'react-native';
import {useAppSelector} from '../shared/redux/hooks';
import {makeTheme, type Theme} from './theme';

const ThemeContext = createContext(
  makeTheme({dark: false, elder: false, textScale: 1}),
);

export const ThemeProvider = ({children}: PropsWithChildren) => {
  const dark = useColorScheme() === 'dark';
  const {elder, textScale} = useAppSelector(state => state.preferences);
  const theme = useMemo(
    () => makeTheme({dark, elder, textScale}),
    [dark, elder, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = (): Theme => useContext(ThemeContext);

const built = new WeakMap<object, {theme: Theme; styles: unknown}>();

/** Builds a file's sheet once for the current theme, however many rows use it. */
export const useStyles = <Styles,>(
  createStyles: (theme: Theme) => Styles,
): Styles => {
  const theme = useTheme();
  let entry = built.get(createStyles);
  if (entry?.theme !== theme) {
    entry = {theme, styles: createStyles(theme)};
    built.set(createStyles, entry);
  }
  return entry.styles as Styles;
};
