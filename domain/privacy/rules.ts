import {AppError} from '../errors';
import type {ConsentKind} from './schemas';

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
