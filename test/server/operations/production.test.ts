import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {request} from 'node:http';
import path from 'node:path';
import {generatePhone} from '../../../dev/samples/people';
import {connectDatabase} from '../../../server/db/connect';
import {dependencies} from '../../../server/package.json';
import {matchApiError} from '../../support/apiDriver';
import {startDatabaseProxy} from '../../support/databaseProxy';
import {
  findFreePort,
  prepareProductionStack,
  type ProductionStack,
  type ServerProcess,
} from '../../support/productionProcess';
import {waitUntil} from '../../support/waitUntil';

let stack: ProductionStack;
/** Reaches PostgreSQL through `databaseProxy` and serves metrics. */
let mainServer: ServerProcess;
/** Trusts a reverse proxy on loopback. */
let proxiedServer: ServerProcess;
let databaseProxy;
let metricsUrl;
let db;

beforeAll(async () => {
  stack = await prepareProductionStack();
  db = connectDatabase(stack.databaseUrl, 1);
  databaseProxy = await startDatabaseProxy(stack.databaseUrl);
  const metricsPort = await findFreePort();
  metricsUrl = `http://127.0.0.1:${metricsPort}/metrics`;
  [mainServer, proxiedServer] = await Promise.all([
    stack.startProcess({
      DATABASE_URL: databaseProxy.url,
      METRICS_PORT: metricsPort,
    }),
    stack.startProcess({
      PORT: await findFreePort(),
      TRUSTED_PROXIES: 'loopback',
    }),
  ]);
  await stack.fakePartners.publish();
});

afterAll(async () => {
  await db.destroy();
  await stack.stop();
  databaseProxy.close();
});

const getStatus = async route => (await fetch(stack.apiUrl + route)).status;
const getMetrics = async () => (await fetch(metricsUrl)).text();

const createBooking = async () => {
  const resident = await stack.createResident();
  const booking = await stack.createPaidBooking(
    resident,
    await stack.createSlot(),
  );
  return {
    ...booking,
    cancel: () => resident.api.hospitals.cancelAppointment({id: booking.id}),
    expectRefund: () =>
      waitUntil(async () =>
        expect(
          await resident.api.payments.getPayment({id: booking.paymentId}),
        ).toMatchObject({status: 'refunded'}),
      ),
  };
};

describe.each(['main.js', 'cli.js'])('the bundle %s', fileName => {
  const findMatches = async pattern => {
    const source = await readFile(
      path.join(stack.buildDirectory, fileName),
      'utf8',
    );
    return [...source.matchAll(pattern)].map(([, match]) => match);
  };

  test('contains only domain/ from outside server/', async () => {
    const directories = await findMatches(/^\/\/ \.\.\/([\w-]+)\//gm);

    expect(new Set(directories)).toEqual(new Set(['domain']));
  });

  test('requires only the server’s production dependencies', async () => {
    const packages = await findMatches(/require\("(?!node:)([^"/]+)/g);

    expect(packages).toContain('knex');
    expect(packages.filter(name => !dependencies[name])).toEqual([]);
  });
});

test('without its secrets the server exits and names each one', async () => {
  const names = ['ENCRYPTION_KEYS', 'HASH_KEY', 'BANK_KEYS', 'SMS_PASSWORD'];

  const server = stack.spawnProcess(
    Object.fromEntries(names.map(name => [name, undefined])),
  );

  expect(await server.exited).toBe(1);
  expect(server.logLines.slice(1)).toEqual(
    names.map(name => `  ${name}: is not set`),
  );
});

describe('client addresses', () => {
  /** Requests a code for each X-Forwarded-For value and counts the distinct requesters recorded. */
  const countRequesters = async (server, forwardedValues) => {
    await db('one_time_codes').delete();
    for (const value of forwardedValues) {
      await fetch(`${server.url}/auth/code`, {
        method: 'POST',
        headers: {'Content-Type': 'application/json', 'X-Forwarded-For': value},
        body: JSON.stringify({phone: generatePhone()}),
      });
    }
    return (await db('one_time_codes').distinct('requester')).length;
  };

  test('X-Forwarded-For is ignored without a trusted proxy', async () => {
    expect(await countRequesters(mainServer, ['192.0.2.1', '192.0.2.2'])).toBe(
      1,
    );
  });

  test('clients behind a trusted proxy are distinguished', async () => {
    expect(
      await countRequesters(proxiedServer, ['192.0.2.1', '192.0.2.2']),
    ).toBe(2);
  });

  test('entries that a client sends through a trusted proxy are ignored', async () => {
    expect(
      await countRequesters(proxiedServer, [
        '192.0.2.8, 192.0.2.1',
        '192.0.2.9, 192.0.2.1',
      ]),
    ).toBe(1);
  });
});

