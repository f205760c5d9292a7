import {user as userSchema} from '../../domain/account/schemas';
import {ACCESS_DESCRIPTIONS} from '../../domain/privacy/accessDescriptions';
import type {privacyEndpoints} from '../../domain/privacy/endpoints';
import type {Handlers, Memory} from '../memory/memory';
import {createPrivacyHistory} from './history';

/** Covers the account's own data only. The other areas' exports and blockers exist on the server. */
export const createMemoryPrivacy = (
  memory: Memory,
): Handlers<typeof privacyEndpoints> => {
  const history = createPrivacyHistory(memory.clock);

  return {
    listConsents: (_, {user}) => ({items: history.listConsents(user)}),

    giveConsent({kind}, {user}) {
      history.ensureConsent(user, kind);
      return {items: history.listConsents(user)};
    },

    withdrawConsent({kind}, {user}) {
      history.withdrawConsent(user, kind);
      return {items: history.listConsents(user)};
    },

    listAccessLog: ({kind}, {user, language}) => ({
      items: history
        .listAccessLog(user)
        .filter(entry => !kind || entry.kind === kind)
        .map(entry => ({...entry, description: entry.description[language]})),
    }),

    exportData(_, {user}) {
      history.logAccess(user, 'record_read', ACCESS_DESCRIPTIONS.dataExport);
      return {
        exportedAt: memory.clock.now().toISOString(),
        user: userSchema.parse(user),
        consents: history.listConsents(user),
        accessLog: [...history.listAccessLog(user)],
      };
    },

    listDeletionBlockers: () => ({items: []}),

    deleteAccount(_, {user}) {
      memory.users.delete(user.phone);
      for (const [token, session] of memory.sessions) {
        if (session.user === user) {
          memory.sessions.delete(token);
        }
      }
    },
  };
};
