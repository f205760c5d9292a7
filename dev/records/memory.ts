import {requireFound} from '../../domain/errors';
import type {Language} from '../../domain/language';
import type {recordEndpoints} from '../../domain/records/endpoints';
import {
  buildMedicalInsurance,
  buildProvidentFund,
  buildSocialInsurance,
  buildSpendDetail,
  buildVehicleViolations,
} from '../../domain/records/responses';
import type {Vehicle} from '../../domain/records/schemas';
import {
  createVehicleMismatchError,
  requireVehicleCapacity,
} from '../../domain/records/vehicles';
import type {Handlers, Memory} from '../memory/memory';
import {FAILURE_MODES, type HolderId} from './backOffice';
import {createHolderFixtures, createOutageError} from './holderFixtures';

export const createMemoryRecords = (
  memory: Memory,
): Handlers<typeof recordEndpoints> => {
  const {clock} = memory;
  const fixtures = createHolderFixtures(memory);
  const vehiclesById = new Map<string, Vehicle>();

  const listVehicles = (userId: string) =>
    [...vehiclesById.values()].filter(vehicle => vehicle.userId === userId);
  const getVehicle = (userId: string, id: string) =>
    requireFound(listVehicles(userId).find(vehicle => vehicle.id === id));

  /** Returns `record` unless a fault or the holder's mode prevents it. */
  const readRecord = async <Data>(holderId: HolderId, record: Data) => {
    const {shouldReject} = await memory.applyFault('records');
    const mode = fixtures.getMode(holderId);
    if (shouldReject || FAILURE_MODES.some(failure => failure === mode)) {
      throw createOutageError();
    }
    return mode === 'not_found' ? undefined : record;
  };

  const readViolations = async (vehicle: Vehicle, language: Language) =>
    buildVehicleViolations(
      vehicle,
      await readRecord('traffic', fixtures.findViolations(vehicle)),
      language,
    );

  return {
    async getSocialInsurance(_, {user, language}) {
      const rows = await readRecord(
        'social_insurance',
        fixtures.getContributions(user.idNumber),
      );
      return buildSocialInsurance(rows, language, clock.now());
    },

    async getMedicalInsurance(_, {user, language}) {
      const account = await readRecord(
        'medical_insurance',
        fixtures.getSpending(user.idNumber).account,
      );
      return buildMedicalInsurance(account, language, clock.now());
    },

    async getSpendDetail({id}, {user, language}) {
      const detail = await readRecord(
        'medical_insurance',
        fixtures.getSpending(user.idNumber).detailsById.get(id),
      );
      return buildSpendDetail(requireFound(detail), language, clock.now());
    },

    async getProvidentFund(_, {user, language}) {
      const fund = await readRecord(
        'provident_fund',
        fixtures.getFund(user.idNumber),
      );
      return buildProvidentFund(fund, language, clock.now());
    },

    getViolationReport: async (_, {user, language}) => ({
      items: await Promise.all(
        listVehicles(user.id).map(vehicle => readViolations(vehicle, language)),
      ),
      asOf: clock.now().toISOString(),
    }),

    async listViolations({id}, {user, language}) {
      const vehicle = getVehicle(user.id, id);
      const {violations} = await readViolations(vehicle, language);
      if (!violations) {
        throw createVehicleMismatchError();
      }
      return {items: violations, asOf: clock.now().toISOString()};
    },

    listVehicles: (_, {user}) => ({items: listVehicles(user.id)}),

    async addVehicle(request, {user}) {
      const {shouldReject} = await memory.applyFault('records');
      if (fixtures.getMode('traffic') === 'down') {
        throw createOutageError();
      }
      const savedVehicles = listVehicles(user.id);
      requireVehicleCapacity(savedVehicles, request.plate);
      if (shouldReject || !fixtures.findViolations(request)) {
        throw createVehicleMismatchError();
      }
      const id =
        savedVehicles.find(({plate}) => plate === request.plate)?.id ??
        memory.generateId();
      const vehicle = {...request, id, userId: user.id};
      vehiclesById.set(id, vehicle);
      return vehicle;
    },

    removeVehicle({id}, {user}) {
      vehiclesById.delete(getVehicle(user.id, id).id);
    },
  };
};
