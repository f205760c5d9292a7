import {buildDevEnvironment} from '../../../dev/fakeServer/environment';
import {PARTNER_IDS, partnerSettings} from '../../../server/settings/partners';
import {readSettings} from '../../../server/settings/read';
import {serverSettings} from '../../../server/settings/server';

const GROUPS = {settings: serverSettings, partners: partnerSettings};
const VALID_ENVIRONMENT = buildDevEnvironment({
  databaseUrl: 'postgres://linban@db.example/linban',
  apiUrl: 'https://api.example',
  fakeServerUrl: 'https://partners.example',
});
const [hospital, otherHospital] = JSON.parse(VALID_ENVIRONMENT.HOSPITALS);

const readWithOverrides = overrides =>
  readSettings(GROUPS, {...VALID_ENVIRONMENT, ...overrides});

test.each([
  'DATABASE_URL',
  'ENCRYPTION_KEYS',
  'HASH_KEY',
  'HOSPITALS',
  ...PARTNER_IDS.map(id => `${id.toUpperCase()}_KEYS`),
])('the error for an empty environment names %s', name => {
  expect(() => readSettings(GROUPS, {})).toThrow(`${name}: is not set`);
});

test('an empty value counts as not set', () => {
  expect(() => readWithOverrides({HASH_KEY: ''})).toThrow(
    'HASH_KEY: is not set',
  );
});

test('by default the server listens on loopback, trusts no proxy and serves no metrics', () => {
  expect(readWithOverrides({}).settings).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: [],
    metrics: undefined,
  });
});

test('metrics stay on loopback when the API listens on every interface', () => {
  const {settings} = readWithOverrides({HOST: '0.0.0.0', METRICS_PORT: '9464'});

  expect(settings.metrics).toEqual({host: '127.0.0.1', port: 9464});
});

test.each([
  'https://bank.example',
  'http://127.0.0.1:8080',
  'http://[::1]/bank',
])('accepts the partner URL %s', url => {
  expect(readWithOverrides({BANK_URL: url}).partners.bank.url).toBe(url);
});

test.each([
  ['BANK_URL', 'http://bank.example'],
  ['BANK_URL', 'http://127.0.0.1.bank.example'],
  ['BANK_URL', 'http://localhost@bank.example'],
  ['BANK_KEYS', 'whsec_short'],
  ['PUBLIC_URL', 'http://api.example'],
  ['HASH_KEY', 'c2hvcnQ='],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
])('rejects %s=%s', (name, value) => {
  expect(() => readWithOverrides({[name]: value})).toThrow(name);
});

test('the error does not contain a rejected secret', () => {
  expect(() => readWithOverrides({BANK_KEYS: 'mistyped-secret'})).toThrow(
    expect.objectContaining({
      message: expect.not.stringContaining('mistyped-secret'),
    }),
  );
});

test('rejects two partners with the same key', () => {
  expect(() =>
    readWithOverrides({WATER_KEYS: VALID_ENVIRONMENT.BANK_KEYS}),
  ).toThrow('WATER_KEYS: water must not share a key with bank');
});

test.each([
  ['a plain HTTP URL', {url: 'http://hospital.example'}],
  ['the key of another hospital', {keys: hospital.keys}],
  ['the id of another partner', {id: 'bank'}],
])('rejects a hospital with %s', (_, overrides) => {
  const HOSPITALS = JSON.stringify([
    hospital,
    {...otherHospital, ...overrides},
  ]);

  expect(() => readWithOverrides({HOSPITALS})).toThrow('HOSPITALS');
});
