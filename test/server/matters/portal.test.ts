import {SAMPLE_MATTERS} from '../../../dev/matters/samples';
import {bankBackOffice} from '../../../dev/payments/backOffice';
import {HOUR, MINUTE} from '../../../domain/time';
import {fromPortal} from '../../../server/upstream/portal';
import {matchApiError} from '../../support/apiDriver';
import {
  createApplicant,
  FREE_MATTER_ID,
  PAID_MATTER_FEE_FEN,
  PAID_MATTER_ID,
} from '../../support/applications';
import {setUpServer} from '../../support/backends';
import {waitUntil} from '../../support/waitUntil';

const stack = setUpServer();
let applicant;
let matters;
let portal;

beforeEach(async () => {
  applicant = await createApplicant(stack, {fullName: '刘䶮'});
  matters = applicant.matters;
  portal = stack.createPartnerClient('portal', fromPortal);
});
afterEach(() => jest.restoreAllMocks());

/** Records the data of each `messageType` sent. With `dropReplies` the portal acts but the caller sees a network error. */
const interceptMessages = (messageType, {dropReplies = 0} = {}) => {
  const sentMessages = [];
  const originalFetch = global.fetch;
  jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
    const response = await originalFetch(url, options);
    const {type, data} = JSON.parse(options?.body ?? '{}');
    if (type === messageType && sentMessages.push(data) <= dropReplies) {
      throw new TypeError('fetch failed');
    }
    return response;
  });
  return sentMessages;
};

const waitForPortalCase = (id, expected) =>
  waitUntil(async () =>
    expect(await applicant.getPortalCase(id)).toMatchObject(expected),
  );

const reportChange = (applicationId, status, sequence, client = portal) =>
  client.reportStatusChange({
    applicationId,
    change: {status, sequence, at: new Date().toISOString()},
  });

describe('submission', () => {
  test('the portal receives the verified identity and normalized answers', async () => {
    const sentMessages = interceptMessages('application.submit');
    const id = await applicant.createCompleteDraft(FREE_MATTER_ID, {
      movedInOn: '2020年1月7日',
    });

    await matters.submitApplication({id});

    await waitUntil(() =>
      expect(sentMessages).toMatchObject([
        {
          applicant: {
            name: '刘䶮',
            idNumber: applicant.idNumber,
            phone: applicant.phone,
          },
          formData: {movedInOn: '2020-01-07'},
        },
      ]),
    );
  });

  test('a submission made during an outage is delivered afterwards with its files', async () => {
    await stack.setFault('portal', 'down');
    const id = await applicant.createApplication();
    const {attachments} = await matters.getApplication({id});
    await waitUntil(async () =>
      expect(
        await stack
          .db('pending_jobs')
          .where({subject_id: id})
          .where('failures', '>', 0),
      ).toHaveLength(1),
    );

    await stack.setFault('portal', 'ok');
    await stack.advanceClock(MINUTE);

    await waitForPortalCase(id, {
      round: 1,
      fileIds: attachments.map(file => file.id),
    });
  });

  test('a delivery whose reply is lost is repeated with identical data', async () => {
    const sentMessages = interceptMessages('application.submit', {
      dropReplies: 1,
    });
    await applicant.createApplication();
    await waitUntil(() => expect(sentMessages).toHaveLength(2));
    expect(sentMessages[1]).toEqual(sentMessages[0]);
  });

  test('exactly one of several concurrent submits succeeds', async () => {
    const id = await applicant.createCompleteDraft();
    const results = await Promise.all(
      Array.from({length: 4}, () =>
        matters.submitApplication({id}).catch(error => error),
      ),
    );
    expect(results.map(({status}) => status).sort()).toEqual([
      409,
      409,
      409,
      'submitted',
    ]);
  });

  test('a submit repeated with its Idempotency-Key gets the first reply', async () => {
    const id = await applicant.createCompleteDraft();
    const submit = () =>
      matters.submitApplication({id}, {idempotencyKey: 'key'});
    expect(await submit()).toEqual(await submit());
  });

  test('a submission that the portal refuses is rejected with its reason', async () => {
    await stack.setFault('portal', 'refuse');
    const id = await applicant.createApplication();
    await waitUntil(async () =>
      expect(await matters.getApplication({id})).toMatchObject({
        status: 'rejected',
        comments: expect.stringContaining('paused'),
      }),
    );
  });
});

describe('status changes', () => {
  test('a late acceptance joins the timeline without reopening an approval', async () => {
    const id = await applicant.createApplication();
    await reportChange(id, 'approved', 2);
    await reportChange(id, 'accepted', 1);
    expect(await applicant.getTimelineStatuses(id)).toEqual([
      'submitted',
      'accepted',
      'approved',
    ]);
  });

  test('a change signed with the wrong key is ignored', async () => {
    const id = await applicant.createApplication();
    const wrongKeyClient = stack.createPartnerClient('portal', fromPortal, [
      `whsec_${'A'.repeat(44)}`,
    ]);
    await expect(
      reportChange(id, 'approved', 1, wrongKeyClient),
    ).rejects.toThrow();
    expect(await applicant.getStatus(id)).toBe('submitted');
  });

  test('polling finds a decision whose webhook was lost', async () => {
    const id = await applicant.createApplication('approved', FREE_MATTER_ID, {
      notices: 0,
    });
    await stack.advanceClock(6 * HOUR);
    await waitUntil(async () =>
      expect(await applicant.getStatus(id)).toBe('approved'),
    );
  });

  test('a supplement request is sent by SMS without the matter or the comments', async () => {
    const id = await applicant.createApplication(
      'supplement_requested',
      'chronic-disease-cover',
      {comments: '请补充糖尿病诊断证明'},
    );
    const {referenceNo} = await matters.getApplication({id});
    await waitUntil(async () =>
      expect(await stack.getMessages(applicant.phone)).toEqual([
        `【邻办】您的申请 ${referenceNo} 需要补充材料，请打开邻办查看并补交。`,
      ]),
    );
  });
});

