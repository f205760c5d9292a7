import {generateIdNumber, generatePhone} from '../../../dev/samples/people';
import {maskMobile} from '../../../domain/account/mobile';
import {DAY, HOUR, MINUTE} from '../../../domain/time';
import {fromIdentityProvider} from '../../../server/upstream/identityProvider';
import {
  finishCheck,
  getStatus,
  getWrongCode,
  openCheck,
  passCheck,
} from '../../support/accountSteps';
import {matchApiError} from '../../support/apiDriver';
import {setUpServer} from '../../support/backends';
import {findTablesContaining} from '../../support/databaseSearch';
import {waitUntil} from '../../support/waitUntil';

const stack = setUpServer({TRUSTED_PROXIES: 'loopback'});

const countFulfilled = async (count, sendRequest) => {
  const results = await Promise.allSettled(
    Array.from({length: count}, sendRequest),
  );
  return results.filter(({status}) => status === 'fulfilled').length;
};

describe('sign-in codes', () => {
  /** Posts to the loopback server, naming `clientAddress` the way a reverse proxy does. */
  const postAs = (clientAddress, path, body) =>
    fetch(stack.apiUrl + path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': clientAddress,
      },
      body: JSON.stringify(body),
    });

  /** Skips the resend interval without the cost of moving the clock. */
  const backdateCodes = () =>
    stack.db.raw(
      "update one_time_codes set sent_at = sent_at - interval '1 minute'",
    );

  const requestCodeAs = async (clientAddress, phone) => {
    await backdateCodes();
    return postAs(clientAddress, '/auth/code', {phone});
  };

  test('concurrent requests send one SMS', async () => {
    const phone = generatePhone();

    await countFulfilled(10, () => stack.guestApi.account.requestCode({phone}));

    expect(await stack.getMessages(phone)).toHaveLength(1);
  });

  test('concurrent sign-ins with one code create one session', async () => {
    const phone = generatePhone();
    await stack.guestApi.account.requestCode({phone});
    const code = await stack.getLatestCode(phone);

    expect(
      await countFulfilled(5, () =>
        stack.guestApi.account.signIn({phone, code}),
      ),
    ).toBe(1);
  });

  test('only 5 of 20 concurrent wrong codes are evaluated', async () => {
    const phone = generatePhone();
    await stack.guestApi.account.requestCode({phone});
    const code = getWrongCode(await stack.getLatestCode(phone));

    const errors = await Promise.all(
      Array.from({length: 20}, () =>
        stack.guestApi.account.signIn({phone, code}).catch(error => error),
      ),
    );

    expect(errors.filter(({status}) => status !== 429)).toHaveLength(5);
  });

  test('one IPv6 subscriber reaches its cap without blocking the owner', async () => {
    const phone = generatePhone();
    for (let index = 1; index <= 10; index++) {
      await requestCodeAs(`2001:db8::${index}`, phone);
    }

    const cappedResponse = await requestCodeAs('2001:db8::ff', phone);
    const ownerResponse = await requestCodeAs('192.0.2.1', phone);

    expect(cappedResponse.status).toBe(429);
    expect(Number(cappedResponse.headers.get('retry-after'))).toBeGreaterThan(
      0,
    );
    expect(ownerResponse.status).toBe(200);
  });

  test('a third party cannot use up the attempts of more than 3 codes', async () => {
    const phone = generatePhone();
    const statuses = [];

    for (let round = 0; round < 4; round++) {
      await requestCodeAs('192.0.2.1', phone);
      const code = await stack.getLatestCode(phone);
      await countFulfilled(5, () =>
        postAs('192.0.2.2', '/auth/verify', {phone, code: getWrongCode(code)}),
      );
      statuses.push(
        (await postAs('192.0.2.1', '/auth/verify', {phone, code})).status,
      );
    }

    expect(statuses).toEqual([429, 429, 429, 200]);
  });

  test('a code still works after the phone changes network', async () => {
    const phone = generatePhone();
    await requestCodeAs('192.0.2.1', phone);
    const code = await stack.getLatestCode(phone);

    const response = await postAs('192.0.2.2', '/auth/verify', {phone, code});

    expect(response.status).toBe(200);
  });
});

