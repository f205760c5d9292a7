import {formatSignInMessage} from '../../domain/account/codeRules';
import type {accountEndpoints} from '../../domain/account/endpoints';
import {SESSION_LIFETIME} from '../../domain/account/rules';
import {createNotFoundError} from '../../domain/errors';
import {ACCESS_DESCRIPTIONS} from '../../domain/privacy/accessDescriptions';
import {addMilliseconds} from '../../domain/time';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';
import {createPrivacyHistory} from '../privacy/history';
import {SAMPLE_PEOPLE} from '../samples/people';
import {accountBackOffice, type Person} from './backOffice';
import {createMemoryCodes} from './codesMemory';
import {createMemoryIdentity} from './identityMemory';

/** Account moves and dormant numbers exist only on the server. */
export const createMemoryAccount = (
  memory: Memory,
): Handlers<typeof accountEndpoints> => {
  const {clock, users, sessions} = memory;
  const codes = createMemoryCodes(memory);
  const identity = createMemoryIdentity(memory);
  const history = createPrivacyHistory(clock);

  const findOrCreateUser = (phone: string) => {
    const user = users.get(phone) ?? {
      id: memory.generateId(),
      phone,
      idNumber: '',
      idNumberMasked: '',
      verification: 'none',
      consents: [],
    };
    users.set(phone, user);
    history.ensureConsent(user, 'privacy_notice');
    return user;
  };

  const createSession = (user: MemoryUser) => {
    const token = memory.generateId();
    const expiresAt = addMilliseconds(clock.now(), SESSION_LIFETIME);
    sessions.set(token, {user, expiresAt});
    return token;
  };

  const createResident = (person: Person) => {
    const user = findOrCreateUser(person.phone);
    identity.verifyUser(user, person);
    history.ensureConsent(user, 'face_check');
    history.ensureConsent(user, 'health_data');
    return user;
  };

  Object.values(SAMPLE_PEOPLE)
    .filter(person => person.verified)
    .forEach(createResident);

  memory.addRoute(accountBackOffice.createResident, person => {
    const user = createResident(person);
    return {...person, token: createSession(user), patientId: user.id};
  });

  return {
    ...identity.handlers,

    requestCode: ({phone}, {language}) =>
      codes.sendCode(phone, code => formatSignInMessage(code)[language]),

    signIn({phone, code}, {language}) {
      codes.redeemCode(phone, code);
      const user = findOrCreateUser(phone);
      user.language = language;
      history.logAccess(user, 'sign_in', ACCESS_DESCRIPTIONS.signIn);
      return {token: createSession(user), user};
    },

    signOut(_, {token = ''}) {
      sessions.delete(token);
    },

    getCurrentUser: (_, {user}) => user,

    listAccountMoves: () => ({items: []}),

    refuseMove() {
      throw createNotFoundError();
    },
  };
};
