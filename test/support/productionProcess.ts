import {execFile, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {accountBackOffice} from '../../dev/account/backOffice';
import {createBackOfficeClient} from '../../dev/backOffice/endpoint';
import {startFakePartners} from '../../dev/fakePartners';
import {createHttpApi} from '../../src/network/httpApi';
import {createApiDriver} from './apiDriver';
import {createTemporaryDatabase} from './temporaryDatabase';
import {waitUntil} from './waitUntil';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const runFile = promisify(execFile);

export const findFreePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
};

/** Runs the production build into a new directory under server/, where its dependencies resolve. */
export const buildServer = async () => {
  const outputDirectory = path.join(SERVER_DIRECTORY, 'dist', randomUUID());
  await runFile('npm', ['run', 'build', '--', `--outdir=${outputDirectory}`], {
    cwd: SERVER_DIRECTORY,
  });
  return outputDirectory;
};

/** Spawns the built entry. `environment` is its whole environment and must include PORT. */
export const spawnServer = (buildDirectory, environment) => {
  const child = spawn(
    process.execPath,
    [path.join(buildDirectory, 'main.js')],
    {env: environment},
  );
  const url = `http://127.0.0.1:${environment.PORT}`;
  const logLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({input}).on('line', line => logLines.push(line));
  }
  let hasExited = false;
  const exited = once(child, 'close').then(([exitCode]) => {
    hasExited = true;
    return exitCode;
  });

  return {
    url,
    pid: child.pid,
    logLines,
    /** Resolves to the exit code, or null if a signal ended the process. */
    exited,

    async waitUntilReady() {
      await waitUntil(async () => {
        if (!hasExited && !(await fetch(`${url}/health`)).ok) {
          throw new Error(`${url} is not ready`);
        }
      }, 50_000);
      if (hasExited) {
        throw new Error(`The server exited:\n${logLines.join('\n')}`);
      }
    },

    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
};

export type ServerProcess = ReturnType<typeof spawnServer>;

/** Serves Kannel's `sendsms` into the back office's inbox and returns the settings that select it. */
const mountFakeKannel = fakePartners => {
  fakePartners.app.get('/cgi-bin/sendsms', async ({query}, res) => {
    await fakePartners.deliver(query.to.replace(/^\+86/, ''), query.text);
    res.status(202).send('0: Accepted for delivery');
  });
  return {
    SMS_PROVIDER: 'kannel',
    SMS_URL: `${fakePartners.url}/cgi-bin/sendsms`,
    SMS_USER: 'linban',
    SMS_PASSWORD: 'test',
    SMS_SENDER: '10690000',
  };
};

/** The production entry has no test logins, so these residents sign in by SMS code. */
const mountResidentFactory = (fakePartners, driver) =>
  fakePartners.addRoute(
    accountBackOffice.createResident,
    async ({phone, fullName, idNumber}) => {
      const {api, token, user} = await driver.createVisitor(phone);
      await api.account.openCheck({fullName, idNumber});
      await driver.callBackOffice(accountBackOffice.finishFaceCheck, {
        idNumber,
        passed: true,
      });
      return {token, phone, idNumber, patientId: user.id};
    },
  );

/**
 * Builds the server and starts the fake partners and a temporary database, but no server process.
 * The fakes and the driver call `apiUrl`: start a process there, or a proxy in front of several,
 * then call `fakePartners.publish()`. The processes use system time, so do not set the fakes' clock.
 */
export const prepareProductionStack = async (baseOverrides = {}) => {
  const [buildDirectory, database] = await Promise.all([
    buildServer(),
    createTemporaryDatabase(),
  ]);
  const apiPort = await findFreePort();
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const fakePartners = await startFakePartners({
    databaseUrl: database.url,
    apiUrl,
    port: 0,
  });
  const createDriver = url =>
    createApiDriver(
      createHttpApi(url),
      createBackOfficeClient(fakePartners.url),
    );
  const driver = createDriver(apiUrl);
  mountResidentFactory(fakePartners, driver);
  const environment: Record<string, string> = {
    ...fakePartners.environment,
    ...mountFakeKannel(fakePartners),
    NODE_ENV: 'production',
    PORT: String(apiPort),
    ...baseOverrides,
  };
  const processes: ServerProcess[] = [];
  let isStopped = false;

  const spawnProcess = (overrides = {}) => {
    if (isStopped) {
      throw new Error('A process spawned after stop() would never be killed');
    }
    const server = spawnServer(buildDirectory, {...environment, ...overrides});
    processes.push(server);
    return server;
  };

  return {
    ...driver,
    apiPort,
    apiUrl,
    buildDirectory,
    databaseUrl: database.url,
    environment,
    fakePartners,
    createDriver,
    spawnProcess,

    /** Listens at `apiUrl` unless `overrides` has a PORT. NODE_OPTIONS can cap the heap. */
    async startProcess(overrides = {}) {
      const server = spawnProcess(overrides);
      await server.waitUntilReady();
      return server;
    },

    /** Resolves to the CLI's stdout. A non-zero exit code rejects with `code` and `stderr`. */
    async runCli(args, overrides = {}) {
      const {stdout} = await runFile(
        process.execPath,
        [path.join(buildDirectory, 'cli.js'), ...args],
        {env: {...environment, ...overrides}},
      );
      return stdout;
    },

    async stop() {
      isStopped = true;
      await Promise.all(processes.map(server => server.stop('SIGKILL')));
      await fakePartners.close();
      await database.drop();
      await rm(buildDirectory, {recursive: true});
    },
  };
};

export type ProductionStack = Awaited<
  ReturnType<typeof prepareProductionStack>
>;