describe('metrics', () => {
  test('are not served on the API port', async () => {
    expect(await getStatus('/metrics')).toBe(404);
  });

  test('cover requests by route pattern, partners and jobs', async () => {
    await createBooking();

    const metrics = await getMetrics();

    expect(metrics).toContain('route="/appointments/:id",status="200"');
    expect(metrics).toContain('partner="bank",outcome="ok"');
    expect(metrics).toContain(
      'linban_jobs_pending{kind="purge_rate_limits"} 1',
    );
  });
});

describe('while PostgreSQL is unreachable', () => {
  let booking;
  beforeEach(async () => {
    booking = await createBooking();
    databaseProxy.startOutage();
  });
  afterEach(async () => {
    databaseProxy.endOutage();
    await mainServer.waitUntilReady();
  });

  test('requests get 503', () =>
    expect(booking.cancel()).rejects.toMatchObject(
      matchApiError(503, 'unavailable'),
    ));

  test('the process is live but not ready', async () => {
    const routes = ['/health/live', '/health/ready', '/health'];

    expect(await Promise.all(routes.map(getStatus))).toEqual([200, 503, 503]);
  });

  test('metrics report the outage', async () => {
    expect(await getMetrics()).toContain('linban_database_up 0');
  });

  test('every log line is still JSON', async () => {
    await getStatus('/health');

    await waitUntil(() =>
      expect(mainServer.logLines.join()).toContain(
        '"route":"/health","status":503',
      ),
    );
    expect(mainServer.logLines.filter(line => !line.startsWith('{'))).toEqual(
      [],
    );
  });
});

test('SIGTERM lets a request in flight finish and then exits with code 0', async () => {
  const upload = request(`${proxiedServer.url}/auth/code`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(upload, 'continue');

  const exited = proxiedServer.stop('SIGTERM');
  await waitUntil(() =>
    expect(fetch(`${proxiedServer.url}/health`)).rejects.toThrow(),
  );
  upload.end(JSON.stringify({phone: generatePhone()}));
  const [response] = await once(upload, 'response');

  expect(response.statusCode).toBe(200);
  expect(await exited).toBe(0);
});

test('jobs run again after database connections were cut', async () => {
  const booking = await createBooking();

  databaseProxy.cutConnections();
  await waitUntil(booking.cancel);

  await booking.expectRefund();
});

test('the CLI lists a stuck refund and retries it', async () => {
  const booking = await createBooking();
  await stack.setFault('bank', 'down');
  await booking.cancel();
  // Postpones the automatic retry, so that only the command can cause the refund.
  await waitUntil(async () => {
    const rowCount = await db('pending_jobs')
      .where({kind: 'refund', leased_until: '-infinity'})
      .where('failures', '>', 0)
      .update({due_at: 'infinity'});
    expect(rowCount).toBe(1);
  });
  await stack.setFault('bank', 'ok');

  expect(await stack.runCli(['list-stuck-jobs'])).toMatch(
    new RegExp(`^refund\t${booking.paymentId}\t.*bank.*503$`, 'm'),
  );
  await stack.runCli(['retry-stuck-jobs', '--kind', 'refund']);

  await booking.expectRefund();
});

test('after `reencrypt` a server with only the new key reads existing data', async () => {
  const resident = await stack.createResident();
  const patients = await resident.api.patients.listPatients({});
  const newKey = randomBytes(32).toString('base64');

  await stack.runCli(['reencrypt'], {
    ENCRYPTION_KEYS: `${newKey} ${stack.environment.ENCRYPTION_KEYS}`,
  });
  const server = await stack.startProcess({
    ENCRYPTION_KEYS: newKey,
    PORT: await findFreePort(),
  });

  const api = stack.createDriver(server.url).createClient(resident.token);
  expect(await api.patients.listPatients({})).toEqual(patients);
});
