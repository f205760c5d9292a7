import {getAccessLevel, requireAccess} from '../../domain/endpoint';
import {AppError} from '../../domain/errors';
import {parseInput} from '../../domain/validation';
import {wrapApi, type Api, type ENDPOINTS} from '../../src/network/api';
import {ApiError} from '../../src/network/apiError';
import {createMemoryAccount} from '../account/memory';
import {createMemoryHome} from '../home/memory';
import {createMemoryHospitals} from '../hospitals/memory';
import {createMemoryPatients} from '../hospitals/patientsMemory';
import {createMemoryPayments} from '../payments/memory';
import type {Handlers, Memory} from './memory';
import {createMemoryMatters} from '../matters/memory';
import {createMemoryRecords} from '../records/memory';
import {createMemoryBills} from '../bills/memory';
import {createMemoryBuses} from '../buses/memory';
import {createMemoryNotifications} from '../notifications/memory';
import {createMemoryPrivacy} from '../privacy/memory';
import {createMemoryMail} from '../mail/memory';

type Areas = {
  [Area in keyof typeof ENDPOINTS]: Handlers<(typeof ENDPOINTS)[Area]>;
};

const createAreaHandlers = (memory: Memory): Areas => {
  const payments = createMemoryPayments(memory);
  const patients = createMemoryPatients(memory);
  return {
    home: createMemoryHome(memory),
    account: createMemoryAccount(memory),
    payments: payments.handlers,
    patients: patients.handlers,
    hospitals: createMemoryHospitals(memory, patients, payments),
    matters: createMemoryMatters(memory, payments),
    records: createMemoryRecords(memory),
    bills: createMemoryBills(memory, payments),
    buses: createMemoryBuses(memory),
    notifications: createMemoryNotifications(memory),
    privacy: createMemoryPrivacy(memory),
    mail: createMemoryMail(memory),
  };
};

/** An `Api` that stores fixtures in memory and delegates every rule to `domain/`. */
export const createMemoryApi = (memory: Memory): Api => {
  const cachedResponses = new Map<string, unknown>();

  return wrapApi(
    createAreaHandlers(memory) as unknown as Api,
    (handle, endpoint) =>
      async (input, options = {}) => {
        const {token = '', language = 'zh', idempotencyKey} = options;
        const now = memory.clock.now();
        const session = memory.sessions.get(token);
        const user =
          session && now < session.expiresAt ? session.user : undefined;
        const repeat =
          user &&
          idempotencyKey &&
          JSON.stringify([user.id, idempotencyKey, endpoint.path, input]);
        try {
          memory.runDueTasks();
          requireAccess(getAccessLevel(user), endpoint.access);
          if (repeat && cachedResponses.has(repeat)) {
            return cachedResponses.get(repeat);
          }
          const context = {...options, language, user};
          // Parsing copies the response, so the app never references a mutable fixture.
          const reply = endpoint.output.parse(
            await handle(parseInput(endpoint.input, input), context),
          );
          if (repeat) {
            cachedResponses.set(repeat, reply);
          }
          options.onServerTime?.(memory.clock.now());
          return reply;
        } catch (error) {
          throw error instanceof AppError
            ? new ApiError(error.status, error.toResponse(language))
            : error;
        }
      },
  );
};
