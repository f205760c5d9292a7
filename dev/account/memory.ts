import type {accountEndpoints} from '../../domain/account/endpoints';
import {maskIdNumber} from '../../domain/account/idNumber';
import {maskMobile} from '../../domain/account/mobile';
import * as rules from '../../domain/account/rules';
import {identityClaim, type IdentityClaim} from '../../domain/account/schemas';
import {createNotFoundError, requireFound} from '../../domain/errors';
import {addMilliseconds, toRegionalDate, SECOND} from '../../domain/time';
import {parseInput} from '../../domain/validation';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';
import {SAMPLE_PEOPLE} from '../samples/people';
import {accountBackOffice, faceCheckPage} from './backOffice';

const shown = ({idNumber: _, ...user}: MemoryUser) => user;

export const createMemoryAccount = (
  memory: Memory,
): Handlers<typeof accountEndpoints> => {
  const {clock, users, sessions} = memory;
  const codes: (rules.SentCode & {phone: string; code: string})[] = [];
  const failures: {user: MemoryUser; at: Date}[] = [];
  const openChecks = new Map<string, (passed: boolean) => void>();

  const userOf = (phone: string) => {
    const user = users.get(phone) ?? {
      id: memory.generateId(),
      phone,
      idNumber: '',
      idNumberMasked: '',
      verification: 'none',
    };
    users.set(phone, user);
    return user;
  };

  const openSession = (user: MemoryUser) => {
    const token = memory.generateId();
    sessions.set(token, {
      user,
      expiresAt: addMilliseconds(clock.now(), rules.SESSION_LIFETIME),
    });
    return token;
  };

  const verify = (user: MemoryUser, {fullName, idNumber}: IdentityClaim) =>
    Object.assign<MemoryUser, Partial<MemoryUser>>(user, {
      verification: 'verified',
      verifiedAt: clock.now().toISOString(),
      realName: fullName,
      idNumber,
      idNumberMasked: maskIdNumber(idNumber),
    });

  const requireUnlocked = (user: MemoryUser) =>
    rules.requireUnlocked(
      failures.filter(failure => failure.user === user).map(({at}) => at),
      clock.now(),
    );

  Object.values(SAMPLE_PEOPLE)
    .filter(person => person.verified)
    .forEach(person => verify(userOf(person.phone), person));

  memory.addRoute(accountBackOffice.makeResident, person => {
    const user = verify(userOf(person.phone), person);
    return {...person, token: openSession(user), patientId: user.id};
  });
  memory.addRoute(accountBackOffice.finishFaceCheck, ({idNumber, passed}) =>
    requireFound(openChecks.get(idNumber))(passed),
  );

  return {
    async requestCode({phone}, {language}) {
      const sentAt = clock.now();
      rules.requireCodeAllowed(
        codes.filter(sent => sent.phone === phone),
        '',
        sentAt,
      );
      const code = Math.random().toFixed(6).slice(2);
      await memory.deliver(phone, rules.codeMessage(code)[language]);
      codes.unshift({
        phone,
        code,
        sentAt,
        requester: '',
        used: false,
        tries: 0,
      });
      return {resendAfterSeconds: rules.CODE_INTERVAL / SECOND};
    },

    signIn({phone, code}) {
      const sent = codes.find(each => each.phone === phone);
      if (!sent) {
        throw rules.codeExpired();
      }
      sent.tries++;
      rules.requireCodeAccepted(sent, sent.code === code, clock.now());
      sent.used = true;
      const user = userOf(phone);
      return {token: openSession(user), user: shown(user)};
    },

    signOut(_, {token = ''}) {
      sessions.delete(token);
    },

    getCurrentUser: (_, {user}) => shown(user),

    async openCheck(claim, {user, language}) {
      if (user.verification === 'verified') {
        throw rules.alreadyVerified();
      }
      parseInput(identityClaim(toRegionalDate(clock.now())), claim);
      requireUnlocked(user);
      const {shouldReject} = await memory.applyFault('identity');
      const finish = (passed: boolean) => {
        if (passed && !shouldReject) {
          verify(user, claim);
        } else {
          user.verification = 'failed';
          failures.push({user, at: clock.now()});
        }
      };
      user.verification = 'pending';
      openChecks.set(claim.idNumber, finish);
      return {
        url: memory.addPage(
          faceCheckPage(maskMobile(user.phone), finish),
          language,
        ),
      };
    },

    getIdentityStatus(_, {user, language}) {
      if (user.verification !== 'failed') {
        return {status: user.verification};
      }
      requireUnlocked(user);
      return {
        status: 'failed',
        reason: rules.CHECK_FAILURES.face_mismatch[language],
      };
    },

    listAccountMoves: () => ({items: []}),

    refuseMove() {
      throw createNotFoundError();
    },
  };
};
