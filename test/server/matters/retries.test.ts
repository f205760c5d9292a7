import {randomUUID} from 'node:crypto';
import {MINUTE} from '../../../domain/time';
import {matchApiError} from '../../support/apiDriver';
import {createApplicant} from '../../support/applications';
import {waitUntil} from '../../support/waitUntil';
import {dropReply, setUpServerWithProxy} from '../payments/partnerProxy';

const {stack, proxy} = setUpServerWithProxy('portal');
let applicant;
let options;

beforeEach(async () => {
  applicant = await createApplicant(stack);
  options = {idempotencyKey: randomUUID()};
});

/** Sends a request twice, as if its process had crashed between the commit and storing the response. */
const retryAfterCrash = async (method, id) => {
  await applicant.matters[method]({id}, options);
  await stack.db('idempotency_keys').delete();
  return applicant.matters[method]({id}, options);
};

test('a submission retried after a crash succeeds once', async () => {
  const id = await applicant.createCompleteDraft();

  expect(await retryAfterCrash('submitApplication', id)).toMatchObject({
    timeline: [{status: 'submitted'}],
  });
});

test('a supplement retried after a crash succeeds once', async () => {
  const id = await applicant.createApplication('supplement_requested');

  const {timeline} = await retryAfterCrash('supplementApplication', id);

  expect(timeline.map(({status}) => status)).toEqual([
    'submitted',
    'supplement_requested',
    'submitted',
  ]);
});

test('a withdrawal retried after its lost reply was reconciled succeeds', async () => {
  const id = await applicant.createApplication('supplement_requested');
  const withdraw = () => applicant.matters.withdrawApplication({id}, options);
  proxy.interceptOnce('application.withdraw', dropReply);
  await expect(withdraw()).rejects.toMatchObject({status: 503});
  await stack.advanceClock(MINUTE);
  await waitUntil(async () =>
    expect(await applicant.getStatus(id)).toBe('withdrawn'),
  );

  expect(await withdraw()).toMatchObject({status: 'withdrawn'});
});

test('a second withdrawal under another key is rejected', async () => {
  const id = await applicant.createApplication('withdrawn');

  await expect(
    applicant.matters.withdrawApplication({id}, options),
  ).rejects.toMatchObject(matchApiError(409, 'status_changed'));
});
