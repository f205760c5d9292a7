import {randomUUID} from 'node:crypto';
import {MAX_IMAGE_BYTES} from '../../domain/matters/images';
import {matchApiError} from '../support/apiDriver';
import {
  createApplicant,
  FREE_MATTER_ID,
  PAID_MATTER_FEE_FEN,
  PAID_MATTER_ID,
} from '../support/applications';
import {describeBothApis} from '../support/backends';
import {waitUntil} from '../support/waitUntil';

const ALLOWED_ACTIONS = {
  draft: ['update', 'delete', 'upload', 'submit'],
  submitted: ['withdraw'],
  accepted: [],
  supplement_requested: ['upload', 'supplement', 'withdraw'],
  approved: [],
  rejected: ['copy'],
  withdrawn: ['copy'],
};

describeBothApis(driver => {
  let applicant;
  let matters;
  beforeEach(async () => {
    applicant = await createApplicant(driver);
    matters = applicant.matters;
  });

  const listIds = async filter =>
    (await matters.listApplications(filter)).items.map(({id}) => id);

  test('a guest finds a matter from Home by its pinyin initials', async () => {
    const {items} = await driver.guestApi.home.search({q: 'jzz'});
    expect(items[0]).toMatchObject({kind: 'matter', id: FREE_MATTER_ID});
  });

  test('an unverified visitor cannot create a draft', async () => {
    const {api} = await driver.createVisitor();
    await expect(
      api.matters.createDraft({matterId: FREE_MATTER_ID}),
    ).rejects.toMatchObject({status: 403});
  });

  test('acceptance check 3: a submitted draft is listed as submitted', async () => {
    const id = await applicant.createCompleteDraft();
    await matters.submitApplication({id});
    expect(await listIds({status: 'submitted'})).toEqual([id]);
    expect(await listIds({status: 'draft'})).toEqual([]);
  });

  test('acceptance check 4: a supplement returns the application to submitted and extends its timeline', async () => {
    const id = await applicant.createApplication('supplement_requested');
    await applicant.uploadPhoto(id, 'Proof of address');
    expect(await matters.supplementApplication({id})).toMatchObject({
      status: 'submitted',
    });
    expect(await applicant.getTimelineStatuses(id)).toEqual([
      'submitted',
      'supplement_requested',
      'submitted',
    ]);
  });

  test.each(Object.entries(ALLOWED_ACTIONS))(
    '%s answers 409 to every action except %j',
    async (status, allowedActions) => {
      const id = await applicant.createApplication(status);
      const actions = {
        update: () => matters.updateDraft({id, formData: {}}),
        delete: () => matters.deleteDraft({id}),
        upload: () => applicant.uploadPhoto(id, 'ID card'),
        submit: () => matters.submitApplication({id}),
        supplement: () => matters.supplementApplication({id}),
        withdraw: () => matters.withdrawApplication({id}),
        copy: () => matters.copyApplication({id}),
      };
      for (const [name, action] of Object.entries(actions)) {
        if (!allowedActions.includes(name)) {
          await expect(action()).rejects.toMatchObject({status: 409});
        }
      }
      expect(await applicant.getStatus(id)).toBe(status);
    },
  );

  test('a draft returns invalid answers exactly as typed', async () => {
    const formData = {homeAddress: ' 文澜路 ', movedInOn: '2027/2/3'};
    const {id} = await matters.createDraft({matterId: FREE_MATTER_ID});
    await matters.updateDraft({id, formData});
    expect((await matters.getApplication({id})).formData).toEqual(formData);
  });

  test('creating a draft twice with one id keeps one draft and its answers', async () => {
    const draft = {id: randomUUID(), matterId: FREE_MATTER_ID};
    await matters.createDraft({...draft, formData: {homeAddress: 'A'}});
    await matters.createDraft(draft);
    expect((await matters.listApplications({})).items).toMatchObject([
      {id: draft.id, formData: {homeAddress: 'A'}},
    ]);
  });

  test('a deleted draft is no longer listed', async () => {
    await matters.deleteDraft({id: await applicant.createCompleteDraft()});
    expect(await listIds({})).toEqual([]);
  });

  test('submission names each invalid answer and missing material', async () => {
    const {id} = await matters.createDraft({
      matterId: 'senior-bus-pass',
      formData: {hadPassBefore: false, delivery: 'post'},
    });
    const error = await matters.submitApplication({id}).catch(reason => reason);
    expect(error.reply.fields).toEqual({
      postalAddress: 'Please fill this in.',
      'materials.portrait': 'Add a photo for “ID photo”.',
    });
  });

  test('a supplement needs a new photo of each requested material', async () => {
    const id = await applicant.createApplication(
      'supplement_requested',
      FREE_MATTER_ID,
      {materialIds: ['proof-of-address']},
    );
    await applicant.uploadPhoto(id, 'ID card');
    await expect(matters.supplementApplication({id})).rejects.toThrow(
      'Proof of address',
    );
  });

  test('a submitted photo cannot be removed during a supplement', async () => {
    const id = await applicant.createApplication('supplement_requested');
    const {attachments} = await matters.getApplication({id});
    await expect(
      matters.deleteAttachment({id, attachmentId: attachments[0].id}),
    ).rejects.toMatchObject(matchApiError(409, 'attachment_submitted'));
  });

  test('a supplement request before acceptance can be withdrawn', async () => {
    const id = await applicant.createApplication('supplement_requested');
    expect(await matters.withdrawApplication({id})).toMatchObject({
      status: 'withdrawn',
    });
  });

  test('a resubmission after acceptance cannot be withdrawn', async () => {
    const id = await applicant.createApplication('accepted');
    await applicant.decide(id, 'supplement_requested');
    await matters.supplementApplication({id});
    await expect(matters.withdrawApplication({id})).rejects.toMatchObject(
      matchApiError(409, 'already_accepted'),
    );
  });

  test('an approval carries the result and how to collect it', async () => {
    const id = await applicant.createApplication('approved');
    expect((await matters.getApplication({id})).result.collection).toContain(
      'Civic Centre',
    );
  });

  test('every status change creates one notification', async () => {
    const id = await applicant.createApplication('accepted');
    await applicant.decide(id, 'approved', {notices: 3});
    const {items} = await applicant.api.notifications.listNotifications({});
    expect(
      items.filter(({subject}) => subject.id === id).map(({kind}) => kind),
    ).toEqual([
      'application_approved',
      'application_accepted',
      'application_submitted',
    ]);
  });

  test('a copy of a rejected application can be submitted with no further input', async () => {
    const {id} = await matters.copyApplication({
      id: await applicant.createApplication('rejected'),
    });
    expect(await matters.submitApplication({id})).toMatchObject({
      status: 'submitted',
    });
  });

  test('a material from an earlier application can be reused', async () => {
    await applicant.createApplication();
    const {materials} = await matters.getReusableInput({id: 'passport'});
    const {id} = await matters.createDraft({matterId: 'passport'});
    const {attachments} = await matters.reuseMaterial({id, ...materials[0]});
    expect(attachments).toMatchObject([
      {materialName: 'ID card', submitted: false},
    ]);
  });

  test('only answers marked reusable prefill another form', async () => {
    await applicant.createApplication();
    const {formData} = await matters.getReusableInput({
      id: 'public-rental-housing',
    });
    expect(Object.keys(formData)).toEqual([
      'district',
      'homeAddress',
      'employer',
    ]);
  });

  test('an upload over 2 MiB is rejected', async () => {
    const {id} = await matters.createDraft({matterId: FREE_MATTER_ID});
    await expect(
      applicant.uploadPhoto(id, 'ID card', Buffer.alloc(MAX_IMAGE_BYTES + 1)),
    ).rejects.toMatchObject(matchApiError(413, 'too_large'));
  });

  test('drafts, supplement requests and unpaid fees await the resident', async () => {
    await applicant.createApplication('accepted');
    await applicant.createApplication('withdrawn', PAID_MATTER_ID);
    const expectedIds = [
      await applicant.createApplication('draft'),
      await applicant.createApplication('supplement_requested'),
      await applicant.createApplication('submitted', PAID_MATTER_ID),
    ];
    expect(await listIds({awaiting: 'resident'})).toEqual(
      expectedIds.reverse(),
    );
  });

  test.each([
    ['a free matter', 'submitted', FREE_MATTER_ID],
    ['a draft', 'draft', PAID_MATTER_ID],
    ['a rejected application', 'rejected', PAID_MATTER_ID],
  ])('%s opens no payment', async (_, status, matterId) => {
    const refId = await applicant.createApplication(status, matterId);
    await expect(
      applicant.api.payments.createPayment({purpose: 'matter_fee', refId}),
    ).rejects.toMatchObject(matchApiError(409, 'no_fee_due'));
  });

  test.each([
    ['withdrawal', id => matters.withdrawApplication({id})],
    ['rejection', id => applicant.decide(id, 'rejected')],
  ])('a paid fee is refunded on %s', async (_, endApplication) => {
    const id = await applicant.createApplication('submitted', PAID_MATTER_ID);
    const paymentId = await driver.completePayment(applicant, 'matter_fee', id);

    await endApplication(id);

    await waitUntil(async () => {
      expect(
        await applicant.api.payments.getPayment({id: paymentId}),
      ).toMatchObject({status: 'refunded', amountFen: PAID_MATTER_FEE_FEN});
    });
    expect(await matters.getApplication({id})).toMatchObject({
      feeStatus: 'refunded',
    });
  });
});
