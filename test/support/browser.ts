import {test as base, expect, type Page} from '@playwright/test';
import {previewConfig} from '../../dev/preview/server';
import {createI18n} from '../../src/language/i18n';
import {startTestStack, type TestStack} from './testStack';

type BrowserStack = TestStack & {previewUrl: string};

/** Drives the app as a resident would: by the words and roles on the screen. */
export const appOn = (page: Page, stack: BrowserStack, language = 'en') => {
  const {t} = createI18n(language);
  const control = (name, role = 'button') =>
    page.getByRole(role, {name, exact: typeof name === 'string'}).last();
  const text = words => page.getByText(words).filter({visible: true}).first();
  const field = label =>
    page.getByLabel(label, {exact: true}).filter({visible: true});
  const tap = (name, role?) => control(name, role).click();
  const webView = page.frameLocator('iframe');

  const signIn = async phone => {
    await field(t('account.signIn.phone')).fill(phone);
    await tap(t('common.sendCode'));
    await expect(text(`****${phone.slice(-4)}`)).toBeVisible();
    await field(t('account.signIn.code')).fill(await stack.codeSentTo(phone));
    await tap(t('account.signIn.title'));
    await expect(field(t('account.signIn.code'))).toBeHidden();
  };

  const open = () => page.goto(stack.previewUrl);

  return {
    t,
    language,
    control,
    text,
    field,
    tap,
    webView,
    open,
    signIn,
    sees: words => expect(text(words)).toBeVisible(),

    /** Taps the row or tile that holds these words. */
    choose: words =>
      page.getByRole('button').filter({hasText: words}).first().click(),

    async openAs({phone}) {
      await open();
      await text(t('account.nextStep.guest')).click();
      await signIn(phone);
    },

    async payAtBank() {
      await webView.getByRole('link').click();
      await webView.getByRole('button', {name: /¥/}).click();
    },
  };
};

export const test = base.extend<
  {app: ReturnType<typeof appOn>},
  {stack: BrowserStack}
>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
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

  app: async ({page, stack, locale}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      // Chromium logs every refused request itself, and refusals are part of the journeys.
      if (
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource')
      ) {
        errors.push(message.text());
      }
    });
    await stack.nextMorning();
    await provide(appOn(page, stack, locale.slice(0, 2)));
    expect(errors).toEqual([]);
  },
});

export {expect};
