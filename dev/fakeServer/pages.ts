import express, {type Express} from 'express';
import Mustache from 'mustache';
import {requireFound} from '../../domain/errors';
import {pageLanguage} from '../../server/http/pages';
import type {FakePartnerPage} from '../backOffice/partnerPage';

const PAGE = `<!doctype html>
<html lang="{{lang}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{heading}}</title>
<style>
  body { margin: 0; padding: 24px 16px; background: #fff; color: #222; font: 17px/1.4 system-ui, sans-serif; text-align: center }
  h1 { font-size: 21px }
  button { width: 100%; margin-top: 12px; padding: 16px; border: 1px solid #1d5fa8; border-radius: 8px;
    background: #fff; color: #1d5fa8; font: inherit; font-weight: 600 }
  button:first-child { background: #1d5fa8; color: #fff }
</style>
<main>
  <h1>{{heading}}</h1>
  {{#lines}}<p>{{.}}</p>{{/lines}}
  <form method="post">{{#choices}}<button name="choice" value="{{index}}">{{label}}</button>{{/choices}}</form>
</main>
</html>`;

type Describe = (
  id: string,
) => (FakePartnerPage & {returnUrl: string}) | undefined;

/** Serves an outside system's page at `<path>/:id?lang=`. */
export const servePage = (app: Express, path: string, describe: Describe) => {
  app.get<{id: string}>(`${path}/:id`, (req, res) => {
    const {lang} = pageLanguage.parse(req.query);
    const {heading, lines, choices} = requireFound(describe(req.params.id));
    res.send(
      Mustache.render(PAGE, {
        lang,
        heading: heading[lang],
        lines: lines.map(line => line[lang]),
        choices: choices.map(({label}, index) => ({index, label: label[lang]})),
      }),
    );
  });

  app.post<{id: string}>(
    `${path}/:id`,
    express.urlencoded(),
    async (req, res) => {
      const {choices, returnUrl} = requireFound(describe(req.params.id));
      await choices[Number(req.body.choice)]?.choose();
      res.redirect(303, returnUrl);
    },
  );
};
