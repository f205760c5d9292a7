import {accountBackOffice} from '../../dev/account/backOffice';
import {hospitalBackOffice} from '../../dev/hospitals/backOffice';
import type {BackOfficeClient} from '../../dev/backOffice/endpoint';
import {controlEndpoints, SYSTEMS} from '../../dev/backOffice/controls';
import {bankBackOffice} from '../../dev/payments/backOffice';
import {generatePhone} from '../../dev/samples/people';
import {addDays, parseRegionalTime, toRegionalDate} from '../../domain/time';
import {wrapApi, type Api} from '../../src/network/api';

/** Retries a check until work in the background has made it true. */
export const eventually = async check => {
  for (let tries = 0; ; tries++) {
    try {
      return await check();
    } catch (error) {
      if (tries > 200) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, 75));
    }
  }
};

export const refusal = (status, code) => ({status, reply: {code}});

/** The steps that tests share, on the real server or the in-memory Api alike. */
export const createApiDriver = (api: Api, callBackOffice: BackOfficeClient) => {
  const as = (token?, language = 'en') =>
    wrapApi(
      api,
      send => (input, options) => send(input, {token, language, ...options}),
    );
  const today = async () =>
    toRegionalDate(
      new Date((await callBackOffice(controlEndpoints.clock, {})).now),
    );
  const messagesTo = async to =>
    (await callBackOffice(controlEndpoints.messages, {to})).items.map(
      ({text}) => text,
    );
  const codeSentTo = async to => (await messagesTo(to))[0]?.match(/\d{6}/)?.[0];
  const setClock = (date, time) =>
    callBackOffice(controlEndpoints.setClock, {
      now: parseRegionalTime(date, time).toISOString(),
    });
  const setFault = (system, mode, slowSeconds?) =>
    callBackOffice(controlEndpoints.setFault, {system, mode, slowSeconds});

  const pay = async (resident, purpose, refId, amountFen?) => {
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

  const hold = (resident, slot, patientId = resident.patientId) =>
    resident.api.hospitals.createAppointment({slotId: slot.id, patientId});

  return {
    callBackOffice,
    as,
    guest: as(),
    today,
    messagesTo,
    codeSentTo,
    setClock,
    setFault,
    pay,
    hold,
    advance: milliseconds =>
      callBackOffice(controlEndpoints.setClock, {
        advanceSeconds: milliseconds / 1000,
      }),

    /** Mends every fault and moves on to 09:00 the next day, so that no test depends on the hour. */
    async nextMorning() {
      await Promise.all(SYSTEMS.map(system => setFault(system, 'ok')));
      await setClock(addDays(await today(), 1), '09:00');
    },

    async visitor(phone = generatePhone()) {
      await as().account.requestCode({phone});
      const session = await as().account.signIn({
        phone,
        code: await codeSentTo(phone),
      });
      return {...session, phone, api: as(session.token)};
    },

    async resident(person = {}) {
      const resident = await callBackOffice(
        accountBackOffice.makeResident,
        person,
      );
      return {...resident, api: as(resident.token)};
    },

    async slot({daysAhead = 3, ...slot} = {}) {
      const date = addDays(await today(), daysAhead);
      return callBackOffice(hospitalBackOffice.addSlot, {
        date,
        period: 'am',
        remaining: 1,
        ...slot,
      });
    },

    async booking(resident, slot, patientId?) {
      const {id} = await hold(resident, slot, patientId);
      await pay(resident, 'appointment', id);
      return resident.api.hospitals.getAppointment({id});
    },

    async remaining(resident, slot) {
      const {items} = await resident.api.hospitals.listSlots({
        id: slot.departmentId,
      });
      return items.find(({id}) => id === slot.id)?.remaining;
    },
  };
};

export type ApiDriver = ReturnType<typeof createApiDriver>;
