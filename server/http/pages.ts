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
  body { margin: 0; padding: 16px; background: #e9f0f4; color: #2b2b2b; font: 18px/1.4 system-ui, sans-serif }
  main { max-width: 420px; margin: auto; padding: 24px 16px; border-radius: 10px; background: #fff;
    text-align: center; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 20px }
  p { margin: 8px 0 0; color: #5f5f5f }
  strong { display: block; margin: 16px 0; padding: 16px; border-radius: 8px; background: #e9f5f7; font-size: 32px }
  a { display: block; margin-top: 24px; padding: 18px; border-radius: 8px; background: #07726f; color: #fff;
    font-weight: 600; text-decoration: none }
</style>
<main><h1>{{heading}}</h1>{{> body}}</main>
</html>`;

/** A page for the app's web view. Mustache escapes every value. */
export const renderPage = (
  body: string,
  view: {language: Language; heading: string} & Record<string, string>,
): string => Mustache.render(LAYOUT, view, {body});

export const securityHeaders = ({frameAncestors}: Settings) =>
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

const finishedEndpoint = {
  summary: 'Where a partner’s page returns. It only tells the app to ask again',
  method: 'get',
  path: '/finished',
  access: 'guest',
  input: pageLanguage,
  output: z.string(),
  produces: 'text/html',
} as const satisfies Endpoint;

export const finishedUrl = ({publicUrl}: Settings, language: Language) =>
  `${publicUrl}${finishedEndpoint.path}?lang=${language}`;

export const finishedPage = (language: Language): string =>
  renderPage(`<script>${TELL_THE_APP}</script>`, {
    language,
    heading: {
      en: 'Return to Linban to see the result',
      zh: '请返回邻办查看结果',
    }[language],
  });

export const serveFinishedPage = ({api}: Services) =>
  api.addRoute(finishedEndpoint, async ({lang}) => finishedPage(lang));
