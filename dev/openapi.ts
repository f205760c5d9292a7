import {randomUUID} from 'node:crypto';
import {mkdir, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {parseArgs} from 'node:util';
import {format, resolveConfig} from 'prettier';
import {createAppDocument} from '../server/openapi/appDocument';
import {
  createPartnerDocument,
  findPartnerContracts,
} from '../server/openapi/partnerDocument';
import {
  dropDatabase,
  ensureDatabase,
  givenDatabaseUrl,
  withDatabaseName,
} from './database';
import {startStack} from './stack';

const ADAPTER_DIRECTORY = path.join(__dirname, '../server/upstream');
const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/openapi');

/** Areas add their routes at startup, so the table is read from a server on a temporary database. */
const loadRouteTable = async () => {
  const databaseUrl = withDatabaseName(
    givenDatabaseUrl(),
    `linban_openapi_${randomUUID().slice(0, 8)}`,
  );
  await ensureDatabase(databaseUrl);
  try {
    const stack = await startStack({databaseUrl});
    await stack.stop();
    return stack.server.endpoints;
  } finally {
    await dropDatabase(databaseUrl);
  }
};

const loadAdapters = async (): Promise<object[]> => {
  const fileNames = await readdir(ADAPTER_DIRECTORY, {recursive: true});
  return Promise.all(
    fileNames
      .filter(name => name.endsWith('.ts') && !name.endsWith('.d.ts'))
      .map(name => pathToFileURL(path.join(ADAPTER_DIRECTORY, name)))
      .map(url => import(url.href)),
  );
};

const toFileName = (partnerName: string) =>
  `partner${partnerName.replace(/[A-Z]/g, '-$&').toLowerCase()}.json`;

/** The expected text of each file in the output directory, by file name. */
const generateFiles = async () => {
  const documents = new Map<string, object>();
  documents.set('app.json', createAppDocument(await loadRouteTable()));
  for (const contract of findPartnerContracts(await loadAdapters())) {
    documents.set(toFileName(contract.name), createPartnerDocument(contract));
  }

  const options = {...(await resolveConfig(OUTPUT_DIRECTORY)), parser: 'json'};
  const files = new Map<string, string>();
  for (const [name, document] of documents) {
    files.set(name, await format(JSON.stringify(document), options));
  }
  return files;
};

const readOutputFiles = async () => {
  const fileNames = await readdir(OUTPUT_DIRECTORY);
  const files = new Map<string, string>();
  for (const name of fileNames.filter(each => each.endsWith('.json'))) {
    files.set(name, await readFile(path.join(OUTPUT_DIRECTORY, name), 'utf8'));
  }
  return files;
};

const main = async () => {
  const {values} = parseArgs({options: {check: {type: 'boolean'}}});
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  const expectedFiles = await generateFiles();
  const actualFiles = await readOutputFiles();
  const staleNames = [
    ...new Set([...expectedFiles.keys(), ...actualFiles.keys()]),
  ].filter(name => expectedFiles.get(name) !== actualFiles.get(name));

  if (values.check && staleNames.length > 0) {
    throw new Error(
      `Stale in docs/openapi: ${staleNames.join(', ')}. Run \`npm run openapi\`.`,
    );
  }
  for (const name of staleNames) {
    const filePath = path.join(OUTPUT_DIRECTORY, name);
    const text = expectedFiles.get(name);
    await (text ? writeFile(filePath, text) : rm(filePath));
  }
  console.log(`docs/openapi is up to date (${expectedFiles.size} documents).`);
};

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
