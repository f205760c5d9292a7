import {maskIdNumber} from '../../domain/account/idNumber';
import type {patientCalls} from '../../domain/hospitals/calls';
import {patientIsSelf, patientMismatch, requireRoomForPatient} from '../../domain/hospitals/patients';
import type {Patient} from '../../domain/hospitals/schemas';
import {notFound, orNotFound} from '../../domain/refusal';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';

export type MemoryPatient = Patient & {idNumber: string};

const noSuchCarer = () => {
  throw notFound();
};

export const patientsInMemory = (memory: Memory) => {
  let saved: MemoryPatient[] = [];

  const patientsOf = (user: MemoryUser): MemoryPatient[] => [
    {...user, userId: user.id, name: user.realName ?? '', relation: 'self'},
    ...saved.filter(({userId}) => userId === user.id),
  ];
  const find = (user: MemoryUser, id: string) =>
    orNotFound(patientsOf(user).find(patient => patient.id === id));

  const handlers: Handlers<typeof patientCalls> = {
    list: (_, {user}) => ({items: patientsOf(user)}),

    async add(request, {user}) {
      const known = patientsOf(user).find(({idNumber}) => idNumber === request.idNumber);
      if (known?.relation === 'self') {
        throw patientIsSelf();
      }
      if ((await memory.reach('identity')).refusing) {
        throw patientMismatch();
      }
      if (known) {
        return Object.assign(known, request);
      }
      requireRoomForPatient(patientsOf(user).length - 1);
      const idNumberMasked = maskIdNumber(request.idNumber);
      const patient = {...request, id: memory.newId(), userId: user.id, idNumberMasked};
      saved.push(patient);
      return patient;
    },

    remove({id}, {user}) {
      if (find(user, id).relation === 'self') {
        throw patientIsSelf();
      }
      saved = saved.filter(patient => patient.id !== id);
    },

    carers: () => ({items: []}),
    blockCarer: noSuchCarer,
    allowCarer: noSuchCarer,
  };

  return {handlers, find};
};

export type MemoryPatients = ReturnType<typeof patientsInMemory>;
