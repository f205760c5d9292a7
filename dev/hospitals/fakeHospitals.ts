import {randomUUID} from 'node:crypto';
import {DAYS_AHEAD} from '../../domain/hospitals/rules';
import {formatYuan} from '../../domain/money';
import {requireFound, AppError, UNAVAILABLE} from '../../domain/errors';
import {addDays, toRegionalDate} from '../../domain/time';
import {publishedIds} from '../../server/hospitals/schedules';
import {fromHospital, toHospital} from '../../server/upstream/hospitals';
import type {FakeServer} from '../fakeServer/fakeServer';
import {
  clinicAsSlot,
  extraClinic,
  hospitalBackOffice,
  type ToldBooking,
} from './backOffice';
import {
  CLINIC_HOURS,
  SAMPLE_HOSPITALS,
  sampleClinics,
  type SampleClinic,
} from './samples';

const asPublished = (clinic: SampleClinic) => ({
  ...clinic,
  ...CLINIC_HOURS[clinic.period],
  fee: formatYuan(clinic.feeFen),
});

const DEPARTMENTS = SAMPLE_HOSPITALS.flatMap(({id: hospitalId, departments}) =>
  departments.map(department => ({
    hospitalId,
    department,
    departmentId: publishedIds(hospitalId).department(department.code),
  })),
);

export const mountFakeHospitals = (fakeServer: FakeServer) => {
  const bookings =
    fakeServer.createPersistentMap<ToldBooking>('hospital bookings');
  const extraClinics = fakeServer.createPersistentMap<
    SampleClinic & {hospitalId: string}
  >('extra clinics');
  const serverFor = (hospitalId: string) =>
    fakeServer
      .createPartner(hospitalId, 'hospitals')
      .createClient(fromHospital);
  let revision = Date.now() * 1000;
  let publishedFor: string | undefined;

  for (const {id: hospitalId} of SAMPLE_HOSPITALS) {
    const hospital = fakeServer.createPartner(hospitalId, 'hospitals');
    hospital.handleMessage(
      toHospital.book,
      ({appointmentId, slotCode, checkInCode}, {shouldReject}) => {
        if (shouldReject) {
          throw new AppError(403, 'refused', UNAVAILABLE);
        }
        bookings.set(appointmentId, {
          appointmentId,
          hospitalId,
          slotCode,
          checkInCode,
        });
        return {};
      },
    );
    hospital.handleMessage(toHospital.cancel, ({appointmentId}) => {
      bookings.delete(appointmentId);
      return {};
    });
  }

  fakeServer.addRoute(hospitalBackOffice.addSlot, async request => {
    const {hospitalId, departmentId, department} = requireFound(
      DEPARTMENTS.find(
        each =>
          each.departmentId === (request.departmentId ?? each.departmentId),
      ),
    );
    const clinic = extraClinic(randomUUID(), department, request);
    extraClinics.set(clinic.code, {...clinic, hospitalId});
    await serverFor(hospitalId).changeSlots({
      revision: ++revision,
      slots: [asPublished(clinic)],
    });
    const ids = publishedIds(hospitalId);
    const doctorId = ids.doctor(department.code, clinic.doctorCode);
    return clinicAsSlot(
      clinic,
      department,
      {id: ids.slot(clinic.code), hospitalId, departmentId, doctorId},
      'zh',
    );
  });

  fakeServer.addRoute(hospitalBackOffice.bookings, () => ({
    items: [...bookings.values()].reverse(),
  }));

  fakeServer.addRoute(hospitalBackOffice.reportVisit, async visit => {
    await serverFor(
      requireFound(bookings.get(visit.appointmentId)).hospitalId,
    ).reportVisit(visit);
    bookings.delete(visit.appointmentId);
  });

  return {
    /** Each hospital publishes its whole schedule, once for each day on the clock. */
    async publish() {
      const today = toRegionalDate(fakeServer.clock.now());
      if (publishedFor === today) {
        return;
      }
      const dates = Array.from({length: DAYS_AHEAD + 2}, (_, days) =>
        addDays(today, days),
      );
      await Promise.all(
        SAMPLE_HOSPITALS.map(hospital => {
          const usual = hospital.departments.flatMap(department =>
            dates.flatMap(date => sampleClinics(hospital.id, department, date)),
          );
          const extra = [...extraClinics.values()].filter(
            ({hospitalId}) => hospitalId === hospital.id,
          );
          return serverFor(hospital.id).publishSchedule({
            ...hospital,
            revision: ++revision,
            slots: [...usual, ...extra].map(asPublished),
          });
        }),
      );
      publishedFor = today;
    },
  };
};
