import {defineConfig} from '@playwright/test';
import journeys from '../../playwright.config';

const LOOKS = {
  light: {},
  dark: {colorScheme: 'dark'},
  elder: {preferences: {elder: true}},
  large: {preferences: {textScale: 2}, viewport: {width: 320, height: 568}},
};

export default defineConfig({
  ...journeys,
  testDir: '.',
  testMatch: '*.tour.ts',
  timeout: 300_000,
  projects: Object.entries(LOOKS).flatMap(([look, use]) =>
    ['en-GB', 'zh-CN'].map(locale => ({
      name: `${locale.slice(0, 2)}-${look}`,
      use: {...use, locale},
    })),
  ),
});
