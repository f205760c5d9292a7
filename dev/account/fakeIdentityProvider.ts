import {hash} from 'node:crypto';
import {requireFound} from '../../domain/errors';
import {
  fromIdentityProvider,
  toIdentityProvider,
  type CheckResult,
} from '../../server/upstream/identityProvider';
import {ignoreUpstreamError} from '../../server/upstream/upstreamError';
import type {FakeServer} from '../fakeServer/fakeServer';
import {accountBackOffice, faceCheckPage} from './backOffice';

interface Check {
  phoneMasked: string;
  returnUrl: string;
  result: CheckResult;
}

export const mountFakeIdentityProvider = (fakeServer: FakeServer) => {
  const provider = fakeServer.createPartner('identity', 'identity');
  const server = provider.createClient(fromIdentityProvider);
  const checks = fakeServer.createPersistentMap<Check>('identity checks');
  // Keyed by hash, so that a dump of the dev database holds no ID number either.
  const latestChecks = fakeServer.createPersistentMap<string>(
    'latest identity checks',
  );
  const now = () => fakeServer.clock.now().toISOString();

  const finish = async (
    checkId: string,
    passed: boolean,
    atCounter = false,
  ) => {
    const check = requireFound(checks.get(checkId));
    if (check.result.state === 'open' || atCounter) {
      const result: CheckResult = passed
        ? {state: 'passed', by: atCounter ? 'counter' : 'face', at: now()}
        : {state: 'failed', failure: 'face_mismatch', at: now()};
      checks.set(checkId, {...check, result});
    }
    await server.checkChanged({checkId}).catch(ignoreUpstreamError);
  };

  provider.handleMessage(
    toIdentityProvider.openCheck,
    (request, {shouldReject}) => {
      const {checkId, phoneMasked, returnUrl} = request;
      const result: CheckResult = shouldReject
        ? {state: 'failed', failure: 'name_mismatch', at: now()}
        : {state: 'open'};
      checks.set(checkId, {phoneMasked, returnUrl, result});
      latestChecks.set(hash('sha256', request.idNumber), checkId);
      return {
        url: `${fakeServer.url}/face/${checkId}?lang=${request.language}`,
      };
    },
  );
  provider.handleMessage(
    toIdentityProvider.checkResult,
    ({checkId}) => requireFound(checks.get(checkId)).result,
  );
  provider.handleMessage(
    toIdentityProvider.matchPerson,
    (_, {shouldReject}) => ({matches: !shouldReject}),
  );

  fakeServer.servePage('/face', checkId => {
    const check = checks.get(checkId);
    return (
      check && {
        ...check,
        ...faceCheckPage(check.phoneMasked, passed => finish(checkId, passed)),
      }
    );
  });

  fakeServer.addRoute(
    accountBackOffice.finishFaceCheck,
    ({idNumber, passed, atCounter}) =>
      finish(
        requireFound(latestChecks.get(hash('sha256', idNumber))),
        passed,
        atCounter,
      ),
  );
};
