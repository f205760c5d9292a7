import type {LocalizedText} from '../../domain/language';
import {getActiveConsentKinds} from '../../domain/privacy/rules';
import type {
  AccessKind,
  Consent,
  ConsentKind,
} from '../../domain/privacy/schemas';
import type {Clock} from '../../domain/time';
import type {MemoryUser} from '../memory/memory';

interface History {
  consents: Map<ConsentKind, Consent>;
  accessLog: {
    id: string;
    kind: AccessKind;
    description: LocalizedText;
    at: string;
  }[];
}

const histories = new WeakMap<MemoryUser, History>();

const getHistory = (user: MemoryUser): History => {
  const history = histories.get(user) ?? {consents: new Map(), accessLog: []};
  histories.set(user, history);
  return history;
};

/** Reads and writes the consents and the access log of in-memory users. */
export const createPrivacyHistory = (clock: Clock) => {
  const getTimestamp = () => clock.now().toISOString();
  const listConsents = (user: MemoryUser) => [
    ...getHistory(user).consents.values(),
  ];
  const saveConsent = (user: MemoryUser, consent: Consent) => {
    getHistory(user).consents.set(consent.kind, consent);
    user.consents = getActiveConsentKinds(listConsents(user));
  };

  return {
    listConsents,
    listAccessLog: (user: MemoryUser) => getHistory(user).accessLog,

    ensureConsent(user: MemoryUser, kind: ConsentKind) {
      if (!user.consents.includes(kind)) {
        saveConsent(user, {kind, givenAt: getTimestamp()});
      }
    },

    withdrawConsent(user: MemoryUser, kind: ConsentKind) {
      const consent = getHistory(user).consents.get(kind);
      if (consent) {
        saveConsent(user, {withdrawnAt: getTimestamp(), ...consent});
      }
    },

    logAccess(user: MemoryUser, kind: AccessKind, description: LocalizedText) {
      const {accessLog} = getHistory(user);
      const id = String(accessLog.length);
      accessLog.unshift({id, kind, description, at: getTimestamp()});
    },
  };
};
