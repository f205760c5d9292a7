import {getBirthDate} from '../../domain/account/idNumber';
import type {AppError} from '../../domain/errors';
import type {BookingState} from '../../domain/hospitals/booking';
import {isLimitError} from '../../domain/hospitals/errors';
import {getBookingWindow, isActive} from '../../domain/hospitals/rules';
import type {
  Appointment,
  Hospital,
  Slot,
  WaitlistEntry,
} from '../../domain/hospitals/schemas';
import type {Language} from '../../domain/language';
import {toRegionalDate} from '../../domain/time';
import type {Memory} from '../memory/memory';
import {createClinicStore} from './clinicStore';
import type {MemoryPatient} from './patientsMemory';
import type {SampleHospital} from './samples';

export interface MemoryVisit {
  id: string;
  slotId: string;
  patient: MemoryPatient;
}

export type MemoryAppointment = MemoryVisit &
  Omit<Appointment, 'slot' | 'hospital' | 'patientId' | 'location'>;

export type MemoryEntry = MemoryVisit &
  Pick<WaitlistEntry, 'status' | 'expiresAt'>;

export const toHospital = (
  hospital: SampleHospital,
  language: Language,
): Hospital => ({
  ...hospital,
  name: hospital.name[language],
  district: hospital.district[language],
  address: hospital.address[language],
});

const createMemoryClinicStore = (memory: Memory) => {
  const idsByKey: Record<string, string> = {};
  const getId = (...parts: string[]) =>
    (idsByKey[parts.join(' ')] ??= memory.generateId());
  return createClinicStore({
    deriveIds: hospitalId => ({
      getDepartmentId: code => getId(hospitalId, 'department', code),
      getDoctorId: (departmentCode, code) =>
        getId(hospitalId, departmentCode, code),
      getSlotId: code => getId(hospitalId, 'slot', code),
    }),
    generateCode: memory.generateId,
    changedClinics: new Map(),
    addRoute: memory.addRoute,
  });
};

/** The fixtures that the in-memory directory, appointments and waitlist share. */
export const createHospitalState = (memory: Memory) => {
  const clinics = createMemoryClinicStore(memory);
  const appointments: MemoryAppointment[] = [];
  /** In queue order. */
  const entries = new Set<MemoryEntry>();
  const dailyCounts: Record<
    string,
    Pick<BookingState, 'expiredHoldCount' | 'limitErrorCount'>
  > = {};

  const getWindow = () => getBookingWindow(memory.clock.now(), '07:00');

  const getDailyCounts = (userId: string) =>
    (dailyCounts[`${userId} ${toRegionalDate(memory.clock.now())}`] ??= {
      expiredHoldCount: 0,
      limitErrorCount: 0,
    });

  const listEntries = (slotId: string, status: MemoryEntry['status']) =>
    [...entries].filter(
      entry => entry.slotId === slotId && entry.status === status,
    );

  const findEntry = ({slotId, patient}: MemoryVisit) =>
    [...entries].find(
      entry => entry.slotId === slotId && entry.patient.id === patient.id,
    );

  const getSlot = (slotId: string, language: Language = 'zh'): Slot => {
    const slot = clinics.toUnbookedSlot(clinics.getClinic(slotId), language);
    const takenCount =
      listEntries(slotId, 'offered').length +
      appointments
        .filter(appointment => appointment.slotId === slotId)
        .filter(({status}) => status !== 'cancelled' && status !== 'expired')
        .length;
    return {...slot, remaining: Math.max(0, slot.remaining - takenCount)};
  };

  const getBookingState = (visit: MemoryVisit): BookingState => {
    const {id, slotId, patient} = visit;
    const now = memory.clock.now();
    const slot = getSlot(slotId);
    const otherBookings = appointments
      .filter(other => other.id !== id)
      .filter(other => other.patient.idNumber === patient.idNumber)
      .map(other => {
        const {departmentId, date} = clinics.getClinic(other.slotId);
        const isOtherActive = isActive(other.status, date, now);
        return {
          isVisible: other.patient.userId === patient.userId,
          isActive: isOtherActive,
          isSameDepartmentAndDay:
            (isOtherActive || other.status === 'attended') &&
            departmentId === slot.departmentId &&
            date === slot.date,
        };
      });
    return {
      ...clinics.getDepartment(slot.departmentId),
      ...getDailyCounts(patient.userId),
      ...slot,
      now,
      endsAt: new Date(slot.endsAt),
      isListed: !clinics.getClinic(slotId).isStopped,
      hasOffer: findEntry(visit)?.status === 'offered',
      lastOpenDate: getWindow().lastDate,
      birthDate: getBirthDate(patient.idNumber),
      otherBookings,
    };
  };

  return {
    clinics,
    appointments,
    entries,
    getWindow,
    getDailyCounts,
    listEntries,
    findEntry,
    getSlot,
    getBookingState,

    /** Throws the error that `findError` returns for `visit`, if any. */
    validateVisit(
      visit: MemoryVisit,
      findError: (state: BookingState) => AppError | undefined,
    ) {
      const error = findError(getBookingState(visit));
      if (isLimitError(error)) {
        getDailyCounts(visit.patient.userId).limitErrorCount++;
      }
      if (error) {
        throw error;
      }
    },

    getVisitDetails({slotId, patient}: MemoryVisit, language: Language) {
      const slot = getSlot(slotId, language);
      const {hospital, location} = clinics.getDepartment(slot.departmentId);
      return {
        patientId: patient.id,
        slot,
        hospital: toHospital(hospital, language),
        location: location[language],
      };
    },
  };
};

export type HospitalState = ReturnType<typeof createHospitalState>;
