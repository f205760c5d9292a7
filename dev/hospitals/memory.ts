import type {hospitalEndpoints} from '../../domain/hospitals/endpoints';
import type {Handlers, Memory} from '../memory/memory';
import type {MemoryPayments} from '../payments/memory';
import {createMemoryAppointments} from './appointmentsMemory';
import {createMemoryDirectory} from './directoryMemory';
import {createHospitalState} from './memoryState';
import type {MemoryPatients} from './patientsMemory';
import {createMemoryWaitlist} from './waitlistMemory';

export const createMemoryHospitals = (
  memory: Memory,
  patients: MemoryPatients,
  payments: MemoryPayments,
): Handlers<typeof hospitalEndpoints> => {
  const state = createHospitalState(memory);
  return {
    ...createMemoryDirectory(memory, state),
    // Due tasks run in registration order, so holds expire before their places are offered.
    ...createMemoryAppointments(memory, state, patients, payments),
    ...createMemoryWaitlist(memory, state, patients),
  };
};
