import {accountCalls as calls} from '../../domain/account/calls';
import {CODE_INTERVAL, codeMessage} from '../../domain/account/rules';
import {SECOND} from '../../domain/time';
import type {Shared} from '../core';
import {smsText} from '../notifications/notifier';
import {fromIdentityProvider} from '../upstream/identityProvider';
import {unlessOutage} from '../upstream/outage';
import {createCodes} from './codes';
import {createIdentity} from './identity';
import {createMoves} from './moves';
import {readProfile} from './profile';
import type {Sessions} from './sessions';
import {createSignIn} from './signIn';

export const mountAccount = (shared: Shared, sessions: Sessions) => {
  const {api, sms, upstream} = shared;
  const codes = createCodes(shared);
  const signIn = createSignIn(shared, sessions);
  const moves = createMoves(shared);
  const identity = createIdentity(shared, moves);

  api.serve(calls.requestCode, async ({phone}, {req, language}) => {
    await codes.send(phone, req.ip ?? '', code =>
      sms.send(phone, smsText(codeMessage(code), language)),
    );
    return {resendAfterSeconds: CODE_INTERVAL / SECOND};
  });

  api.serve(calls.signIn, async ({phone, code}, {language}) => {
    await codes.redeem(phone, code);
    const {token, userId} = await signIn(phone, language);
    const {user} = await readProfile(shared, userId, language);
    return {token, user};
  });

  api.serve(calls.signOut, (_, {req}) => sessions.end(req));

  api.serve(calls.me, async (_, {resident, language}) => {
    const {user} = await readProfile(shared, resident.id, language);
    return user;
  });

  api.serve(calls.openCheck, (claim, {resident, language}) =>
    identity.open(resident, claim, language),
  );

  api.serve(calls.checkStatus, async (_, {resident, language, req}) => {
    await identity.refresh(resident.id).catch(unlessOutage);
    // Passing can hand this session to the account that the ID number already had.
    const {id} = (await sessions.holder(req)) ?? resident;
    const {identity: check} = await readProfile(shared, id, language);
    if (check.status === 'failed') {
      await identity.requireNotLocked(id);
    }
    return check;
  });

  api.serve(calls.moves, async (_, {resident}) => ({
    items: await moves.against(resident),
  }));

  api.serve(calls.refuseMove, ({id}, {resident}) => moves.refuse(resident, id));

  upstream.inbox.on(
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
