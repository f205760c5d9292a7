import {randomUUID} from 'node:crypto';
import express from 'express';
import {z} from 'zod';
import {listenOnLoopback} from '../../../dev/fakeServer/listen';
import {
  AppError,
  createRateLimitError,
  createUnavailableError,
} from '../../../domain/errors';
import {HOUR, MINUTE} from '../../../domain/time';
import {createApi} from '../../../server/http/api';
import {createErrorHandler} from '../../../server/http/errors';
import {createIdempotencyStore} from '../../../server/http/idempotency';
import {createJobs} from '../../../server/jobs/jobs';
import {createRateLimiter} from '../../../server/rateLimiter';
import {waitUntil} from '../../support/waitUntil';
import {createDeferred, setUpCoreServices} from './coreServices';

const REASON = {en: 'Too many tries.', zh: '尝试次数过多。'};
const USER_ID = randomUUID();

const core = setUpCoreServices();
const createServices = () => ({...core, jobs: createJobs(core)});
const handle = jest.fn();
let listener;

beforeAll(async () => {
  const sessions = {
    findResident: async req => ({access: 'visitor', id: req.get('User-Id')}),
  };
  const api = createApi(sessions, createIdempotencyStore(createServices()));
  const input = z.object({quantity: z.int()});
  for (const path of ['/orders', '/returns', '/auth/orders']) {
    api.addRoute(
      {method: 'post', path, access: 'visitor', input, status: 201},
      handle,
    );
  }
  listener = await listenOnLoopback(
    0,
    express().use(api.router, createErrorHandler(core.log)),
  );
});
beforeEach(() => {
  handle.mockReset().mockImplementation(async () => ({id: randomUUID()}));
});
afterAll(() => listener.close());

const sendRequest = ({
  key = '',
  path = '/orders',
  userId = USER_ID,
  language = 'en',
  body = '{"quantity": 1}',
} = {}) =>
  fetch(listener.url + path, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Accept-Language': language,
      'User-Id': userId,
      ...(key && {'Idempotency-Key': key}),
    },
    body,
  });

const postOrder = async (options?) => {
  const response = await sendRequest(options);
  return {status: response.status, ...(await response.json())};
};

describe('Idempotency-Key', () => {
  let key;
  beforeEach(() => {
    key = randomUUID();
  });

  test('a repeat gets the first response without running the handler', async () => {
    const firstResponse = await postOrder({key});

    expect(await postOrder({key})).toEqual({...firstResponse, status: 201});
    expect(handle).toHaveBeenCalledTimes(1);
  });

  test('concurrent repeats all get one response', async () => {
    const responses = await Promise.all(
      Array.from({length: 10}, () => postOrder({key})),
    );

    expect(responses).toEqual(Array(10).fill({...responses[0], status: 201}));
  });

  test.each([
    ['another user', {userId: randomUUID()}],
    ['another body', {body: '{"quantity": 2}'}],
    ['another path', {path: '/returns'}],
    ['another key', {key: randomUUID()}],
  ])('a request with %s is not a repeat', async (_, difference) => {
    await postOrder({key});
    await postOrder({key, ...difference});

    expect(handle).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['without a key', {key: ''}],
    ['under /auth', {path: '/auth/orders'}],
  ])('a response to a request %s is not stored', async (_, options) => {
    await postOrder({key, ...options});
    await postOrder({key, ...options});

    expect(handle).toHaveBeenCalledTimes(2);
  });

  test('a failure is not stored', async () => {
    handle.mockRejectedValueOnce(createUnavailableError());

    expect(await postOrder({key})).toMatchObject({status: 503});
    expect(await postOrder({key})).toMatchObject({status: 201});
  });

  test('a repeat takes over from an attempt that never finished, with the same requestId', async () => {
    const stalledAttempt = createDeferred();
    handle.mockReturnValueOnce(stalledAttempt.promise);
    const firstRequest = postOrder({key});
    await waitUntil(() => expect(handle).toHaveBeenCalled());

    core.advanceClock(MINUTE);
    await postOrder({key});
    stalledAttempt.resolve({});
    await firstRequest;

    const [[, firstContext], [, secondContext]] = handle.mock.calls;
    expect(secondContext.requestId).toBe(firstContext.requestId);
  });

  test('a repeat stops waiting for the first attempt when its client disconnects', async () => {
    const {runOnce} = createIdempotencyStore(createServices());
    const stalledAttempt = createDeferred();
    handle.mockReturnValueOnce(stalledAttempt.promise);
    const firstAttempt = runOnce(key, USER_ID, handle);
    await waitUntil(() => expect(handle).toHaveBeenCalled());

    const repeat = runOnce(key, USER_ID, handle, () => false);

    await expect(repeat).rejects.toMatchObject({status: 503});
    stalledAttempt.resolve({});
    await firstAttempt;
  });
});

