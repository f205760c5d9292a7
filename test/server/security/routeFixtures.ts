import {generateIdNumber, generatePhone} from '../../../dev/samples/people';
import {generateEmailAddress} from '../../support/accountSteps';
import {createDocumentPhoto, FREE_MATTER_ID} from '../../support/applications';
import * as resources from './ownedResources';

const ID_FIELD_NAME = /^ids?$|Ids?$/;

/**
 * `createInput(owner, stack)` returns an input with which the owner's request succeeds. Every id
 * field of the route counts as the owner's, unless `publicIds` lists it.
 */
const defineFixture = (route, createInput = () => ({}), options = {}) => ({
  route,
  title: route,
  createInput,
  publicIds: [],
  ...options,
});

const definePublicFixture = (route, createInput) =>
  defineFixture(route, createInput, {publicIds: ['id']});

const defineApplicationFixture = (route, status) =>
  defineFixture(route, async owner => ({
    id: await owner.createApplication(status),
  }));

const definePaymentFixture = (purpose, createSubject) =>
  defineFixture(
    'POST /payments',
    async (owner, stack) => ({
      purpose,
      refId: (await createSubject(owner, stack)).id,
    }),
    {title: `POST /payments with purpose ${purpose}`},
  );

const addFields = (createInput, fields) => async (owner, stack) => ({
  ...(await createInput(owner, stack)),
  ...fields,
});

const findBusResults = ({api}) => api.buses.searchLinesAndStops({q: 'l'});

const findDepartment = async (_, stack) => ({
  id: (await stack.createSlot()).departmentId,
});

const GUEST_FIXTURES = [
  defineFixture('GET /health'),
  defineFixture('GET /health/live'),
  defineFixture('GET /health/ready'),
  defineFixture('GET /finished'),
  defineFixture('GET /region'),
  defineFixture('GET /search', () => ({q: 'a'})),
  defineFixture('POST /auth/code', () => ({phone: generatePhone()})),
  defineFixture('POST /auth/verify', async (_, stack) => {
    const phone = generatePhone();
    await stack.guestApi.account.requestCode({phone});
    return {phone, code: await stack.getLatestCode(phone)};
  }),
  // The key in the URL is the credential. The ledger tests cover a wrong key.
  definePublicFixture('GET /sheets/:id/:key', resources.createPayment),
  defineFixture('GET /matters', undefined, {publicIds: ['departmentId']}),
  definePublicFixture('GET /matters/:id', () => ({id: FREE_MATTER_ID})),
  defineFixture('GET /buses/stops', () => ({lat: 30.25, lng: 120.16})),
  defineFixture('GET /buses/lines', () => ({q: '28'})),
  defineFixture('GET /buses/search', () => ({q: '28'})),
  definePublicFixture('GET /buses/stops/:id', async owner => ({
    id: (await findBusResults(owner)).stops[0].id,
  })),
  definePublicFixture('GET /buses/lines/:id', async owner => ({
    id: (await findBusResults(owner)).lines[0].id,
  })),
];

const VISITOR_FIXTURES = [
  defineFixture('POST /auth/sign-out'),
  defineFixture('GET /me'),
  defineFixture('DELETE /me'),
  defineFixture('GET /me/export'),
  defineFixture('GET /me/access-log'),
  defineFixture('GET /me/deletion-blockers'),
  defineFixture('GET /me/consents'),
  defineFixture('PUT /me/consents/:kind', () => ({kind: 'child_data'})),
  defineFixture('DELETE /me/consents/:kind', () => ({kind: 'child_data'})),
  defineFixture('GET /identity/status'),
  defineFixture(
    'POST /identity',
    () => ({fullName: '林晓东', idNumber: generateIdNumber()}),
    {isOwnerUnverified: true},
  ),
  defineFixture('GET /notifications'),
  defineFixture('POST /notifications/:id/read', resources.createNotification),
  defineFixture('POST /notifications/read', async (owner, stack) => ({
    newestId: (await resources.createNotification(owner, stack)).id,
  })),
  defineFixture(
    'POST /notifications/delivered',
    async (owner, stack) => ({
      ids: [(await resources.createNotification(owner, stack)).id],
    }),
    {foreignIdStatus: 204},
  ),
  defineFixture('GET /hospitals'),
  defineFixture('GET /specialties'),
  defineFixture('GET /slots/earliest', () => ({q: 'Cardiology'})),
  definePublicFixture('GET /hospitals/:id/departments', () => ({
    id: 'qinghe-1',
  })),
  definePublicFixture('GET /departments/:id/doctors', findDepartment),
  definePublicFixture('GET /departments/:id/slots', findDepartment),
];

const ACCOUNT_FIXTURES = [
  defineFixture('GET /me/moves'),
  defineFixture('POST /me/moves/:id/refuse', resources.createMove),
  defineFixture('GET /me/email'),
  defineFixture('DELETE /me/email'),
  defineFixture('POST /me/email/code', () => ({
    address: generateEmailAddress(),
  })),
  defineFixture('POST /me/email', async ({api}, stack) => {
    const address = generateEmailAddress();
    await api.mail.requestEmailCode({address});
    return {address, code: await stack.getLatestCode(address)};
  }),
];

