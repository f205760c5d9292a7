import {addDays} from '../../../domain/time';
import {openCheck} from '../../support/accountSteps';
import {DUE_FEN} from '../payments/paymentDriver';
import {createBooking, createPayment} from './ownedResources';

const TEXT = {zh: '名称', en: 'Name'};
const SHORT_TEXT = {zh: '名称'};

/** Above every revision that the fake partners send. */
let lastRevision = Date.now() * 2000;

export const buildSlot = (date, code = 'slot') => ({
  code,
  departmentCode: 'department',
  doctorCode: 'doctor',
  date,
  period: 'am',
  from: '07:30',
  to: '11:30',
  fee: '15.00',
  capacity: 5,
});

export const buildSchedule = slots => ({
  name: TEXT,
  grade: '3A',
  district: SHORT_TEXT,
  address: SHORT_TEXT,
  phone: '0571-8800 0000',
  departments: [
    {
      code: 'department',
      name: SHORT_TEXT,
      location: SHORT_TEXT,
      minAge: 0,
      maxAge: 120,
      doctors: [{code: 'doctor', name: SHORT_TEXT, title: SHORT_TEXT}],
    },
  ],
  slots,
  // Last, because the highest bad value makes the server ignore later messages.
  revision: ++lastRevision,
});

const MATTER = {
  id: 'matter',
  name: TEXT,
  department: {id: 'department', name: SHORT_TEXT},
  category: 'other',
  summary: SHORT_TEXT,
  requirements: [],
  limitDays: 5,
  fullyOnline: true,
  officeAddress: SHORT_TEXT,
  feeFen: 100,
  formSchema: {
    fields: [
      {
        key: 'choice',
        type: 'single_choice',
        label: SHORT_TEXT,
        required: true,
        min: 0,
        options: [{value: 'option', label: SHORT_TEXT}],
      },
    ],
  },
  materials: [{id: 'material', name: SHORT_TEXT}],
};

const getVisitDate = async stack => addDays(await stack.getToday(), 3);

const isPaid = (stack, {id}) =>
  stack.db('payments').where({id}).whereNotNull('paid_at').first();

const publishSchedule = async (stack, partnerId) => {
  const slots = [buildSlot(await getVisitDate(stack))];
  await stack.sendPartnerMessage(partnerId, {
    type: 'schedule.publish',
    data: buildSchedule(slots),
  });
  return slots;
};

/** `prepare` resolves to a function that builds valid data which supersedes the previous message. */
export const PARTNER_FIXTURES = [
  {
    type: 'check.changed',
    partnerId: 'identity',
    async prepare(stack) {
      const visitor = await stack.createVisitor();
      await openCheck(visitor);
      const [checkId] = await stack
        .db('identity_checks')
        .where({user_id: visitor.user.id})
        .pluck('id');
      return () => ({checkId});
    },
  },
  {
    type: 'order.changed',
    partnerId: 'bank',
    async prepare(stack, owner) {
      let payment;
      return async () => {
        // The ledger ignores every message about a payment that is already paid.
        if (!payment || (await isPaid(stack, payment))) {
          payment = await createPayment(owner, stack);
        }
        return {
          paidAt: new Date().toISOString(),
          orderNo: payment.id,
          amountFen: DUE_FEN,
          state: 'paid',
        };
      };
    },
  },
  {
    type: 'application.changed',
    partnerId: 'portal',
    async prepare(stack, owner) {
      const applicationId = await owner.createApplication('submitted');
      const dueDate = await getVisitDate(stack);
      let sequence = 0;
      return () => ({
        applicationId,
        change: {
          status: 'supplement_requested',
          at: new Date().toISOString(),
          comments: TEXT,
          dueDate,
          requestedMaterials: [{id: 'material', name: SHORT_TEXT}],
          result: {title: SHORT_TEXT, collection: SHORT_TEXT},
          sequence: ++sequence,
        },
      });
    },
  },
  {
    type: 'visit.report',
    partnerId: 'qinghe-1',
    async prepare(stack, owner) {
      const {id} = await createBooking(owner, stack);
      return () => ({appointmentId: id, outcome: 'attended'});
    },
  },
  {
    type: 'slot.stop',
    partnerId: 'qinghe-2',
    async prepare(stack) {
      const [{code}] = await publishSchedule(stack, 'qinghe-2');
      return () => ({slotCode: code});
    },
  },
  {
    type: 'slots.change',
    partnerId: 'qinghe-3',
    async prepare(stack) {
      const [{date}] = await publishSchedule(stack, 'qinghe-3');
      return () => ({
        slots: [buildSlot(date, `slot-${lastRevision}`)],
        revision: ++lastRevision,
      });
    },
  },
  {
    type: 'schedule.publish',
    partnerId: 'qinghe-2',
    async prepare(stack) {
      const date = await getVisitDate(stack);
      return async () => {
        // A slot's date cannot change, so each message starts from an empty schedule.
        await stack.db('slots').where({hospital_id: 'qinghe-2'}).delete();
        return buildSchedule([buildSlot(date)]);
      };
    },
  },
  // Last, because it replaces the matters that other fixtures use.
  {
    type: 'catalogue.publish',
    partnerId: 'portal',
    prepare: async () => () => ({matters: [MATTER], revision: ++lastRevision}),
  },
];
