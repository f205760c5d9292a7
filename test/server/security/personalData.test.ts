import {randomUUID} from 'node:crypto';
import {SAMPLE_MATTERS} from '../../../dev/matters/samples';
import {generateIdNumber} from '../../../dev/samples/people';
import {wrapApi} from '../../../src/network/api';
import {confirmEmail, passCheck} from '../../support/accountSteps';
import {createApplicant, PAID_MATTER_ID} from '../../support/applications';
import {findTablesContaining} from '../../support/databaseSearch';
import {addPatient, stopSlot} from '../../support/hospitals';
import {waitUntil} from '../../support/waitUntil';
import {waitForJobFailure} from '../payments/paymentDriver';
import * as resources from './ownedResources';
import {setUpSecurityStack} from './securityStack';

const stack = setUpSecurityStack();

describe('after a journey through every area', () => {
  const secrets = {};
  let owner;

  /** Sends an Idempotency-Key with each request, as the app does, so that responses are stored. */
  const signInAndVerify = async () => {
    const visitor = await stack.createVisitor();
    secrets.token = visitor.token;
    secrets.signInCode = await stack.getLatestCode(visitor.phone);
    secrets.residentIdNumber = generateIdNumber();
    const api = wrapApi(
      visitor.api,
      send => (input, options) =>
        send(input, {idempotencyKey: randomUUID(), ...options}),
    );
    await passCheck(stack, {api}, secrets.residentIdNumber);
    return {...visitor, api};
  };

  const bookForPatient = async () => {
    secrets.patientIdNumber = generateIdNumber();
    const {id} = await addPatient(owner, {idNumber: secrets.patientIdNumber});
    const slot = await stack.createSlot();
    const booking = await stack.createPaidBooking(owner, slot, id);
    secrets.checkInCode = booking.checkInCode;
  };

  const payBill = async () => {
    const payment = await resources.createPayment(owner, stack);
    secrets.sheetKey = payment.key;
    await stack.callRoute('GET /sheets/:id/:key', payment);
    const {refId} = await owner.api.payments.getPayment({id: payment.id});
    await stack.completePayment(owner, 'bill', refId);
  };

  /** Leaves a pending job and error messages behind. */
  const applyDuringOutage = async () => {
    secrets.formIdNumber = generateIdNumber();
    const id = await owner.createCompleteDraft('primary-school-enrolment', {
      childIdNumber: secrets.formIdNumber,
    });
    await stack.setFault('portal', 'down');
    await owner.matters.submitApplication({id});
    await waitForJobFailure(stack, 'deliver_application', id);
  };

  beforeAll(async () => {
    owner = await createApplicant({...stack, createResident: signInAndVerify});
    const address = await confirmEmail(stack, owner);
    secrets.emailCode = await stack.getLatestCode(address);
    await bookForPatient();
    await payBill();
    await resources.createVehicle(owner, stack);
    await owner.api.records.getViolationReport({});
    await owner.api.records.getSocialInsurance({});
    await owner.api.records.getMedicalInsurance({});
    await owner.api.records.getProvidentFund({});
    await owner.api.home.search({q: secrets.residentIdNumber});
    secrets.latitude = '30.251937';
    await owner.api.buses.listNearbyStops({lat: secrets.latitude, lng: 120.16});
    await applyDuringOutage();
    await owner.api.privacy.exportData({});
  });

  afterAll(() => stack.setFault('portal', 'ok'));

  test('the search finds a value that is stored as plaintext', async () => {
    expect(await findTablesContaining(stack, new RegExp(owner.phone))).toEqual([
      'public.users',
    ]);
  });

  describe.each([
    'residentIdNumber',
    'patientIdNumber',
    'formIdNumber',
    'signInCode',
    'emailCode',
    'checkInCode',
    'token',
    'sheetKey',
    'latitude',
  ])('%s', name => {
    // Six digits can occur by chance inside a longer number or an id.
    const createPattern = () =>
      new RegExp(
        secrets[name].length > 6 ? secrets[name] : `\\b${secrets[name]}\\b`,
      );

    test('is not readable in any table', async () => {
      expect(await findTablesContaining(stack, createPattern())).toEqual([]);
    });

    test('is not in the log', () => {
      expect(stack.logLines.join('')).not.toMatch(createPattern());
    });
  });
});

describe('markup and line breaks', () => {
  const MARKUP = '<a href="//x">{{amount}}</a>\r\nAmount: ¥0';

  const publishMatterWithMarkup = () => {
    const matter = SAMPLE_MATTERS.find(({id}) => id === PAID_MATTER_ID);
    return stack.sendPartnerMessage('portal', {
      type: 'catalogue.publish',
      data: {revision: Date.now(), matters: [{...matter, name: {zh: MARKUP}}]},
    });
  };

  const waitForMessage = (recipient, pattern) =>
    waitUntil(async () => {
      const [text] = await stack.getMessages(recipient);
      expect(text).toMatch(pattern);
      return text;
    });

  beforeAll(publishMatterWithMarkup);

  test('in a matter’s name stay text in the payment sheet', async () => {
    const owner = await stack.createOwner();
    const {id} = await resources.createUnpaidApplication(owner);
    const {sheetUrl} = await owner.api.payments.createPayment({
      purpose: 'matter_fee',
      refId: id,
    });

    const html = await (await fetch(sheetUrl)).text();

    expect(html).toContain('&gt;{{amount}}&lt;');
    expect(html.match(/<a /g)).toHaveLength(1);
  });

  test('in a matter’s name add no line to the mailed receipt', async () => {
    const owner = await stack.createOwner();
    const address = await confirmEmail(stack, owner);
    const {id} = await resources.createUnpaidApplication(owner);

    await stack.completePayment(owner, 'matter_fee', id);

    expect((await waitForMessage(address, '支付收据')).split('\n')).toContain(
      '项目：<a href="//x">{{amount}}</a> Amount: ¥0',
    );
  });

  test('in a resident’s name or label do not reach the mailed receipt', async () => {
    const owner = await stack.createOwner({fullName: MARKUP});
    const address = await confirmEmail(stack, owner);
    const bill = await resources.registerBill(stack);
    const {id} = await owner.api.bills.addAccount({...bill, label: MARKUP});

    await stack.completePayment(owner, 'bill', id);

    expect(await waitForMessage(address, '支付收据')).not.toMatch(/<|Amount/);
  });

  test('in a patient’s name do not reach an SMS', async () => {
    const owner = await stack.createOwner({fullName: MARKUP});
    const slot = await stack.createSlot();
    await stack.createPaidBooking(owner, slot);

    await stopSlot(stack, slot);

    expect(await waitForMessage(owner.phone, '停诊')).not.toMatch(/[<\r\n]/);
  });

  test('in a matter’s name or an office’s comments do not reach an SMS', async () => {
    const owner = await stack.createOwner();

    await owner.createApplication('supplement_requested', PAID_MATTER_ID, {
      comments: MARKUP,
    });

    expect(await waitForMessage(owner.phone, '补充')).not.toMatch(/[<\r\n]/);
  });
});
