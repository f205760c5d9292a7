import {randomUUID} from 'node:crypto';
import {AppError, requireFound, UNAVAILABLE} from '../../domain/errors';
import {DAYS_AHEAD, listDates} from '../../domain/hospitals/rules';
import type {Slot} from '../../domain/hospitals/schemas';
import {formatYuan} from '../../domain/money';
import {addDays, toRegionalDate, type LocalDate} from '../../domain/time';
import {derivePublishedIds} from '../../server/hospitals/schedules';
import {fromHospital, toHospital} from '../../server/upstream/hospitals';
import type {FakeServer} from '../fakeServer/fakeServer';
import {hospitalBackOffice} from './backOffice';
import {createClinicStore, type Clinic} from './clinicStore';
import {CLINIC_HOURS} from './sampleClinics';
import {SAMPLE_HOSPITALS} from './samples';

const toPublishedSlot = (clinic: Clinic) => ({
  ...clinic,
  ...CLINIC_HOURS[clinic.period],
  fee: formatYuan(clinic.feeFen),
});

export const mountFakeHospitals = (fakeServer: FakeServer) => {
  const slotsByAppointmentId =
    fakeServer.createPersistentMap<Slot>('hospital bookings');
  const checkInCodes = new Map<string, string>();
  const bookingRevisions = new Map<string, number>();
  let revision = Date.now() * 1000;
  let lastPublishedDate: string | undefined;

  const createClient = (hospitalId: string) =>
    fakeServer
      .createPartner(hospitalId, 'hospitals')
      .createClient(fromHospital);

  const store = createClinicStore({
    deriveIds: derivePublishedIds,
    generateCode: randomUUID,
    changedClinics: fakeServer.createPersistentMap<Clinic>('changed clinics'),
    addRoute: fakeServer.addRoute,
    onChanged: clinic =>
      clinic.isStopped
        ? createClient(clinic.hospitalId).stopSlot({slotCode: clinic.code})
        : createClient(clinic.hospitalId).changeSlots({
            revision: ++revision,
            slots: [toPublishedSlot(clinic)],
          }),
  });

  for (const {id: hospitalId} of SAMPLE_HOSPITALS) {
    const hospital = fakeServer.createPartner(hospitalId, 'hospitals');
    hospital.handleMessage(toHospital.book, (booking, {shouldReject}) => {
      const {appointmentId, slotCode, checkInCode} = booking;
      if (shouldReject) {
        throw new AppError(403, 'refused', UNAVAILABLE);
      }
      if (booking.revision < (bookingRevisions.get(appointmentId) ?? 0)) {
        return {};
      }
      const slotId = derivePublishedIds(hospitalId).getSlotId(slotCode);
      const slot = store.toUnbookedSlot(store.getClinic(slotId), 'en');
      bookingRevisions.set(appointmentId, booking.revision);
      slotsByAppointmentId.set(appointmentId, slot);
      checkInCodes.set(appointmentId, checkInCode);
      return {};
    });
    hospital.handleMessage(toHospital.cancel, ({appointmentId}) => {
      bookingRevisions.set(appointmentId, Infinity);
      slotsByAppointmentId.delete(appointmentId);
      return {};
    });
  }

  fakeServer.addRoute(hospitalBackOffice.bookings, () => ({
    items: [...slotsByAppointmentId].reverse().map(([appointmentId, slot]) => ({
      appointmentId,
      slot,
      checkInCode: checkInCodes.get(appointmentId),
    })),
  }));

  fakeServer.addRoute(hospitalBackOffice.reportVisit, async visit => {
    const slot = requireFound(slotsByAppointmentId.get(visit.appointmentId));
    await createClient(slot.hospitalId).reportVisit(visit);
    slotsByAppointmentId.delete(visit.appointmentId);
  });

  const listSlots = (hospitalId: string, dates: LocalDate[]) =>
    store.departments
      .filter(department => department.hospital.id === hospitalId)
      .flatMap(department => store.listClinics(department, dates))
      .map(toPublishedSlot);

  const publishSchedules = (dates: LocalDate[]) =>
    Promise.all(
      SAMPLE_HOSPITALS.map(hospital =>
        createClient(hospital.id).publishSchedule({
          ...hospital,
          revision: ++revision,
          slots: listSlots(hospital.id, dates),
        }),
      ),
    );

  const publishDate = (date: LocalDate) =>
    Promise.all(
      SAMPLE_HOSPITALS.map(({id}) =>
        createClient(id).changeSlots({
          revision: ++revision,
          slots: listSlots(id, [date]),
        }),
      ),
    );

  return {
    /** Adds one date when the clock reaches the next day. After any other change of date, publishes whole schedules. */
    async publish() {
      const today = toRegionalDate(fakeServer.clock.now());
      const lastDate = addDays(today, DAYS_AHEAD + 1);
      if (lastPublishedDate === addDays(today, -1)) {
        await publishDate(lastDate);
      } else if (lastPublishedDate !== today) {
        await publishSchedules(listDates(today, lastDate));
      }
      lastPublishedDate = today;
    },
  };
};
