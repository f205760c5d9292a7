import type {z} from 'zod';
import type {User} from '../../domain/account/schemas';
import type {EndpointGroup} from '../../domain/endpoint';
import type {Language} from '../../domain/language';
import {requireFound} from '../../domain/errors';
import {parseInput} from '../../domain/validation';
import {createSearch} from '../../server/home/search';
import type {
  Recipient,
  NotificationTemplate,
} from '../../server/notifications/notifier';
import type {RequestOptions} from '../../src/network/api';
import {generateUuid} from '../../src/shared/utils/generateUuid';
import type {
  BackOfficeClient,
  BackOfficeEndpoint,
  AddBackOfficeRoute,
} from '../backOffice/endpoint';
import {createControls} from '../backOffice/controls';
import type {FakePartnerPage} from '../backOffice/partnerPage';

export const PAGES_ORIGIN = 'https://pages.invalid';

export type MemoryUser = User & {idNumber: string; language?: Language};

export type MemoryRequestContext = RequestOptions & {
  language: Language;
  user: MemoryUser;
};

export type Handlers<Group extends EndpointGroup> = {
  [Name in keyof Group]: (
    input: z.output<Group[Name]['input']>,
    context: Group[Name]['access'] extends 'guest'
      ? Omit<MemoryRequestContext, 'user'> & {user?: MemoryUser}
      : MemoryRequestContext,
  ) =>
    z.output<Group[Name]['output']> | Promise<z.output<Group[Name]['output']>>;
};

/** State shared by the areas of the in-memory Api. */
export const createMemory = () => {
  const controls = new Map<BackOfficeEndpoint, (input: unknown) => unknown>();
  const pages = new Map<string, FakePartnerPage & {language: Language}>();
  const users = new Map<string, MemoryUser>();
  const dueTasks: (() => void)[] = [];
  const notifications: (NotificationTemplate &
    Recipient & {id: string; read: boolean; createdAt: string})[] = [];
  const runDueTasks = () => dueTasks.forEach(work => work());

  const addRoute: AddBackOfficeRoute = (endpoint, handle) => {
    controls.set(endpoint, input => handle(parseInput(endpoint.input, input)));
  };

  const callBackOffice: BackOfficeClient = async (endpoint, input) => {
    runDueTasks();
    return (await requireFound(controls.get(endpoint))(input)) as never;
  };

  const shared = createControls(addRoute);
  return {
    ...shared,
    users,
    sessions: new Map<string, {user: MemoryUser; expiresAt: Date}>(),
    search: createSearch(),
    pages,
    notifications,
    generateId: generateUuid,
    addRoute,
    callBackOffice,
    runDueTasks,

    /** There are no background jobs, so due tasks run before each request. */
    onBeforeRequest(work: () => void) {
      dueTasks.push(work);
    },

    notify(notice: NotificationTemplate, to: Recipient) {
      const createdAt = shared.clock.now().toISOString();
      notifications.unshift({
        ...notice,
        ...to,
        id: generateUuid(),
        read: false,
        createdAt,
      });
      const user = [...users.values()].find(({id}) => id === to.userId);
      if (notice.bySms && user) {
        // Unlike the server, the in-memory Api does not retry after an SMS outage.
        shared
          .deliver(user.phone, notice.body[user.language ?? 'zh'])
          .catch(() => {});
      }
    },

    addPage(page: FakePartnerPage, language: Language) {
      const url = `${PAGES_ORIGIN}/${generateUuid()}`;
      pages.set(url, {...page, language});
      return url;
    },
  };
};

export type Memory = ReturnType<typeof createMemory>;
