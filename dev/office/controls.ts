import {z} from 'zod';
import type {Page} from '../../domain/call';
import {Refusal, UNAVAILABLE} from '../../domain/refusal';
import {SECOND} from '../../domain/time';
import {officeCall, type ServeOffice} from './call';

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

export const controlCalls = {
  messages: officeCall<Page<SentMessage>>('get', '/messages')({to: z.string().optional()}),
  clock: officeCall<{now: string}>('get', '/clock')({}),
  setClock: officeCall<{now: string}>('post', '/clock')({
    now: z.coerce.date<string>().optional(),
    advanceSeconds: z.number().default(0),
  }),
  faults: officeCall<Partial<Record<System, {mode: Mode}>>>('get', '/faults')({}),
  setFault: officeCall('post', '/faults')({
    system: z.enum(SYSTEMS),
    mode: z.enum(MODES),
    slowSeconds: z.number().default(5),
  }),
};

/** The clock, the fault switches and the message inbox that every stand-in shares. */
export const createControls = (serve: ServeOffice, savedClock = new Map<string, number>()) => {
  const faults: Partial<Record<System, {mode: Mode; slowSeconds: number}>> = {};
  const messages: SentMessage[] = [];
  const clockListeners: (() => Promise<void>)[] = [];
  const clock = {now: () => new Date(Date.now() + (savedClock.get('offset') ?? 0))};

  serve(controlCalls.messages, ({to}) => ({
    items: messages.filter(message => !to || message.to === to).slice(-100).reverse(),
  }));
  serve(controlCalls.clock, () => ({now: clock.now().toISOString()}));
  serve(controlCalls.setClock, async ({now = clock.now(), advanceSeconds}) => {
    savedClock.set('offset', +now + advanceSeconds * SECOND - Date.now());
    await Promise.all(clockListeners.map(listener => listener()));
    return {now: clock.now().toISOString()};
  });
  serve(controlCalls.faults, () => faults);
  serve(controlCalls.setFault, ({system, ...fault}) => {
    faults[system] = fault;
  });

  /** Waits if the system is slow and throws if it is down. What refusing means is up to the caller. */
  const reach = async (system: System) => {
    const {mode = 'ok', slowSeconds = 0} = faults[system] ?? {};
    if (mode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, slowSeconds * SECOND));
    }
    if (mode === 'down') {
      throw new Refusal(503, 'unavailable', UNAVAILABLE);
    }
    return {refusing: mode === 'refuse'};
  };

  return {
    clock,
    reach,

    onClockSet(listener: () => Promise<void>) {
      clockListeners.push(listener);
    },

    /** The fake sender behind both SMS and mail. */
    async deliver(to: string, text: string) {
      if ((await reach('sms')).refusing) {
        throw new Refusal(503, 'unavailable', UNAVAILABLE);
      }
      messages.push({to, text});
    },
  };
};

export type Controls = ReturnType<typeof createControls>;
