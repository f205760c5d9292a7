import {accountBackOffice} from '../../dev/account/backOffice';
import {controlEndpoints, SYSTEMS} from '../../dev/backOffice/controls';
import type {BackOfficeClient} from '../../dev/backOffice/endpoint';
import {hospitalBackOffice} from '../../dev/hospitals/backOffice';
import {bankBackOffice} from '../../dev/payments/backOffice';
import {generatePhone} from '../../dev/samples/people';
import {addDays, parseRegionalTime, toRegionalDate} from '../../domain/time';
import {wrapApi, type Api} from '../../src/network/api';

/** The shape of an `ApiError`, for `rejects.toMatchObject`. */
export const matchApiError = (status, code) => ({status, reply: {code}});

/** Setup steps that work on both the HTTP `Api` and the in-memory `Api`. */
export const createApiDriver = (api: Api, callBackOffice: BackOfficeClient) => {
  const createClient = (token?, language = 'en') =>
    wrapApi(
      api,
      send => (input, options) => send(input, {token, language, ...options}),
    );

  const getToday = async () => {
    const {now} = await callBackOffice(controlEndpoints.clock, {});
    return toRegionalDate(new Date(now));
  };

  /** Texts of the SMS and mail sent to `to`, newest first. */
  const getMessages = async to => {
    const {items} = await callBackOffice(controlEndpoints.messages, {to});
    return items.map(({text}) => text);
  };

  const getLatestCode = async to =>
    (await getMessages(to)).join('\n').match(/\b\d{6}\b/)?.[0];

  const setClock = (date, time) =>
    callBackOffice(controlEndpoints.setClock, {
      now: parseRegionalTime(date, time).toISOString(),
    });

  const setFault = (system, mode, slowSeconds?) =>
    callBackOffice(controlEndpoints.setFault, {system, mode, slowSeconds});

  /** Creates a payment, completes it at the fake bank and returns its id. */
  const completePayment = async (resident, purpose, refId, amountFen?) => {
    const {id} = await resident.api.payments.createPayment({
      purpose,
      refId,
      amountFen,
    });
    await callBackOffice(bankBackOffice.charge, {
      paymentId: id,
      outcome: 'paid',
    });
    return id;
  };

  const createHold = (resident, slot, patientId = resident.patientId) =>
    resident.api.hospitals.createAppointment({slotId: slot.id, patientId});

  return {
    callBackOffice,
    createClient,
    guestApi: createClient(),
    getToday,
    getMessages,
    getLatestCode,
    setClock,
    setFault,
    completePayment,
    createHold,

    advanceClock: milliseconds =>
      callBackOffice(controlEndpoints.setClock, {
        advanceSeconds: milliseconds / 1000,
      }),

    /** Clears all faults and sets the clock to 09:00 on the next day, so no test depends on the time of day. */
    async resetToNextMorning() {
      await Promise.all(SYSTEMS.map(system => setFault(system, 'ok')));
      await setClock(addDays(await getToday(), 1), '09:00');
    },

    async createVisitor(phone = generatePhone()) {
      await createClient().account.requestCode({phone});
      const code = await getLatestCode(phone);
      const session = await createClient().account.signIn({phone, code});
      return {...session, phone, api: createClient(session.token)};
    },

    async createResident(person = {}) {
      const resident = await callBackOffice(
        accountBackOffice.createResident,
        person,
      );
      return {...resident, api: createClient(resident.token)};
    },

    async createSlot({daysAhead = 3, ...overrides} = {}) {
      const date = addDays(await getToday(), daysAhead);
      return callBackOffice(hospitalBackOffice.addSlot, {
        date,
        period: 'am',
        remaining: 1,
        ...overrides,
      });
    },

    async createPaidBooking(resident, slot, patientId?) {
      const {id} = await createHold(resident, slot, patientId);
      await completePayment(resident, 'appointment', id);
      return resident.api.hospitals.getAppointment({id});
    },

    async getRemainingCount(resident, slot) {
      const {items} = await resident.api.hospitals.listSlots({
        id: slot.departmentId,
      });
      return items.find(({id}) => id === slot.id)?.remaining;
    },
  };
};

export type ApiDriver = ReturnType<typeof createApiDriver>;