describe('secrets', () => {
  const createSecretPatterns = async () => {
    const visitor = await stack.createVisitor();
    const code = await stack.getLatestCode(visitor.phone);
    const idNumber = generateIdNumber();
    await passCheck(stack, visitor, idNumber);
    return {
      phone: visitor.phone,
      secrets: new RegExp(
        `(?<![\\w.])${code}(?!\\w)|${visitor.token}|${idNumber}`,
      ),
    };
  };

  test('the database holds no readable code, token or ID number', async () => {
    const {secrets} = await createSecretPatterns();

    expect(await findTablesContaining(stack, secrets)).toEqual([]);
  });

  test('the log holds no code, token, ID number or phone number', async () => {
    const {phone, secrets} = await createSecretPatterns();

    expect(stack.logLines.join('')).not.toMatch(secrets);
    expect(stack.logLines.join('')).not.toContain(phone);
  });
});

describe('identity check', () => {
  test('the provider’s page shows the masked phone number', async () => {
    const {api, phone} = await stack.createVisitor();
    const claim = {fullName: '林晓东', idNumber: generateIdNumber()};

    const {url} = await api.account.openCheck(claim);

    expect(await (await fetch(url)).text()).toContain(maskMobile(phone));
  });

  test('neither the return page nor a webhook verifies an unfinished check', async () => {
    const visitor = await stack.createVisitor();
    await openCheck(visitor);
    const {id: checkId} = await stack
      .db('identity_checks')
      .where({user_id: visitor.user.id})
      .first();

    await fetch(`${stack.apiUrl}/finished?checkId=${checkId}&state=passed`);
    await stack
      .createPartnerClient('identity', fromIdentityProvider)
      .checkChanged({checkId});

    expect(await getStatus(visitor)).toBe('pending');
  });

  test('a superseded check does not verify', async () => {
    const visitor = await stack.createVisitor();
    const firstIdNumber = await openCheck(visitor);
    await openCheck(visitor);

    await finishCheck(stack, firstIdNumber, {passed: true});

    expect(await getStatus(visitor)).toBe('pending');
  });

  test('failures without a webhook count towards the lock', async () => {
    const visitor = await stack.createVisitor();
    await stack.setFault('identity', 'refuse');
    for (let index = 0; index < 3; index++) {
      await openCheck(visitor);
    }

    await expect(openCheck(visitor)).rejects.toMatchObject(
      matchApiError(423, 'verification_locked'),
    );
  });

  test('the status is still readable while the provider is down', async () => {
    const visitor = await stack.createVisitor();
    await openCheck(visitor);

    await stack.setFault('identity', 'down');

    expect(await getStatus(visitor)).toBe('pending');
  });
});

