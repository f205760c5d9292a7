import {hash} from 'node:crypto';
import type {CheckResult} from '../../domain/account/checkRules';
import {maskIdNumber} from '../../domain/account/idNumber';
import {requireFound} from '../../domain/errors';
import {
  fromIdentityProvider,
  toIdentityProvider,
} from '../../server/upstream/identityProvider';
import {ignoreUpstreamError} from '../../server/upstream/upstreamError';
import type {FakeServer} from '../fakeServer/fakeServer';
import {
  accountBackOffice,
  createFaceCheckPage,
  toCheckResult,
  type CheckOutcome,
} from './backOffice';

interface Check {
  phoneMasked: string;
  idNumberMasked: string;
  returnUrl: string;
  result: CheckResult;
}

const MAX_LISTED_CHECKS = 20;

export const mountFakeIdentityProvider = (fakeServer: FakeServer) => {
  const {clock} = fakeServer;
  const provider = fakeServer.createPartner('identity', 'identity');
  const webhookClient = provider.createClient(fromIdentityProvider);
  const checks = fakeServer.createPersistentMap<Check>('identity checks');
  // Keyed by the ID number's hash, so that the dev database contains no ID number either.
  const latestCheckIds = fakeServer.createPersistentMap<string>(
    'latest identity checks',
  );

  const finishCheck = async (checkId: string, outcome: CheckOutcome) => {
    const check = requireFound(checks.get(checkId));
    if (check.result.state === 'open' || outcome.atCounter) {
      const result = toCheckResult(outcome, clock.now());
      checks.set(checkId, {...check, result});
    }
    await webhookClient.checkChanged({checkId}).catch(ignoreUpstreamError);
  };

  provider.handleMessage(
    toIdentityProvider.openCheck,
    ({checkId, idNumber, phoneMasked, returnUrl, language}, {shouldReject}) => {
      const at = clock.now().toISOString();
      checks.set(checkId, {
        phoneMasked,
        idNumberMasked: maskIdNumber(idNumber),
        returnUrl,
        result: shouldReject
          ? {state: 'failed', failure: 'name_mismatch', at}
          : {state: 'open'},
      });
      latestCheckIds.set(hash('sha256', idNumber), checkId);
      return {url: `${fakeServer.url}/face/${checkId}?lang=${language}`};
    },
  );
  provider.handleMessage(
    toIdentityProvider.checkResult,
    ({checkId}) => checks.get(checkId)?.result ?? {state: 'open' as const},
  );
  provider.handleMessage(
    toIdentityProvider.matchPerson,
    (_, {shouldReject}) => ({matches: !shouldReject}),
  );

  fakeServer.servePage('/face', checkId => {
    const check = checks.get(checkId);
    return (
      check && {
        returnUrl: check.returnUrl,
        ...createFaceCheckPage(check.phoneMasked, outcome =>
          finishCheck(checkId, outcome),
        ),
      }
    );
  });

  fakeServer.addRoute(accountBackOffice.listFaceChecks, () => {
    const latestIds = new Set(latestCheckIds.values());
    const items = [...checks]
      .filter(
        ([id, {result}]) => latestIds.has(id) && result.state !== 'passed',
      )
      .slice(-MAX_LISTED_CHECKS)
      .reverse()
      .map(([checkId, {result, phoneMasked, idNumberMasked}]) => ({
        checkId,
        state: result.state,
        phoneMasked,
        idNumberMasked,
      }));
    return {items};
  });
  fakeServer.addRoute(
    accountBackOffice.finishFaceCheck,
    ({idNumber, ...outcome}) =>
      finishCheck(
        requireFound(latestCheckIds.get(hash('sha256', idNumber))),
        outcome,
      ),
  );
  fakeServer.addRoute(
    accountBackOffice.finishFaceCheckById,
    ({checkId, ...outcome}) => finishCheck(checkId, outcome),
  );
};
