import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {billBackOffice} from '../../dev/bills/backOffice';
import {hospitalBackOffice} from '../../dev/hospitals/backOffice';
import {portalBackOffice} from '../../dev/matters/backOffice';
import {bankBackOffice} from '../../dev/payments/backOffice';
import {createNotFoundError, UNAVAILABLE} from '../../domain/errors';
import {buildApi} from '../../src/network/api';
import {getClientError} from '../../src/network/apiError';

const getRetryDelay = attemptCount => Math.min(100 * attemptCount, 1000);

/** Repeats `send` until it resolves to a `reply` or an `errorCode`, and records that outcome. */
const callWithRetry = async (history, call, send) => {
  const startedAt = Date.now();
  for (let attemptCount = 1; ; attemptCount++) {
    const outcome = await send();
    if (outcome) {
      const timing = {startedAt, finishedAt: Date.now(), attemptCount};
      history.recordCall({...call, ...timing, ...outcome});
      return outcome;
    }
    await sleep(getRetryDelay(attemptCount));
  }
};

/**
 * The app's own HTTP client, retrying each call under one Idempotency-Key. A call resolves to
 * undefined if it is rejected with one of its `expectedErrors`, and throws on any other rejection.
 */
export const createResidentClient = ({api, idNumber}, history) =>
  buildApi(
    (_endpoint, area, name) =>
      async (input, {expectedErrors = [], file} = {}) => {
        const options = {file, idempotencyKey: randomUUID()};
        const {reply, errorCode} = await callWithRetry(
          history,
          {name, input, idNumber},
          async () => {
            try {
              return {reply: await api[area][name](input, options)};
            } catch (error) {
              return getClientError(error) && {errorCode: error.reply.code};
            }
          },
        );
        if (errorCode && !expectedErrors.includes(errorCode)) {
          throw new Error(
            `${name}(${JSON.stringify(input)}) was rejected with ${errorCode}`,
          );
        }
        return reply;
      },
  );

/** Actions at the partners. One resolves to undefined if its subject has not reached the partner yet. */
export const createPartnerActions = (stack, history) => {
  const defineAction = (name, endpoint) => async input => {
    const {reply} = await callWithRetry(history, {name, input}, async () => {
      try {
        return {reply: await stack.callBackOffice(endpoint, input)};
      } catch (error) {
        if (error.message.endsWith(createNotFoundError().message)) {
          return {errorCode: 'not_found'};
        }
        if (!error.message.endsWith(UNAVAILABLE.en)) {
          throw error;
        }
      }
    });
    return reply;
  };

  return {
    chargeOrder: defineAction('chargeOrder', bankBackOffice.charge),
    setBill: defineAction('setBill', billBackOffice.setBill),
    decideCase: defineAction('decideCase', portalBackOffice.decideCase),
    addSlot: defineAction('addSlot', hospitalBackOffice.addSlot),
    setCapacity: defineAction('setCapacity', hospitalBackOffice.setCapacity),
    stopSlot: defineAction('stopSlot', hospitalBackOffice.stopSlot),
    reportVisit: defineAction('reportVisit', hospitalBackOffice.reportVisit),
  };
};
