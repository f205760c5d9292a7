import {
  CODE_SENT_RESPONSE,
  formatSignInMessage,
} from '../../domain/account/codeRules';
import {accountEndpoints as endpoints} from '../../domain/account/endpoints';
import {HOUR} from '../../domain/time';
import {getClientAddress} from '../http/clientAddress';
import {formatSms} from '../notifications/notifier';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import {fromIdentityProvider} from '../upstream/identityProvider';
import {ignoreUpstreamError} from '../upstream/upstreamError';
import {createCodes} from './codes';
import {createIdentity} from './identity';
import {createMoves} from './moves';
import {createAccountDataHandler} from './personalData';
import {readProfile} from './profile';
import type {Sessions} from './sessions';
import {createSignIn} from './signIn';
import {createVerificationLock} from './verificationLock';

const createNetworkCodeLimit = (max: number): RateLimit => ({
  name: 'codes per network',
  max,
  period: HOUR,
  reason: {
    en: `This network has asked for ${max} codes in an hour. Please try again later.`,
    zh: `当前网络一小时内已获取 ${max} 次验证码，请稍后再试。`,
  },
});

export const mountAccount = (services: Services, sessions: Sessions) => {
  const {api, sms, upstream, privacy, rateLimiter, settings} = services;
  const codes = createCodes(services);
  const signIn = createSignIn(services, sessions);
  const verificationLock = createVerificationLock(services);
  const moves = createMoves(services, verificationLock);
  const identity = createIdentity(services, moves, verificationLock);
  const networkCodeLimit = createNetworkCodeLimit(settings.codesPerAddressHour);

  api.addRoute(endpoints.requestCode, async ({phone}, {req, language}) => {
    const requester = getClientAddress(req);
    await rateLimiter.consume(networkCodeLimit, requester);
    await codes.sendCode({recipient: phone, requester}, code =>
      sms.send(phone, formatSms(formatSignInMessage(code), language)),
    );
    return CODE_SENT_RESPONSE;
  });

  api.addRoute(endpoints.signIn, async ({phone, code}, {req, language}) => {
    const requester = getClientAddress(req);
    await codes.redeemCode({recipient: phone, requester}, code);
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
    identity.openCheck(resident, claim, language),
  );

  api.addRoute(
    endpoints.getIdentityStatus,
    async (_, {resident, language, req}) => {
      await identity.refreshLatestCheck(resident.id).catch(ignoreUpstreamError);
      // A passed check can transfer this session to the ID number's dormant account.
      const {id} = (await sessions.findResident(req)) ?? resident;
      const {identityStatus} = await readProfile(services, id, language);
      if (
        identityStatus.status === 'failed' ||
        identityStatus.status === 'none'
      ) {
        await verificationLock.requireUnlocked(resident.phone);
      }
      return identityStatus;
    },
  );

  api.addRoute(endpoints.listAccountMoves, async (_, {resident}) => ({
    items: await moves.listMoves(resident),
  }));

  api.addRoute(endpoints.refuseMove, ({id}, {resident}) =>
    moves.refuseMove(resident, id),
  );

  upstream.webhooks.on(
    upstream.partners.identity,
    fromIdentityProvider.checkChanged,
    async ({checkId}) => {
      await identity.refreshCheck(checkId);
      return {};
    },
  );

  privacy.registerHandler(createAccountDataHandler(services));

  return {codes, signIn, identity};
};

export type Account = ReturnType<typeof mountAccount>;
