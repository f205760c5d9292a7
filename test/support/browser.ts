import {test as base, expect, type Page} from '@playwright/test';
import {previewConfig} from '../../dev/preview/server';
import {createI18n} from '../../src/language/i18n';
import {
  INITIAL_PERSISTED_STATE,
  serializePersistedState,
} from './persistedState';
import {startTestStack, type TestStack} from './testStack';

type BrowserStack = TestStack & {previewUrl: string};

const IGNORED_CONSOLE_ERRORS = [
  // Chromium logs every 4xx and 5xx response, and the journeys provoke those on purpose.
  'Failed to load resource',
  // react-native-modal subscribes to Android's back button, which react-native-web lacks.
  'BackHandler is not supported on web',
];

/** Drives the app through visible text and accessibility roles. */
export const createAppDriver = (
  page: Page,
  stack: BrowserStack,
  language = 'en',
) => {
  const {t} = createI18n(language);
  const getControl = (name, role = 'button') =>
    page.getByRole(role, {name, exact: typeof name === 'string'}).last();
  const getText = text => page.getByText(text).filter({visible: true}).first();
  const getField = label =>
    page.getByLabel(label, {exact: true}).filter({visible: true});
  const tapControl = (name, role?) => getControl(name, role).click();
  const expectText = text => expect(getText(text)).toBeVisible();
  const openApp = () => page.goto(stack.previewUrl);
  const webView = page.frameLocator('iframe');

  const signIn = async phone => {
    await getField(t('account.signIn.phone')).fill(phone);
    await tapControl(t('common.sendCode'));
    await expectText(`****${phone.slice(-4)}`);
    await getField(t('account.signIn.code')).fill(
      await stack.getLatestCode(phone),
    );
    await tapControl(t('account.signIn.title'));
    await expect(getField(t('account.signIn.code'))).toBeHidden();
  };

  return {
    t,
    language,
    webView,
    getControl,
    getText,
    getField,
    tapControl,
    expectText,
    openApp,
    signIn,

    /** Taps the first row or tile that contains `text`. */
    tapRow: text =>
      page.getByRole('button').filter({hasText: text}).first().click(),

    async openSignedIn({phone}) {
      await openApp();
      await getText(t('account.nextStep.guest')).click();
      await signIn(phone);
    },

    async payAtBank() {
      await webView.getByRole('link').click();
      await webView.getByRole('button', {name: /¥/}).click();
    },
  };
};

export const test = base.extend<
  {app: ReturnType<typeof createAppDriver>; persistedState: object},
  {stack: BrowserStack}
>({
  /** Redux slices that are in storage before the app first starts. */
  persistedState: [{}, {option: true}],

  stack: [
    async ({}, provide) => {
      const {preview} = await import('vite');
      const stack = await startTestStack();
      const server = await preview({
        ...previewConfig('online', stack),
        preview: {port: 0},
      });
      await provide({...stack, previewUrl: server.resolvedUrls.local[0]});
      await server.close();
      await stack.stop();
    },
    {scope: 'worker'},
  ],

  app: async ({page, stack, locale, persistedState}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      const isIgnored = IGNORED_CONSOLE_ERRORS.some(prefix =>
        message.text().startsWith(prefix),
      );
      if (message.type() === 'error' && !isIgnored) {
        errors.push(message.text());
      }
    });
    await page.addInitScript(
      serializedState => {
        localStorage['persist:linban'] ??= serializedState;
      },
      serializePersistedState({...INITIAL_PERSISTED_STATE, ...persistedState}),
    );
    await stack.resetToNextMorning();
    await provide(createAppDriver(page, stack, locale.slice(0, 2)));
    expect(errors).toEqual([]);
  },
});

export {expect};
