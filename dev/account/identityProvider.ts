import {hash} from 'node:crypto';
import {orNotFound} from '../../domain/refusal';
import {
  fromIdentityProvider,
  toIdentityProvider,
  type CheckResult,
} from '../../server/upstream/identityProvider';
import {unlessOutage} from '../../server/upstream/outage';
import type {Stage} from '../stage/stage';
import {accountOffice, faceCheckPage} from './office';

interface Check {
  phoneMasked: string;
  returnUrl: string;
  result: CheckResult;
}

export const playIdentityProvider = (stage: Stage) => {
  const provider = stage.play('identity', 'identity');
  const server = provider.sender(fromIdentityProvider);
  const checks = stage.saved<Check>('identity checks');
  // Keyed by hash, so that a dump of the dev database holds no ID number either.
  const latestChecks = stage.saved<string>('latest identity checks');
  const now = () => stage.clock.now().toISOString();

  const finish = async (checkId: string, passed: boolean, atCounter = false) => {
    const check = orNotFound(checks.get(checkId));
    if (check.result.state === 'open' || atCounter) {
      const result: CheckResult = passed
        ? {state: 'passed', by: atCounter ? 'counter' : 'face', at: now()}
        : {state: 'failed', failure: 'face_mismatch', at: now()};
      checks.set(checkId, {...check, result});
    }
    await server.checkChanged({checkId}).catch(unlessOutage);
  };

  provider.answer(toIdentityProvider.openCheck, (request, {refusing}) => {
    const {checkId, phoneMasked, returnUrl} = request;
    const result: CheckResult = refusing
      ? {state: 'failed', failure: 'name_mismatch', at: now()}
      : {state: 'open'};
    checks.set(checkId, {phoneMasked, returnUrl, result});
    latestChecks.set(hash('sha256', request.idNumber), checkId);
    return {url: `${stage.url}/face/${checkId}?lang=${request.language}`};
  });
  provider.answer(toIdentityProvider.checkResult, ({checkId}) => orNotFound(checks.get(checkId)).result);
  provider.answer(toIdentityProvider.matchPerson, (_, {refusing}) => ({matches: !refusing}));

  stage.servePage('/face', checkId => {
    const check = checks.get(checkId);
    return check && {...check, ...faceCheckPage(check.phoneMasked, passed => finish(checkId, passed))};
  });

  stage.serve(accountOffice.finishFaceCheck, ({idNumber, passed, atCounter}) =>
    finish(orNotFound(latestChecks.get(hash('sha256', idNumber))), passed, atCounter),
  );
};
