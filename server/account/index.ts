import {accountEndpoints as endpoints} from '../../domain/account/endpoints';
import {CODE_INTERVAL, codeMessage} from '../../domain/account/rules';
import {SECOND} from '../../domain/time';
import type {Services} from '../services';
import {formatSms} from '../notifications/notifier';
import {fromIdentityProvider} from '../upstream/identityProvider';
import {ignoreUpstreamError} from '../upstream/upstreamError';
import {createCodes} from './codes';
import {createIdentity} from './identity';
import {createMoves} from './moves';
import {readProfile} from './profile';
import type {Sessions} from './sessions';
import {createSignIn} from './signIn';

export const mountAccount = (services: Services, sessions: Sessions) => {
  const {api, sms, upstream} = services;
  const codes = createCodes(services);
  const signIn = createSignIn(services, sessions);
  const moves = createMoves(services);
  const identity = createIdentity(services, moves);

  api.addRoute(endpoints.requestCode, async ({phone}, {req, language}) => {
    await codes.send(phone, req.ip ?? '', code =>
      sms.send(phone, formatSms(codeMessage(code), language)),
    );
    return {resendAfterSeconds: CODE_INTERVAL / SECOND};
  });

  api.addRoute(endpoints.signIn, async ({phone, code}, {language}) => {
    await codes.redeem(phone, code);
    const {token, userId} = await signIn(phone, language);
    const {user} = await readProfile(services, userId, language);
    return {token, user};
  });

  api.addRoute(endpoints.signOut, (_, {req}) => sessions.end(req));

  api.addRoute(endpoints.getCurrentUser, async (_, {resident, language}) => {
    const {user} = await readProfile(services, resident.id, language);
    return user;
  });

  api.addRoute(endpoints.openCheck, (claim, {resident, language}) =>
    identity.open(resident, claim, language),
  );

  api.addRoute(
    endpoints.getIdentityStatus,
    async (_, {resident, language, req}) => {
      await identity.refresh(resident.id).catch(ignoreUpstreamError);
      // Passing can hand this session to the account that the ID number already had.
      const {id} = (await sessions.findResident(req)) ?? resident;
      const {identity: check} = await readProfile(services, id, language);
      if (check.status === 'failed') {
        await identity.requireNotLocked(id);
      }
      return check;
    },
  );

  api.addRoute(endpoints.listAccountMoves, async (_, {resident}) => ({
    items: await moves.against(resident),
  }));

  api.addRoute(endpoints.refuseMove, ({id}, {resident}) =>
    moves.refuse(resident, id),
  );

  upstream.webhooks.on(
    upstream.partners.identity,
    fromIdentityProvider.checkChanged,
    async ({checkId}) => {
      await identity.checkChanged(checkId);
      return {};
    },
  );

  return {codes, signIn, identity};
};

export type Account = ReturnType<typeof mountAccount>;