describe('account move', () => {
  const requestMove = async () => {
    const owner = await stack.createResident();
    const claimant = await stack.createVisitor();
    await passCheck(stack, claimant, owner.idNumber);
    const {items} = await owner.api.account.listAccountMoves({});
    return {owner, claimant, move: items[0]};
  };

  const waitForMoveJob = async ({id}) => {
    await stack.advanceClock(72 * HOUR);
    await waitUntil(async () =>
      expect(await stack.db('pending_jobs').where({subject_id: id})).toEqual(
        [],
      ),
    );
  };

  test('stays pending for 72 hours', async () => {
    const {claimant, move} = await requestMove();

    await stack.advanceClock(72 * HOUR - 5 * MINUTE);

    expect(await claimant.api.account.getIdentityStatus({})).toEqual({
      status: 'pending',
      movesAt: move.movesAt,
    });
  });

  test('is announced to the old number by SMS', async () => {
    const {owner, claimant} = await requestMove();

    await waitUntil(async () =>
      expect(await stack.getMessages(owner.phone)).toEqual([
        expect.stringContaining(maskMobile(claimant.phone)),
      ]),
    );
  });

  test('gives the account to the new number after 72 hours', async () => {
    const {owner, claimant, move} = await requestMove();

    await waitForMoveJob(move);

    expect(await claimant.api.account.getCurrentUser({})).toMatchObject({
      id: owner.patientId,
      phone: claimant.phone,
      verification: 'verified',
    });
  });

  test('ends the old number’s access', async () => {
    const {owner, move} = await requestMove();

    await waitForMoveJob(move);

    await expect(getStatus(owner)).rejects.toMatchObject({status: 401});
    expect(await getStatus(await stack.createVisitor(owner.phone))).toBe(
      'none',
    );
  });

  test('does not happen once the owner has refused', async () => {
    const {owner, claimant, move} = await requestMove();

    await owner.api.account.refuseMove({id: move.id});
    await waitForMoveJob(move);

    expect(await getStatus(owner)).toBe('verified');
    expect(await getStatus(claimant)).toBe('failed');
  });

  test('can be refused if the counter passed a check that had failed', async () => {
    const owner = await stack.createResident();
    const claimant = await stack.createVisitor();
    await openCheck(claimant, owner.idNumber);
    await finishCheck(stack, owner.idNumber, {passed: false});
    await finishCheck(stack, owner.idNumber, {passed: true, atCounter: true});
    const {items} = await owner.api.account.listAccountMoves({});

    await owner.api.account.refuseMove({id: items[0].id});

    expect(await getStatus(claimant)).toBe('failed');
  });

  test('counts its 72 hours from the SMS if an outage delays that', async () => {
    const owner = await stack.createResident();
    const claimant = await stack.createVisitor();
    await stack.setFault('sms', 'down');
    await passCheck(stack, claimant, owner.idNumber);
    const {now: outageEndedAt} = await stack.advanceClock(73 * HOUR);
    await stack.setFault('sms', 'ok');

    await waitUntil(async () =>
      expect(await stack.getMessages(owner.phone)).toHaveLength(1),
    );

    const {movesAt} = await claimant.api.account.getIdentityStatus({});
    expect(new Date(movesAt) - new Date(outageEndedAt)).toBeGreaterThanOrEqual(
      72 * HOUR - MINUTE,
    );
  });

  test('completes for only one of two claimants', async () => {
    const {owner, claimant} = await requestMove();
    const secondClaimant = await stack.createVisitor();
    await passCheck(stack, secondClaimant, owner.idNumber);

    await stack.advanceClock(72 * HOUR);

    await waitUntil(async () => {
      const statuses = await Promise.all(
        [claimant, secondClaimant].map(getStatus),
      );
      expect(statuses.sort()).toEqual(['none', 'verified']);
    });
  });
});

describe('dormant number', () => {
  const signInAfter = async inactiveDuration => {
    const owner = await stack.createResident();
    await stack.advanceClock(inactiveDuration);
    return {owner, visitor: await stack.createVisitor(owner.phone)};
  };

  test('opens its account just before 90 days', async () => {
    const {owner, visitor} = await signInAfter(90 * DAY - HOUR);

    expect(visitor.user.id).toBe(owner.patientId);
  });

  test('opens an empty account after 90 days, until the check is passed again', async () => {
    const {owner, visitor} = await signInAfter(90 * DAY + MINUTE);
    expect(visitor.user).toMatchObject({
      verification: 'none',
      idNumberMasked: '',
    });

    await passCheck(stack, visitor, owner.idNumber);

    expect(await visitor.api.account.getCurrentUser({})).toMatchObject({
      id: owner.patientId,
      verification: 'verified',
    });
  });

  test('gives its new holder a separate account', async () => {
    const {owner, visitor} = await signInAfter(90 * DAY + MINUTE);

    await passCheck(stack, visitor);

    const user = await visitor.api.account.getCurrentUser({});
    expect(user.verification).toBe('verified');
    expect(user.id).not.toBe(owner.patientId);
  });
});