const HOSPITAL_FIXTURES = [
  defineFixture('GET /patients'),
  defineFixture('POST /patients', () => ({
    name: '陈桂芳',
    idNumber: generateIdNumber(),
    relation: 'parent',
  })),
  defineFixture('DELETE /patients/:id', resources.createPatient),
  defineFixture('GET /carers'),
  defineFixture('POST /carers/:id/block', resources.createCarer),
  defineFixture('POST /carers/:id/allow', resources.createCarer),
  defineFixture('GET /appointments'),
  defineFixture(
    'POST /appointments',
    async ({patientId}, stack) => ({
      patientId,
      slotId: (await stack.createSlot()).id,
    }),
    {publicIds: ['slotId']},
  ),
  defineFixture('GET /appointments/:id', resources.createBooking),
  defineFixture('POST /appointments/:id/cancel', resources.createBooking),
  defineFixture(
    'POST /appointments/:id/reschedule',
    async (owner, stack) => ({
      ...(await resources.createBooking(owner, stack)),
      slotId: (await stack.createSlot({daysAhead: 4})).id,
    }),
    {publicIds: ['slotId']},
  ),
  defineFixture('GET /waitlist'),
  defineFixture(
    'POST /waitlist',
    async ({patientId}, stack) => ({
      patientId,
      slotId: (await resources.createFullSlot(stack)).id,
    }),
    {publicIds: ['slotId']},
  ),
  defineFixture('DELETE /waitlist/:id', resources.createWaitlistEntry),
];

const MATTER_FIXTURES = [
  definePublicFixture('GET /matters/:id/reusable-input', () => ({
    id: FREE_MATTER_ID,
  })),
  defineFixture('GET /applications'),
  defineFixture(
    'POST /applications',
    addFields(resources.createDraft, {
      matterId: FREE_MATTER_ID,
      formData: {homeAddress: '文澜路 18 号'},
    }),
    {publicIds: ['matterId'], createsUnknownId: true},
  ),
  defineApplicationFixture('GET /applications/:id', 'approved'),
  defineFixture(
    'PUT /applications/:id',
    addFields(resources.createDraft, {formData: {homeAddress: '文澜路 18 号'}}),
  ),
  defineFixture('DELETE /applications/:id', resources.createDraft),
  defineApplicationFixture('POST /applications/:id/submit', 'draft'),
  defineApplicationFixture('POST /applications/:id/withdraw', 'submitted'),
  defineApplicationFixture('POST /applications/:id/copy', 'withdrawn'),
  defineApplicationFixture(
    'POST /applications/:id/supplement',
    'supplement_requested',
  ),
  defineFixture(
    'POST /applications/:id/reused-materials',
    async owner => ({
      ...(await resources.createDraft(owner)),
      sourceApplicationId: (await resources.createAttachment(owner)).id,
      materialId: 'id-card',
    }),
    {publicIds: ['materialId']},
  ),
  defineFixture('POST /applications/:id/attachments', async owner => ({
    ...(await resources.createDraft(owner)),
    materialName: 'ID card',
    file: await createDocumentPhoto(100, 100),
  })),
  defineFixture(
    'GET /applications/:id/attachments/:attachmentId',
    resources.createAttachment,
  ),
  defineFixture(
    'GET /applications/:id/attachments/:attachmentId/preview',
    addFields(resources.createAttachment, {size: 'full'}),
  ),
  defineFixture(
    'DELETE /applications/:id/attachments/:attachmentId',
    resources.createAttachment,
  ),
];

const RECORD_FIXTURES = [
  defineFixture('GET /records/social-insurance'),
  defineFixture('GET /records/medical-insurance'),
  defineFixture(
    'GET /records/medical-insurance/spending/:id',
    resources.createSpend,
  ),
  defineFixture('GET /records/provident-fund'),
  defineFixture('GET /records/violations'),
  defineFixture('GET /vehicles'),
  defineFixture('POST /vehicles', (_, stack) =>
    resources.registerVehicle(stack),
  ),
  defineFixture('DELETE /vehicles/:id', resources.createVehicle),
  defineFixture('GET /vehicles/:id/violations', resources.createVehicle),
];

const PAYMENT_FIXTURES = [
  defineFixture('GET /bill-accounts'),
  defineFixture('POST /bill-accounts', (_, stack) =>
    resources.registerBill(stack),
  ),
  defineFixture(
    'PUT /bill-accounts/:id',
    addFields(resources.createBillAccount, {label: 'Office'}),
  ),
  defineFixture('DELETE /bill-accounts/:id', resources.createBillAccount),
  defineFixture('GET /bill-accounts/:id/due', resources.createBillAccount),
  defineFixture('GET /payments'),
  definePaymentFixture('bill', resources.createBillAccount),
  definePaymentFixture('appointment', resources.createHold),
  definePaymentFixture('matter_fee', resources.createUnpaidApplication),
  defineFixture('GET /payments/:id', resources.createPayment),
  defineFixture('POST /payments/:id/close', resources.createPayment),
];

/** `access` is stated here a second time, so that weakening a declaration fails the access test. */
export const ROUTE_FIXTURES = Object.entries({
  guest: GUEST_FIXTURES,
  visitor: VISITOR_FIXTURES,
  verified: [
    ...ACCOUNT_FIXTURES,
    ...HOSPITAL_FIXTURES,
    ...MATTER_FIXTURES,
    ...RECORD_FIXTURES,
    ...PAYMENT_FIXTURES,
  ],
}).flatMap(([access, fixtures]) =>
  fixtures.map(fixture => ({...fixture, access})),
);

export const listOwnedIdFields = (endpoint, {publicIds}) =>
  Object.keys(endpoint.input.shape).filter(
    name => ID_FIELD_NAME.test(name) && !publicIds.includes(name),
  );

/** Creates a new account together with the resources that `fixture` needs. */
export const instantiateFixture = async (stack, fixture) => {
  const owner = await (fixture.isOwnerUnverified
    ? stack.createVisitor()
    : stack.createOwner());
  return {owner, input: await fixture.createInput(owner, stack)};
};