describe('withdrawal', () => {
  test('an acceptance that the server has not heard of wins', async () => {
    const id = await applicant.createApplication('accepted', FREE_MATTER_ID, {
      notices: 0,
    });
    await expect(matters.withdrawApplication({id})).rejects.toMatchObject(
      matchApiError(409, 'already_accepted'),
    );
    expect(await applicant.getStatus(id)).toBe('accepted');
  });

  test('a concurrent withdrawal and acceptance end the same on both sides', async () => {
    const id = await applicant.createApplication();
    await Promise.allSettled([
      matters.withdrawApplication({id}),
      applicant.decide(id, 'accepted'),
    ]);
    const status = await applicant.getStatus(id);
    expect(['accepted', 'withdrawn']).toContain(status);
    expect(await applicant.getPortalCase(id)).toMatchObject({status});
  });

  test('an outage answers 503 and leaves the application submitted', async () => {
    const id = await applicant.createApplication();
    await stack.setFault('portal', 'down');
    await expect(matters.withdrawApplication({id})).rejects.toMatchObject({
      status: 503,
    });
    expect(await applicant.getStatus(id)).toBe('submitted');
  });

  test('a withdrawal whose reply is lost is reconciled', async () => {
    const id = await applicant.createApplication('supplement_requested');
    interceptMessages('application.withdraw', {dropReplies: 1});
    await expect(matters.withdrawApplication({id})).rejects.toMatchObject({
      status: 503,
    });

    await stack.advanceClock(MINUTE);

    await waitUntil(async () =>
      expect(await applicant.getStatus(id)).toBe('withdrawn'),
    );
  });
});

describe('fees', () => {
  const createPayment = async refId =>
    (await applicant.api.payments.createPayment({purpose: 'matter_fee', refId}))
      .id;
  const chargePayment = (paymentId, outcome) =>
    stack.callBackOffice(bankBackOffice.charge, {
      paymentId,
      outcome,
      late: true,
    });
  const waitForRefund = id =>
    waitUntil(async () =>
      expect(await applicant.api.payments.getPayment({id})).toMatchObject({
        status: 'refunded',
      }),
    );

  test('a payment is reported to the portal', async () => {
    const id = await applicant.createApplication('submitted', PAID_MATTER_ID);
    await stack.completePayment(applicant, 'matter_fee', id);
    await waitForPortalCase(id, {paidFen: PAID_MATTER_FEE_FEN});
  });

  test('a charge after withdrawal is refunded', async () => {
    const id = await applicant.createApplication('submitted', PAID_MATTER_ID);
    const paymentId = await createPayment(id);
    await matters.withdrawApplication({id});

    await chargePayment(paymentId, 'paid');

    await waitForRefund(paymentId);
  });

  test('a second charge for one fee is refunded and the first is kept', async () => {
    const id = await applicant.createApplication('submitted', PAID_MATTER_ID);
    const failedPaymentId = await createPayment(id);
    await chargePayment(failedPaymentId, 'failed');
    const paymentId = await stack.completePayment(applicant, 'matter_fee', id);

    await chargePayment(failedPaymentId, 'paid');

    await waitForRefund(failedPaymentId);
    expect(await matters.getApplication({id})).toMatchObject({
      feeStatus: 'paid',
      paymentId,
    });
  });
});

describe('catalogue updates', () => {
  // Above any revision that the fake portal derives from the time.
  let revision = 10 ** 15;
  const publishMatters = definitions =>
    portal.publishCatalogue({revision: ++revision, matters: definitions});
  const repricedMatters = SAMPLE_MATTERS.map(matter => ({
    ...matter,
    feeFen: 99,
  }));
  afterEach(() => publishMatters(SAMPLE_MATTERS));

  test('a newer feed replaces the catalogue', async () => {
    await matters.getMatter({id: PAID_MATTER_ID});
    await publishMatters(repricedMatters);
    expect(await matters.getMatter({id: PAID_MATTER_ID})).toMatchObject({
      feeFen: 99,
    });
  });

  test('an older feed is ignored', async () => {
    await portal.publishCatalogue({revision: 1, matters: repricedMatters});
    expect(await matters.getMatter({id: PAID_MATTER_ID})).toMatchObject({
      feeFen: PAID_MATTER_FEE_FEN,
    });
  });

  test.each([
    ['draft', 99],
    ['submitted', PAID_MATTER_FEE_FEN],
  ])(
    'after a price change a %s application has a fee of %d fen',
    async (status, feeFen) => {
      const id = await applicant.createApplication(status, PAID_MATTER_ID);
      await publishMatters(repricedMatters);
      expect(await matters.getApplication({id})).toMatchObject({feeFen});
    },
  );

  test('a draft of an unpublished matter stays readable but cannot be submitted', async () => {
    const id = await applicant.createCompleteDraft();
    await publishMatters(
      SAMPLE_MATTERS.filter(matter => matter.id !== FREE_MATTER_ID),
    );
    await expect(matters.submitApplication({id})).rejects.toMatchObject(
      matchApiError(409, 'matter_unavailable'),
    );
    expect(await applicant.getStatus(id)).toBe('draft');
  });
});
