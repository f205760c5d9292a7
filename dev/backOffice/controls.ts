import {z} from 'zod';
import type {Page} from '../../domain/endpoint';
import {AppError, UNAVAILABLE} from '../../domain/errors';
import {SECOND} from '../../domain/time';
import {defineBackOfficeEndpoint, type AddBackOfficeRoute} from './endpoint';

export const SYSTEMS = [
  'portal',
  'identity',
  'hospitals',
  'records',
  'utilities',
  'bank',
  'buses',
  'sms',
] as const;
export type System = (typeof SYSTEMS)[number];

export const MODES = ['ok', 'slow', 'down', 'refuse'] as const;
export type Mode = (typeof MODES)[number];

export interface SentMessage {
  to: string;
  text: string;
}

export const controlEndpoints = {
  messages: defineBackOfficeEndpoint<Page<SentMessage>>(
    'get',
    '/messages',
  )({to: z.string().optional()}),
  clock: defineBackOfficeEndpoint<{now: string}>('get', '/clock')({}),
  setClock: defineBackOfficeEndpoint<{now: string}>(
    'post',
    '/clock',
  )({
    now: z.coerce.date<string>().optional(),
    advanceSeconds: z.number().default(0),
  }),
  faults: defineBackOfficeEndpoint<Partial<Record<System, {mode: Mode}>>>(
    'get',
    '/faults',
  )({}),
  setFault: defineBackOfficeEndpoint(
    'post',
    '/faults',
  )({
    system: z.enum(SYSTEMS),
    mode: z.enum(MODES),
    slowSeconds: z.number().default(5),
  }),
};

/** The clock, the fault switches and the message inbox that every stand-in shares. */
export const createControls = (
  addRoute: AddBackOfficeRoute,
  savedClock = new Map<string, number>(),
) => {
  const faults: Partial<Record<System, {mode: Mode; slowSeconds: number}>> = {};
  const messages: SentMessage[] = [];
  const clockListeners: (() => Promise<void>)[] = [];
  const clock = {
    now: () => new Date(Date.now() + (savedClock.get('offset') ?? 0)),
  };

  addRoute(controlEndpoints.messages, ({to}) => ({
    items: messages
      .filter(message => !to || message.to === to)
      .slice(-100)
      .reverse(),
  }));
  addRoute(controlEndpoints.clock, () => ({now: clock.now().toISOString()}));
  addRoute(
    controlEndpoints.setClock,
    async ({now = clock.now(), advanceSeconds}) => {
      savedClock.set('offset', +now + advanceSeconds * SECOND - Date.now());
      await Promise.all(clockListeners.map(listener => listener()));
      return {now: clock.now().toISOString()};
    },
  );
  addRoute(controlEndpoints.faults, () => faults);
  addRoute(controlEndpoints.setFault, ({system, ...fault}) => {
    faults[system] = fault;
  });

  /** Waits if the system is slow and throws if it is down. What refusing means is up to the caller. */
  const applyFault = async (system: System) => {
    const {mode = 'ok', slowSeconds = 0} = faults[system] ?? {};
    if (mode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, slowSeconds * SECOND));
    }
    if (mode === 'down') {
      throw new AppError(503, 'unavailable', UNAVAILABLE);
    }
    return {shouldReject: mode === 'refuse'};
  };

  return {
    clock,
    applyFault,

    onClockSet(listener: () => Promise<void>) {
      clockListeners.push(listener);
    },

    /** The fake sender behind both SMS and mail. */
    async deliver(to: string, text: string) {
      if ((await applyFault('sms')).shouldReject) {
        throw new AppError(503, 'unavailable', UNAVAILABLE);
      }
      messages.push({to, text});
    },
  };
};
