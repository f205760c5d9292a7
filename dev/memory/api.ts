import {accessOf, requireAccess} from '../../domain/call';
import {Refusal} from '../../domain/refusal';
import {parseInput} from '../../domain/validation';
import {wrapApi, type Api, type CALLS} from '../../src/network/api';
import {ApiError} from '../../src/network/apiError';
import {accountInMemory} from '../account/memory';
import {homeInMemory} from '../home/memory';
import {hospitalsInMemory} from '../hospitals/memory';
import {patientsInMemory} from '../hospitals/patientsMemory';
import {paymentsInMemory} from '../payments/memory';
import type {Handlers, Memory} from './memory';

type Areas = {[Area in keyof typeof CALLS]: Handlers<(typeof CALLS)[Area]>};

const areasIn = (memory: Memory): Areas => {
  const payments = paymentsInMemory(memory);
  const patients = patientsInMemory(memory);
  return {
    home: homeInMemory(memory),
    account: accountInMemory(memory),
    payments: payments.handlers,
    patients: patients.handlers,
    hospitals: hospitalsInMemory(memory, patients, payments),
  };
};

/** The `Api` with no server: it keeps fixtures in memory and asks `domain/` for every rule. */
export const createMemoryApi = (memory: Memory): Api => {
  const firstReplies = new Map<string, unknown>();

  return wrapApi(areasIn(memory) as unknown as Api, (handle, call) => async (input, options = {}) => {
    const {token = '', language = 'zh', idempotencyKey} = options;
    const now = memory.clock.now();
    const session = memory.sessions.get(token);
    const user = session && now < session.expiresAt ? session.user : undefined;
    const repeat = user && idempotencyKey && JSON.stringify([user.id, idempotencyKey, call.path, input]);
    try {
      memory.catchUp();
      requireAccess(accessOf(user), call.access);
      if (repeat && firstReplies.has(repeat)) {
        return firstReplies.get(repeat);
      }
      const caller = {...options, language, user};
      // Parsing copies the answer, as the wire would, so the app never holds a live fixture.
      const reply = call.output.parse(await handle(parseInput(call.input, input), caller));
      if (repeat) {
        firstReplies.set(repeat, reply);
      }
      options.onServerTime?.(memory.clock.now());
      return reply;
    } catch (error) {
      throw error instanceof Refusal ? new ApiError(error.status, error.toReply(language)) : error;
    }
  });
};
