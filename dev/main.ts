import {
  DatabaseUnreachable,
  ensureDatabase,
  givenDatabaseUrl,
} from './database';
import {startPreview} from './preview/server';
import {startStack} from './stack';

const {PORT, BACK_OFFICE_PORT, LOG_LEVEL = 'warn'} = process.env;

const main = async () => {
  const databaseUrl = givenDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const apiPort = Number(PORT || 3000);
  const backOfficePort = Number(BACK_OFFICE_PORT || 3001);

  // The preview starts first, so that it is there by the time /health answers.
  const preview = await startPreview({
    apiUrl: `http://127.0.0.1:${apiPort}`,
    backOfficeUrl: `http://127.0.0.1:${backOfficePort}`,
  });
  const stack = await startStack({
    databaseUrl,
    apiPort,
    backOfficePort,
    environment: {LOG_LEVEL},
  });

  console.log(`Linban is running.

  Open         ${preview.url}
  API          ${stack.apiUrl}
  Back office  ${stack.backOfficeUrl}
`);

  process.once('SIGINT', () => stack.stop().then(() => process.exit()));
};

main().catch(error => {
  const isPlain =
    error instanceof DatabaseUnreachable || /in use/.test(error.message);
  console.error(isPlain ? error.message : error);
  process.exit(1);
});
