import {maskIdNumber} from '../../domain/account/idNumber';
import {createNotFoundError, requireFound} from '../../domain/errors';
import type {patientEndpoints} from '../../domain/hospitals/endpoints';
import {
  createPatientIsSelfError,
  createPatientMismatchError,
  requirePatientCapacity,
} from '../../domain/hospitals/patients';
import type {Patient} from '../../domain/hospitals/schemas';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';

export type MemoryPatient = Patient & {idNumber: string; isRemoved?: boolean};

const throwNotFound = () => {
  throw createNotFoundError();
};

export const createMemoryPatients = (memory: Memory) => {
  const savedPatients: MemoryPatient[] = [];

  const listPatients = (user: MemoryUser): MemoryPatient[] => [
    {...user, userId: user.id, name: user.realName ?? '', relation: 'self'},
    ...savedPatients.filter(
      ({userId, isRemoved}) => userId === user.id && !isRemoved,
    ),
  ];
  const getPatient = (user: MemoryUser, id: string) =>
    requireFound(listPatients(user).find(patient => patient.id === id));

  const handlers: Handlers<typeof patientEndpoints> = {
    listPatients: (_, {user}) => ({items: listPatients(user)}),

    async addPatient(request, {user}) {
      const existing = listPatients(user).find(
        ({idNumber}) => idNumber === request.idNumber,
      );
      if (existing?.relation === 'self') {
        throw createPatientIsSelfError();
      }
      if ((await memory.applyFault('identity')).shouldReject) {
        throw createPatientMismatchError();
      }
      if (existing) {
        return Object.assign(existing, request);
      }
      requirePatientCapacity(listPatients(user).length - 1);
      const patient = {
        ...request,
        id: memory.generateId(),
        userId: user.id,
        idNumberMasked: maskIdNumber(request.idNumber),
      };
      savedPatients.push(patient);
      return patient;
    },

    removePatient({id}, {user}) {
      const patient = getPatient(user, id);
      if (patient.relation === 'self') {
        throw createPatientIsSelfError();
      }
      patient.isRemoved = true;
    },

    listCarers: () => ({items: []}),
    blockCarer: throwNotFound,
    allowCarer: throwNotFound,
  };

  return {handlers, getPatient};
};

export type MemoryPatients = ReturnType<typeof createMemoryPatients>;