describe('error handler', () => {
  test('invalid input gets 400 with the field', async () => {
    expect(await postOrder({body: '{"quantity": "one"}'})).toMatchObject({
      status: 400,
      code: 'invalid_input',
      fields: {quantity: expect.any(String)},
    });
  });

  test('malformed JSON gets 400', async () => {
    expect(await postOrder({body: '{"quantity":'})).toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  });

  test('an oversized body gets 413 with the limit', async () => {
    const body = JSON.stringify({text: 'a'.repeat(256 * 1024)});

    expect(await postOrder({body})).toMatchObject({
      status: 413,
      reason: expect.stringContaining('256 KB'),
    });
  });

  test('the reason follows Accept-Language', async () => {
    handle.mockRejectedValue(new AppError(422, 'rejected', REASON));

    expect((await postOrder({language: 'zh-CN'})).reason).toBe(REASON.zh);
    expect((await postOrder({language: 'en-GB'})).reason).toBe(REASON.en);
  });

  test('a 429 has Retry-After', async () => {
    handle.mockRejectedValue(createRateLimitError(REASON, 42));

    expect((await sendRequest()).headers.get('Retry-After')).toBe('42');
  });

  test('a failed query gets 500 without its details', async () => {
    handle.mockImplementation(() => core.db('missing_table'));

    expect(await postOrder()).toEqual({
      status: 500,
      code: 'internal',
      reason: 'Service temporarily unavailable',
    });
  });

  const terminateConnection = db =>
    db.raw('select pg_terminate_backend(pg_backend_pid())');

  test.each([
    ['a query', () => terminateConnection(core.db)],
    ['a transaction', () => core.db.transaction(terminateConnection)],
  ])('a connection terminated during %s gets 503', async (_, runQuery) => {
    handle.mockImplementation(runQuery);

    expect(await postOrder()).toMatchObject({status: 503, code: 'unavailable'});
  });
});

describe('rate limiter', () => {
  const LIMIT = {name: 'guesses', max: 3, period: HOUR, reason: REASON};
  let rateLimiter;
  let subject;
  beforeEach(() => {
    rateLimiter = createRateLimiter(createServices());
    subject = randomUUID();
  });

  const consume = () => rateLimiter.consume(LIMIT, subject);
  const countAllowed = async (length, attempt = consume) => {
    const results = await Promise.allSettled(Array.from({length}, attempt));
    return results.filter(({status}) => status === 'fulfilled').length;
  };

  test('allows exactly `max` of many concurrent attempts', async () => {
    expect(await countAllowed(20)).toBe(3);
  });

  test('reports the seconds until the window resets', async () => {
    await countAllowed(3);
    core.advanceClock(20 * MINUTE);

    await expect(consume()).rejects.toMatchObject({
      status: 429,
      details: {retryAfterSeconds: 40 * 60},
    });
  });

  test('resets after the period', async () => {
    await countAllowed(5);
    core.advanceClock(HOUR);

    expect(await countAllowed(5)).toBe(3);
  });

  test('counts each subject separately', async () => {
    await countAllowed(5);
    subject = randomUUID();

    expect(await countAllowed(5)).toBe(3);
  });

  test.each([
    ['a wrong guess', async () => false, 2],
    ['a correct guess', async () => true, 3],
    ['an outage', () => Promise.reject(createUnavailableError()), 3],
  ])('consumeOnFailure after %s', async (_, attempt, expectedRemaining) => {
    await countAllowed(1, () =>
      rateLimiter.consumeOnFailure(LIMIT, subject, attempt),
    );

    expect(await countAllowed(5)).toBe(expectedRemaining);
  });

  test('consumeOnFailure allows exactly `max` of many concurrent wrong guesses', async () => {
    const guessWrong = () =>
      rateLimiter.consumeOnFailure(LIMIT, subject, async () => false);

    expect(await countAllowed(20, guessWrong)).toBe(3);
    expect(await countAllowed(20, guessWrong)).toBe(0);
  });
});
