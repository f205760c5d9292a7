import {AppError} from '../errors';
import type {LocalizedText} from '../language';
import type {Consent, ConsentKind} from './schemas';

/** Throws a 409 `consent_withdrawn` error if `withdrawnConsents` contains `kind`. */
export const requireConsent = (
  kind: ConsentKind | undefined,
  withdrawnConsents: ConsentKind[] = [],
): void => {
  if (kind && withdrawnConsents.includes(kind)) {
    throw new AppError(409, 'consent_withdrawn', {
      en: 'You withdrew your consent for this. You can give it again under Profile, Privacy.',
      zh: '您已撤回相关授权，可在“我的 - 隐私”中重新授权。',
    });
  }
};

export const getActiveConsentKinds = (consents: Consent[]): ConsentKind[] =>
  consents.filter(({withdrawnAt}) => !withdrawnAt).map(({kind}) => kind);

/** Throws a 409 `deletion_blocked` error that lists every one of `blockers`. */
export const requireNoDeletionBlockers = (blockers: LocalizedText[]): void => {
  if (blockers.length > 0) {
    throw new AppError(409, 'deletion_blocked', {
      en: `Your account can’t be deleted yet. ${blockers.map(({en}) => en).join(' ')}`,
      zh: `暂时无法注销账号。${blockers.map(({zh}) => zh).join('')}`,
    });
  }
};
