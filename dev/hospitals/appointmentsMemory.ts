import {requireFound} from '../../domain/errors';
import {findBookingError} from '../../domain/hospitals/booking';
import type {hospitalEndpoints} from '../../domain/hospitals/endpoints';
import {createCancelDeadlineError} from '../../domain/hospitals/errors';
import * as rules from '../../domain/hospitals/rules';
import type {Appointment} from '../../domain/hospitals/schemas';
import {describeVisitFee} from '../../domain/hospitals/visitFee';
import type {Language} from '../../domain/language';
import {addMilliseconds} from '../../domain/time';
import {
  createStopNotifications,
  NOTIFICATIONS,
  toAppointmentRecipient,
} from '../../server/hospitals/notifications';
import type {NotificationTemplate} from '../../server/notifications/notifier';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';
import type {MemoryPayments} from '../payments/memory';
import {hospitalBackOffice} from './backOffice';
import type {
  HospitalState,
  MemoryAppointment,
  MemoryVisit,
} from './memoryState';
import type {MemoryPatients} from './patientsMemory';

const generateCheckInCode = () =>
  rules.encodeCheckInCode(
    new Uint8Array(rules.CHECK_IN_CODE_LENGTH).map(() => Math.random() * 256),
  );

export const createMemoryAppointments = (
  memory: Memory,
  state: HospitalState,
  patients: MemoryPatients,
  payments: MemoryPayments,
) => {
  const {clock} = memory;
  const {appointments, clinics} = state;

  const listUserAppointments = (user: MemoryUser) =>
    appointments.filter(({patient}) => patient.userId === user.id);

  const getUserAppointment = (user: MemoryUser, appointmentId: string) =>
    requireFound(
      listUserAppointments(user).find(({id}) => id === appointmentId),
    );

  const toAppointment = (
    appointment: MemoryAppointment,
    language: Language,
  ): Appointment => ({
    ...appointment,
    ...state.getVisitDetails(appointment, language),
    checkInCode: appointment.status === 'booked' ? appointment.checkInCode : '',
  });

  const notifyOwner = (
    {id, patient}: MemoryAppointment,
    template: NotificationTemplate,
  ) =>
    memory.notify(
      template,
      toAppointmentRecipient({id, user_id: patient.userId}),
    );

  const reservePlace = (visit: MemoryVisit) => {
    state.validateVisit(visit, findBookingError);
    const entry = state.findEntry(visit);
    if (entry) {
      state.entries.delete(entry);
    }
  };

  const cancelAndRefund = (appointment: MemoryAppointment) => {
    appointment.status = 'cancelled';
    appointment.refund = appointment.paymentId ? 'refunded' : undefined;
    payments.release(({refId}) => refId === appointment.id);
  };

  const endIfDue = (appointment: MemoryAppointment) => {
    const {status, slotId, holdExpiresAt, patient} = appointment;
    const {date, isStopped} = clinics.getClinic(slotId);
    if (isStopped && rules.isActive(status, date, clock.now())) {
      cancelAndRefund(appointment);
      appointment.cancelledByHospital = true;
      notifyOwner(appointment, createStopNotifications(date).appointment);
    } else if (
      status === 'pending_payment' &&
      clock.now() >= new Date(holdExpiresAt)
    ) {
      appointment.status = 'expired';
      state.getDailyCounts(patient.userId).expiredHoldCount++;
      notifyOwner(appointment, NOTIFICATIONS.holdExpired);
    }
  };

  memory.onBeforeRequest(() => appointments.forEach(endIfDue));

  payments.registerPayable('appointment', ({refId}, user) => {
    const appointment = getUserAppointment(user, refId);
    const {date, departmentId} = clinics.getClinic(appointment.slotId);
    const {hospital} = clinics.getDepartment(departmentId);
    const holdExpiresAt = new Date(appointment.holdExpiresAt);
    rules.requirePayable(appointment.status, holdExpiresAt, clock.now());
    return {
      ...describeVisitFee(hospital.name, appointment.patient.name, date),
      amountFen: appointment.feeFen,
      subjectKey: refId,
      payBy: holdExpiresAt,
      onPaid(paymentId) {
        appointment.status = 'booked';
        appointment.paymentId = paymentId;
        notifyOwner(appointment, NOTIFICATIONS.booked);
      },
    };
  });

  const listBooked = () =>
    appointments.filter(({status}) => status === 'booked');

  memory.addRoute(hospitalBackOffice.bookings, () => ({
    items: listBooked().map(({id, slotId, checkInCode}) => ({
      appointmentId: id,
      slot: clinics.toUnbookedSlot(clinics.getClinic(slotId), 'en'),
      checkInCode,
    })),
  }));

  memory.addRoute(
    hospitalBackOffice.reportVisit,
    ({appointmentId, outcome}) => {
      const appointment = requireFound(
        listBooked().find(({id}) => id === appointmentId),
      );
      appointment.status = outcome;
      notifyOwner(appointment, NOTIFICATIONS[outcome]);
    },
  );

  return {
    createAppointment({slotId, patientId}, {user, language}) {
      const now = clock.now();
      const {feeFen} = clinics.getClinic(slotId);
      const appointment: MemoryAppointment = {
        id: memory.generateId(),
        slotId,
        patient: patients.getPatient(user, patientId),
        status: feeFen > 0 ? 'pending_payment' : 'booked',
        feeFen,
        checkInCode: generateCheckInCode(),
        createdAt: now.toISOString(),
        holdExpiresAt: addMilliseconds(now, rules.HOLD_LIFETIME).toISOString(),
        bookedByOther: false,
        cancelledByHospital: false,
      };
      reservePlace(appointment);
      appointments.unshift(appointment);
      return toAppointment(appointment, language);
    },

    listAppointments: ({when}, {user, language}) => ({
      items: listUserAppointments(user)
        .map(appointment => toAppointment(appointment, language))
        .filter(
          appointment =>
            !when ||
            rules.isUpcoming(appointment, clock.now()) ===
              (when === 'upcoming'),
        ),
    }),

    getAppointment: ({id}, {user, language}) =>
      toAppointment(getUserAppointment(user, id), language),

    cancelAppointment({id}, {user, language}) {
      const appointment = getUserAppointment(user, id);
      const {status, slotId} = appointment;
      if (
        rules.canCancel(status, clinics.getClinic(slotId).date, clock.now())
      ) {
        cancelAndRefund(appointment);
      } else if (status !== 'cancelled' && status !== 'expired') {
        throw createCancelDeadlineError();
      }
      return toAppointment(appointment, language);
    },

    rescheduleAppointment({id, slotId}, {user, language}) {
      const appointment = getUserAppointment(user, id);
      if (appointment.slotId !== slotId || appointment.status !== 'booked') {
        rules.requireReschedulable(
          {...clinics.getClinic(appointment.slotId), ...appointment},
          clinics.getClinic(slotId),
          clock.now(),
        );
        reservePlace({...appointment, slotId});
        appointment.slotId = slotId;
      }
      return toAppointment(appointment, language);
    },
  } satisfies Partial<Handlers<typeof hospitalEndpoints>>;
};
