import {accountOffice} from '../../dev/account/office';
import {hospitalOffice} from '../../dev/hospitals/office';
import type {Office} from '../../dev/office/call';
import {controlCalls, SYSTEMS} from '../../dev/office/controls';
import {bankOffice} from '../../dev/payments/office';
import {madeUpPhone} from '../../dev/samples/people';
import {addDays, atRegionalTime, regionalDate} from '../../domain/time';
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
export const sceneOn = (api: Api, office: Office) => {
  const as = (token?, language = 'en') =>
    wrapApi(api, send => (input, options) => send(input, {token, language, ...options}));
  const today = async () => regionalDate(new Date((await office(controlCalls.clock, {})).now));
  const messagesTo = async to => (await office(controlCalls.messages, {to})).items.map(({text}) => text);
  const codeSentTo = async to => (await messagesTo(to))[0]?.match(/\d{6}/)?.[0];
  const setClock = (date, time) =>
    office(controlCalls.setClock, {now: atRegionalTime(date, time).toISOString()});
  const setFault = (system, mode, slowSeconds?) => office(controlCalls.setFault, {system, mode, slowSeconds});

  const pay = async (resident, purpose, refId, amountFen?) => {
    const {id} = await resident.api.payments.open({purpose, refId, amountFen});
    await office(bankOffice.charge, {paymentId: id, outcome: 'paid'});
    return id;
  };

  const hold = (resident, slot, patientId = resident.patientId) =>
    resident.api.hospitals.book({slotId: slot.id, patientId});

  return {
    office,
    as,
    guest: as(),
    today,
    messagesTo,
    codeSentTo,
    setClock,
    setFault,
    pay,
    hold,
    advance: milliseconds => office(controlCalls.setClock, {advanceSeconds: milliseconds / 1000}),

    /** Mends every fault and moves on to 09:00 the next day, so that no test depends on the hour. */
    async nextMorning() {
      await Promise.all(SYSTEMS.map(system => setFault(system, 'ok')));
      await setClock(addDays(await today(), 1), '09:00');
    },

    async visitor(phone = madeUpPhone()) {
      await as().account.requestCode({phone});
      const session = await as().account.signIn({phone, code: await codeSentTo(phone)});
      return {...session, phone, api: as(session.token)};
    },

    async resident(person = {}) {
      const resident = await office(accountOffice.makeResident, person);
      return {...resident, api: as(resident.token)};
    },

    async slot({daysAhead = 3, ...slot} = {}) {
      const date = addDays(await today(), daysAhead);
      return office(hospitalOffice.addSlot, {date, period: 'am', remaining: 1, ...slot});
    },

    async booking(resident, slot, patientId?) {
      const {id} = await hold(resident, slot, patientId);
      await pay(resident, 'appointment', id);
      return resident.api.hospitals.appointment({id});
    },

    async remaining(resident, slot) {
      const {items} = await resident.api.hospitals.slots({id: slot.departmentId});
      return items.find(({id}) => id === slot.id)?.remaining;
    },
  };
};

export type Scene = ReturnType<typeof sceneOn>;
