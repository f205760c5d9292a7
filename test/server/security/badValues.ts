import {gzipSync} from 'node:zlib';
import fc from 'fast-check';

const SEED = 20270108;
const GENERATED_VALUE_COUNT = 6;
/** Values that a schema rejects all take the same code path, so only a sample of them is sent. */
const REJECTED_SAMPLE_SIZE = 3;
const NESTING_DEPTH = 20_000;

export const PLACEHOLDER = 'BAD_VALUE';

const BAD_TEXTS = [
  ...['', ' ', 'a\0b', '\ud800', 'a\udfff', '__proto__', 'constructor'],
  `' or 1=1 -- ? :id $1 {a,"b"} (.*[ ../.. \uffff\r\nBcc: %_\\`,
  '𠮷ﷺ'.repeat(25),
  'x'.repeat(4000),
  ...['9'.repeat(15), '9'.repeat(20)],
];

/** Extreme numbers, dates, times, amounts and ids. In a free-text field they are ordinary text. */
const BAD_FORMATTED_TEXTS = [
  ...['-1', '0', 'NaN', '1e999', '2147483648'],
  ...['0000-01-01', '1000-01-01', '9999-12-31', '2027-02-30', '00:00', '23:59'],
  ...['0000', '1000', '1001'].map(year => `${year}-01-01T00:00:00+23:59`),
  ...['9998', '9999'].map(year => `${year}-12-31T23:59:59.999999999-23:59`),
  '999999999999.99',
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];

/** JSON texts, because `JSON.stringify` cannot produce all of them. */
const BAD_JSON_VALUES = [
  ...['null', 'true', '[]', '{}', '[null]', '["\\u0000"]', '{"\\u0000":1}'],
  ...['0', '-0', '-1', '0.5', '32768', '2147483648', '9007199254740991'],
  ...['9223372036854775808', '1e308', '1e999', '-1e999', '5e-324'],
  '{"__proto__":{"isPolluted":true}}',
  '{"__proto__":["isPolluted"]}',
  '{"constructor":{"prototype":{"isPolluted":true}}}',
  '{"toString":null,"valueOf":null,"toJSON":1,"length":1e9}',
  `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`,
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];

/** Invalid percent-encoding, invalid UTF-8 and an encoded lone surrogate. */
export const MALFORMED_URL_VALUES = ['%', '%FF', '%ED%A0%80'];

export const BAD_BODIES = [
  ...['', 'null', '"text"', '[]', '{"a":', Buffer.from([0xff, 0xfe, 0])],
  '{"__proto__":{"isPolluted":true},"constructor":null}',
  `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`,
  JSON.stringify({padding: 'x'.repeat(300_000)}),
  gzipSync('{}'),
];

export const BAD_HEADERS = [
  {
    'accept-language': '__proto__;q=NaN,,;q=-1,\xff',
    'idempotency-key': `\xff"'${'k'.repeat(4000)}`,
    'x-forwarded-for': 'not an address',
    'if-none-match': '"',
    range: 'bytes=9-1',
  },
  {authorization: 'Bearer \xff%00'},
];

export const BAD_BODY_HEADERS = [
  {'content-type': 'application/json; charset=utf-7'},
  {'content-type': 'application/json; charset=__proto__'},
  {'content-type': 'multipart/form-data'},
  {'content-type': ';;/'},
  {'content-encoding': 'gzip'},
  {'content-encoding': 'constructor'},
];

/** The path of every value in `value`, containers included. */
export const listPaths = value =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map(path => [key, ...path]),
      ])
    : [];

const replaceAtPath = (value, [key, ...rest], replacement) =>
  Object.assign(Array.isArray(value) ? [...value] : {...value}, {
    [key]:
      rest.length > 0
        ? replaceAtPath(value[key], rest, replacement)
        : replacement,
  });

const listBadTexts = (schema, input, path) =>
  schema.safeParse(replaceAtPath(input, path, 'a b')).success
    ? BAD_TEXTS
    : [...BAD_TEXTS, ...BAD_FORMATTED_TEXTS];

/** The seed depends only on `label`, so a test gets the same values when it runs alone. */
const sampleValues = (arbitrary, label, numRuns) =>
  fc.sample(arbitrary, {seed: SEED + fc.hash(label), numRuns});

const selectCandidates = (candidates, isAccepted, label) => {
  const accepted = candidates.filter(isAccepted);
  const rejected = candidates.filter(value => !accepted.includes(value));
  const sampleSize = Math.min(REJECTED_SAMPLE_SIZE, rejected.length);
  const [rejectedSample] = sampleValues(
    fc.subarray(rejected, {minLength: sampleSize, maxLength: sampleSize}),
    label,
    1,
  );
  return [...accepted, ...rejectedSample];
};

/** Bad JSON texts for the value at `path` of `input`: all that `schema` accepts, and some that it rejects. */
export const selectJsonValues = (schema, input, path, label) =>
  selectCandidates(
    [
      ...listBadTexts(schema, input, path).map(text => JSON.stringify(text)),
      ...BAD_JSON_VALUES,
      ...sampleValues(
        fc.json({stringUnit: 'binary', maxDepth: 3}),
        label,
        GENERATED_VALUE_COUNT,
      ),
    ],
    json =>
      schema.safeParse(replaceAtPath(input, path, JSON.parse(json))).success,
    label,
  );

/** As `selectJsonValues`, for a field that travels as text. */
export const selectTextValues = (schema, input, field, label) =>
  selectCandidates(
    [
      ...listBadTexts(schema, input, [field]).map(text => text.toWellFormed()),
      ...sampleValues(
        fc.string({unit: 'binary'}),
        label,
        GENERATED_VALUE_COUNT,
      ),
    ],
    text => schema.safeParse({...input, [field]: text}).success,
    label,
  );

export const insertPlaceholder = (input, path) =>
  replaceAtPath(input, path, PLACEHOLDER);

export const replacePlaceholder = (body, json) =>
  body.replace(`"${PLACEHOLDER}"`, () => json);

/** A response is acceptable if it is a success, or a 4xx with the documented error body. */
export const isAcceptableResponse = ({status, json}) =>
  status < 400 || (status < 500 && Boolean(json?.code && json.reason));
