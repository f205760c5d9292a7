import {startPreview} from './preview/server';

void startPreview().then(({url}) =>
  console.log(`Linban is running on its in-memory Api.\n\n  Open  ${url}\n`),
);
