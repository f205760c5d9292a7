import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

const THEME_OPTIONS = {
  light: {},
  dark: {colorScheme: 'dark'},
  elder: {persistedState: {preferences: {elder: true}}},
  large: {
    persistedState: {preferences: {textScale: 2}},
    viewport: {width: 320, height: 568},
  },
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  timeout: 300_000,
  projects: Object.entries(THEME_OPTIONS).flatMap(([theme, options]) =>
    ['en-GB', 'zh-CN'].map(locale => ({
      name: `${locale.slice(0, 2)}-${theme}`,
      use: {...options, locale},
    })),
  ),
});
