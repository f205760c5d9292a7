import {getBirthDate} from '../../domain/account/idNumber';
import type {hospitalEndpoints} from '../../domain/hospitals/endpoints';
import * as rules from '../../domain/hospitals/rules';
import type {Appointment} from '../../domain/hospitals/schemas';
import {visitFeeWording} from '../../domain/hospitals/visitFee';
import type {Language} from '../../domain/language';
import {requireFound} from '../../domain/errors';
import {addMilliseconds} from '../../domain/time';
import {bookerOf, NOTIFICATIONS} from '../../server/hospitals/notices';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';
import type {MemoryPayments} from '../payments/memory';
import {
  createMemoryDirectory,
  shownDepartment,
  shownHospital,
  type MemoryClinic,
} from './directoryMemory';
import type {MemoryPatient, MemoryPatients} from './patientsMemory';
import {SAMPLE_HOSPITALS} from './samples';

type Booking = Pick<
  Appointment,
  | 'id'
  | 'status'
  | 'paymentId'
  | 'refund'
  | 'checkInCode'
  | 'createdAt'
  | 'holdExpiresAt'
> & {clinic: MemoryClinic; patient: MemoryPatient};

export const createMemoryHospitals = (
  memory: Memory,
  patients: MemoryPatients,
  payments: MemoryPayments,
): Handlers<typeof hospitalEndpoints> => {
  const {clock} = memory;
  const directory = createMemoryDirectory(memory);
  const bookings: Booking[] = [];
  const openDays = () => rules.bookingWindow(clock.now(), '07:00');
  const isActive = ({status, clinic}: Booking) =>
    rules.isActive(status, clinic.date, clock.now());
  const madeBy = (user: MemoryUser) =>
    bookings.filter(({patient}) => patient.userId === user.id);
  const find = (user: MemoryUser, id: string) =>
    requireFound(madeBy(user).find(each => each.id === id));

  const slotOf = (clinic: MemoryClinic, language: Language) => ({
    ...directory.slotOf(clinic, language),
    remaining:
      clinic.capacity -
      bookings.filter(each => each.clinic === clinic && isActive(each)).length,
  });

  const shown = (
    {clinic, ...booking}: Booking,
    language: Language,
  ): Appointment => ({
    ...booking,
    slotId: clinic.id,
    patientId: booking.patient.id,
    checkInCode: booking.status === 'booked' ? booking.checkInCode : '',
    feeFen: clinic.feeFen,
    bookedByOther: false,
    slot: slotOf(clinic, language),
    hospital: shownHospital(clinic.department.hospital, language),
    location: clinic.department.location[language],
  });

  memory.onBeforeRequest(() => {
    for (const booking of bookings) {
      if (
        booking.status === 'pending_payment' &&
        clock.now() >= new Date(booking.holdExpiresAt)
      ) {
        booking.status = 'expired';
        memory.notify(
          NOTIFICATIONS.expired,
          bookerOf({id: booking.id, user_id: booking.patient.userId}),
        );
      }
    }
  });

  payments.registerPayable('appointment', ({refId}, user) => {
    const booking = find(user, refId);
    const {clinic, patient, status} = booking;
    rules.requirePayable(status, new Date(booking.holdExpiresAt), clock.now());
    return {
      ...visitFeeWording(
        clinic.department.hospital.name,
        patient.name,
        clinic.date,
      ),
      amountFen: clinic.feeFen,
      subjectKey: refId,
      payBy: new Date(booking.holdExpiresAt),
      onPaid: paymentId =>
        Object.assign(booking, {status: 'booked', paymentId}),
    };
  });

  return {
    async listHospitals(_, {language}) {
      await memory.applyFault('hospitals');
      return {
        items: SAMPLE_HOSPITALS.map(hospital =>
          shownHospital(hospital, language),
        ),
      };
    },

    listDepartments: ({id}, {language}) => ({
      items: directory.departments
        .filter(({hospital}) => hospital.id === id)
        .map(department => shownDepartment(department, language)),
    }),

    listDoctors({id}, {language}) {
      const {doctors, hospital} = directory.findDepartment(id);
      return {
        items: doctors.map(({code, name, title, specialty}) => ({
          id: directory.idOf(hospital, code),
          departmentId: id,
          name: name[language],
          title: title[language],
          specialty: specialty[language],
        })),
      };
    },

    listSlots({id}, {language}) {
      const department = directory.findDepartment(id);
      const days = openDays();
      return {
        ...days,
        hospital: shownHospital(department.hospital, language),
        department: shownDepartment(department, language),
        items: directory
          .clinicsOf(department, days.firstDate)
          .map(clinic => slotOf(clinic, language))
          .filter(
            slot =>
              slot.date <= days.lastDate && new Date(slot.endsAt) > clock.now(),
          ),
      };
    },

    createAppointment({slotId, patientId}, {user, language}) {
      const now = clock.now();
      const clinic = directory.findClinic(slotId);
      const patient = patients.find(user, patientId);
      const slot = slotOf(clinic, language);
      const refusal = rules.bookingRefusal({
        ...clinic.department,
        ...slot,
        now,
        endsAt: new Date(slot.endsAt),
        lastOpenDate: openDays().lastDate,
        birthDate: getBirthDate(patient.idNumber),
        lapsesToday: 0,
        refusalsToday: 0,
        others: bookings
          .filter(
            other =>
              other.patient.idNumber === patient.idNumber && isActive(other),
          )
          .map(other => ({
            active: true,
            visible: other.patient.userId === user.id,
            sameDepartmentAndDay:
              other.clinic.department === clinic.department &&
              other.clinic.date === clinic.date,
          })),
      });
      if (refusal) {
        throw refusal;
      }
      const booking: Booking = {
        id: memory.generateId(),
        clinic,
        patient,
        status: clinic.feeFen > 0 ? 'pending_payment' : 'booked',
        checkInCode: rules.makeCheckInCode(limit =>
          Math.floor(Math.random() * limit),
        ),
        createdAt: now.toISOString(),
        holdExpiresAt: addMilliseconds(now, rules.HOLD_LIFETIME).toISOString(),
      };
      bookings.unshift(booking);
      return shown(booking, language);
    },

    listAppointments: ({when}, {user, language}) => ({
      items: madeBy(user)
        .filter(booking => !when || isActive(booking) === (when === 'upcoming'))
        .map(booking => shown(booking, language)),
    }),

    getAppointment: ({id}, {user, language}) => shown(find(user, id), language),

    cancelAppointment({id}, {user, language}) {
      const booking = find(user, id);
      if (rules.canCancel(booking.status, booking.clinic.date, clock.now())) {
        Object.assign(booking, {
          status: 'cancelled',
          refund: booking.paymentId && 'refunded',
        });
        payments.release(({refId}) => refId === id);
      } else if (booking.status === 'booked') {
        throw rules.tooLateToCancel();
      }
      return shown(booking, language);
    },
  };
};
