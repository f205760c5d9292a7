import {randomUUID} from 'node:crypto';
import {DAYS_AHEAD} from '../../domain/hospitals/rules';
import {fenAsYuan} from '../../domain/money';
import {orNotFound, Refusal, UNAVAILABLE} from '../../domain/refusal';
import {addDays, regionalDate} from '../../domain/time';
import {publishedIds} from '../../server/hospitals/schedules';
import {fromHospital, toHospital} from '../../server/upstream/hospitals';
import type {Stage} from '../stage/stage';
import {clinicAsSlot, extraClinic, hospitalOffice, type ToldBooking} from './office';
import {CLINIC_HOURS, SAMPLE_HOSPITALS, sampleClinics, type SampleClinic} from './samples';

const asPublished = (clinic: SampleClinic) => ({
  ...clinic,
  ...CLINIC_HOURS[clinic.period],
  fee: fenAsYuan(clinic.feeFen),
});

const DEPARTMENTS = SAMPLE_HOSPITALS.flatMap(({id: hospitalId, departments}) =>
  departments.map(department => ({
    hospitalId,
    department,
    departmentId: publishedIds(hospitalId).department(department.code),
  })),
);

export const playHospitals = (stage: Stage) => {
  const bookings = stage.saved<ToldBooking>('hospital bookings');
  const extraClinics = stage.saved<SampleClinic & {hospitalId: string}>('extra clinics');
  const serverFor = (hospitalId: string) => stage.play(hospitalId, 'hospitals').sender(fromHospital);
  let revision = Date.now() * 1000;
  let publishedFor: string | undefined;

  for (const {id: hospitalId} of SAMPLE_HOSPITALS) {
    const hospital = stage.play(hospitalId, 'hospitals');
    hospital.answer(toHospital.book, ({appointmentId, slotCode, checkInCode}, {refusing}) => {
      if (refusing) {
        throw new Refusal(403, 'refused', UNAVAILABLE);
      }
      bookings.set(appointmentId, {appointmentId, hospitalId, slotCode, checkInCode});
      return {};
    });
    hospital.answer(toHospital.cancel, ({appointmentId}) => {
      bookings.delete(appointmentId);
      return {};
    });
  }

  stage.serve(hospitalOffice.addSlot, async request => {
    const {hospitalId, departmentId, department} = orNotFound(
      DEPARTMENTS.find(each => each.departmentId === (request.departmentId ?? each.departmentId)),
    );
    const clinic = extraClinic(randomUUID(), department, request);
    extraClinics.set(clinic.code, {...clinic, hospitalId});
    await serverFor(hospitalId).changeSlots({revision: ++revision, slots: [asPublished(clinic)]});
    const ids = publishedIds(hospitalId);
    const doctorId = ids.doctor(department.code, clinic.doctorCode);
    return clinicAsSlot(clinic, department, {id: ids.slot(clinic.code), hospitalId, departmentId, doctorId}, 'zh');
  });

  stage.serve(hospitalOffice.bookings, () => ({items: [...bookings.values()].reverse()}));

  stage.serve(hospitalOffice.reportVisit, async visit => {
    await serverFor(orNotFound(bookings.get(visit.appointmentId)).hospitalId).reportVisit(visit);
    bookings.delete(visit.appointmentId);
  });

  return {
    /** Each hospital publishes its whole schedule, once for each day on the clock. */
    async publish() {
      const today = regionalDate(stage.clock.now());
      if (publishedFor === today) {
        return;
      }
      const dates = Array.from({length: DAYS_AHEAD + 2}, (_, days) => addDays(today, days));
      await Promise.all(
        SAMPLE_HOSPITALS.map(hospital => {
          const usual = hospital.departments.flatMap(department =>
            dates.flatMap(date => sampleClinics(hospital.id, department, date)),
          );
          const extra = [...extraClinics.values()].filter(({hospitalId}) => hospitalId === hospital.id);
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
