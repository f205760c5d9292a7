import {maskIdNumber} from '../../domain/account/idNumber';
import type {patientEndpoints} from '../../domain/hospitals/endpoints';
import {
  patientIsSelf,
  patientMismatch,
  requireRoomForPatient,
} from '../../domain/hospitals/patients';
import type {Patient} from '../../domain/hospitals/schemas';
import {createNotFoundError, requireFound} from '../../domain/errors';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';

export type MemoryPatient = Patient & {idNumber: string};

const noSuchCarer = () => {
  throw createNotFoundError();
};

export const createMemoryPatients = (memory: Memory) => {
  let saved: MemoryPatient[] = [];

  const patientsOf = (user: MemoryUser): MemoryPatient[] => [
    {...user, userId: user.id, name: user.realName ?? '', relation: 'self'},
    ...saved.filter(({userId}) => userId === user.id),
  ];
  const find = (user: MemoryUser, id: string) =>
    requireFound(patientsOf(user).find(patient => patient.id === id));

  const handlers: Handlers<typeof patientEndpoints> = {
    listPatients: (_, {user}) => ({items: patientsOf(user)}),

    async addPatient(request, {user}) {
      const known = patientsOf(user).find(
        ({idNumber}) => idNumber === request.idNumber,
      );
      if (known?.relation === 'self') {
        throw patientIsSelf();
      }
      if ((await memory.applyFault('identity')).shouldReject) {
        throw patientMismatch();
      }
      if (known) {
        return Object.assign(known, request);
      }
      requireRoomForPatient(patientsOf(user).length - 1);
      const idNumberMasked = maskIdNumber(request.idNumber);
      const patient = {
        ...request,
        id: memory.generateId(),
        userId: user.id,
        idNumberMasked,
      };
      saved.push(patient);
      return patient;
    },

    removePatient({id}, {user}) {
      if (find(user, id).relation === 'self') {
        throw patientIsSelf();
      }
      saved = saved.filter(patient => patient.id !== id);
    },

    listCarers: () => ({items: []}),
    blockCarer: noSuchCarer,
    allowCarer: noSuchCarer,
  };

  return {handlers, find};
};

export type MemoryPatients = ReturnType<typeof createMemoryPatients>;
