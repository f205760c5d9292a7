import type {z} from 'zod';
import type {User} from '../../domain/account/schemas';
import type {CallGroup} from '../../domain/call';
import type {Language} from '../../domain/language';
import {orNotFound} from '../../domain/refusal';
import {parseInput} from '../../domain/validation';
import {createSearch} from '../../server/home/search';
import type {Addressee, Notice} from '../../server/notifications/notifier';
import type {CallOptions} from '../../src/network/api';
import type {Office, OfficeCall, ServeOffice} from '../office/call';
import {createControls} from '../office/controls';
import type {StandInPage} from '../office/partnerPage';

export const PAGES_ORIGIN = 'https://pages.invalid';

export type MemoryUser = User & {idNumber: string};

export type MemoryCaller = CallOptions & {language: Language; user: MemoryUser};

export type Handlers<Group extends CallGroup> = {
  [Name in keyof Group]: (
    input: z.output<Group[Name]['input']>,
    caller: Group[Name]['access'] extends 'guest'
      ? Omit<MemoryCaller, 'user'> & {user?: MemoryUser}
      : MemoryCaller,
  ) => z.output<Group[Name]['output']> | Promise<z.output<Group[Name]['output']>>;
};

const newId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );

/** What the areas of the in-memory Api share. */
export const createMemory = () => {
  const controls = new Map<OfficeCall, (input: unknown) => unknown>();
  const pages = new Map<string, StandInPage & {language: Language}>();
  const dueWork: (() => void)[] = [];
  const notices: (Notice & Addressee & {id: string; read: boolean; createdAt: string})[] = [];
  const catchUp = () => dueWork.forEach(work => work());

  const serve: ServeOffice = (call, handle) => {
    controls.set(call, input => handle(parseInput(call.input, input)));
  };

  const office: Office = async (call, input) => {
    catchUp();
    return (await orNotFound(controls.get(call))(input)) as never;
  };

  const shared = createControls(serve);
  return {
    ...shared,
    users: new Map<string, MemoryUser>(),
    sessions: new Map<string, {user: MemoryUser; expiresAt: Date}>(),
    search: createSearch(),
    pages,
    notices,
    newId,
    serve,
    office,
    catchUp,

    /** Nothing runs in the background, so what has fallen due is done just before it could be seen. */
    beforeEachCall(work: () => void) {
      dueWork.push(work);
    },

    notify(notice: Notice, to: Addressee) {
      const createdAt = shared.clock.now().toISOString();
      notices.unshift({...notice, ...to, id: newId(), read: false, createdAt});
    },

    addPage(page: StandInPage, language: Language) {
      const url = `${PAGES_ORIGIN}/${newId()}`;
      pages.set(url, {...page, language});
      return url;
    },
  };
};

export type Memory = ReturnType<typeof createMemory>;
