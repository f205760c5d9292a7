import {createContext, useContext, useMemo, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {useStoreValue} from '../shared/redux/hooks';
import {makeTheme, type Theme} from './theme';

const ThemeContext = createContext(makeTheme({dark: false, elder: false, textScale: 1}));

export const ThemeProvider = ({children}: PropsWithChildren) => {
  const dark = useColorScheme() === 'dark';
  const {elder, textScale} = useStoreValue(state => state.preferences);
  const theme = useMemo(() => makeTheme({dark, elder, textScale}), [dark, elder, textScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = (): Theme => useContext(ThemeContext);

const built = new WeakMap<object, {theme: Theme; styles: unknown}>();

/** Builds a file's sheet once for the current theme, however many rows use it. */
export const useStyles = <Styles,>(sheet: (theme: Theme) => Styles): Styles => {
  const theme = useTheme();
  let entry = built.get(sheet);
  if (entry?.theme !== theme) {
    entry = {theme, styles: sheet(theme)};
    built.set(sheet, entry);
  }
  return entry.styles as Styles;
};
