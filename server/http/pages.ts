import {hash} from 'node:crypto';
import helmet from 'helmet';
import Mustache from 'mustache';
import {z} from 'zod';
import type {Endpoint} from '../../domain/endpoint';
import {LANGUAGES, type Language} from '../../domain/language';
import type {Services} from '../services';
import type {Settings} from '../settings/server';

const TELL_THE_APP =
  "window.ReactNativeWebView ? ReactNativeWebView.postMessage('finished') : parent.postMessage('finished', '*')";

const LAYOUT = `<!doctype html>
<html lang="{{language}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{heading}}</title>
<style>
  :root { color-scheme: light dark; --page: #e9f0f4; --card: #fff; --inset: #e9f5f7; --text: #2b2b2b;
    --secondary: #5f5f5f; --action: #07726f; --on-action: #fff }
  @media (prefers-color-scheme: dark) {
    :root { --page: #10171b; --card: #1c262c; --inset: #1e3539; --text: #edf2f4;
      --secondary: #aab6bd; --action: #5bd3cf; --on-action: #062423 }
  }
  body { margin: 0; padding: 16px; background: var(--page); color: var(--text); font: 18px/1.4 -apple-system, Roboto, sans-serif }
  main { max-width: 420px; margin: auto; padding: 24px 16px; border-radius: 10px; background: var(--card);
    text-align: center; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 20px }
  p { margin: 8px 0 0; color: var(--secondary) }
  strong { display: block; margin: 16px 0; padding: 16px; border-radius: 8px; background: var(--inset); font-size: 32px }
  a { position: sticky; bottom: 8px; display: block; margin-top: 24px; padding: 18px; border-radius: 8px;
    background: var(--action); color: var(--on-action); font-weight: 600; text-decoration: none }
  /* Large text in the app leaves a short web view, so the amount and the button come first. */
  @media (max-height: 380px) {
    body { padding: 8px }
    main { display: flex; flex-direction: column; padding: 8px }
    strong { order: -2; margin: 0; padding: 4px }
    a { order: -1; margin: 8px 0; padding: 14px 8px; font-size: 24px }
  }
</style>
<main><h1>{{heading}}</h1>{{> body}}</main>
</html>`;

/** A page for the app's web view. Mustache escapes every value. */
export const renderPage = (
  body: string,
  view: {language: Language; heading: string} & Record<string, string>,
): string => Mustache.render(LAYOUT, view, {body});

export const createSecurityHeaders = ({frameAncestors}: Settings) =>
  helmet({
    xFrameOptions: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: "'none'",
        styleSrc: "'unsafe-inline'",
        scriptSrc: `'sha256-${hash('sha256', TELL_THE_APP, 'base64')}'`,
        frameAncestors,
      },
    },
  });

/** A web view sends the phone's language, not the app's, so a page's address names it. */
export const pageLanguage = z.object({lang: z.enum(LANGUAGES).catch('zh')});

const returnPageEndpoint = {
  summary: 'Where a partner’s page returns. It only tells the app to ask again',
  method: 'get',
  path: '/finished',
  access: 'guest',
  input: pageLanguage,
  output: z.string(),
  produces: 'text/html',
} as const satisfies Endpoint;

export const buildReturnUrl = ({publicUrl}: Settings, language: Language) =>
  `${publicUrl}${returnPageEndpoint.path}?lang=${language}`;

export const renderReturnPage = (language: Language): string =>
  renderPage(`<script>${TELL_THE_APP}</script>`, {
    language,
    heading: {
      en: 'Return to Linban to see the result',
      zh: '请返回邻办查看结果',
    }[language],
  });

export const mountReturnPage = ({api}: Services) =>
  api.addRoute(returnPageEndpoint, async ({lang}) => renderReturnPage(lang));
