import {AppError, UNAVAILABLE} from '../../domain/errors';
import type {NewVehicle} from '../../domain/records/schemas';
import {toRegionalDate, type Clock, type LocalDate} from '../../domain/time';
import type {AddBackOfficeRoute} from '../backOffice/endpoint';
import {
  recordsBackOffice,
  type HolderId,
  type HolderMode,
  type LARGE_HISTORY,
} from './backOffice';
import {
  generateContributions,
  generateFund,
  generateJobs,
} from './sampleEmployment';
import {generateSpending} from './sampleSpending';
import {generateViolations, SAMPLE_VEHICLES} from './sampleViolations';

export interface RegisteredVehicle extends NewVehicle {
  violationCount: number;
  registeredOn: LocalDate;
}

export const createOutageError = () =>
  new AppError(503, 'unavailable', UNAVAILABLE);

/** Caches the latest result, so that the pages of one record do not each regenerate it. */
const memoizeLatest = <Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
) => {
  let latest: {key: string; result: Result} | undefined;
  return (...args: Args) => {
    const key = JSON.stringify(args);
    if (latest?.key !== key) {
      latest = {key, result: compute(...args)};
    }
    return latest.result;
  };
};

/** The holders' data and back-office routes, shared by the fake servers and the in-memory Api. */
export const createHolderFixtures = (
  {clock, addRoute}: {clock: Clock; addRoute: AddBackOfficeRoute},
  vehiclesByPlate = new Map<string, RegisteredVehicle>(),
) => {
  const modes: Partial<Record<HolderId, HolderMode>> = {};
  // Not persisted, because its keys are ID numbers.
  const historySizes = new Map<string, typeof LARGE_HISTORY>();
  const generateSpendingOnce = memoizeLatest(generateSpending);
  const getToday = () => toRegionalDate(clock.now());

  const registerVehicle = (vehicle: (typeof SAMPLE_VEHICLES)[number]) => {
    vehiclesByPlate.set(vehicle.plate, {...vehicle, registeredOn: getToday()});
    return vehicle;
  };
  SAMPLE_VEHICLES.filter(({plate}) => !vehiclesByPlate.has(plate)).forEach(
    registerVehicle,
  );

  addRoute(recordsBackOffice.registerVehicle, registerVehicle);
  addRoute(recordsBackOffice.getHolderState, () => ({
    vehicles: [...vehiclesByPlate.values()],
    modes,
  }));
  addRoute(recordsBackOffice.setHolderMode, ({holderId, mode}) => {
    modes[holderId] = mode;
  });
  addRoute(recordsBackOffice.setHistorySize, ({idNumber, ...size}) => {
    historySizes.set(idNumber, size);
  });

  const getJobs = (idNumber: string) =>
    generateJobs(
      idNumber,
      getToday(),
      historySizes.get(idNumber)?.contributionYears,
    );

  return {
    getMode: (holderId: HolderId) => modes[holderId] ?? 'ok',
    getContributions: (idNumber: string) =>
      generateContributions(getJobs(idNumber)),
    getFund: (idNumber: string) => generateFund(getJobs(idNumber)),
    getSpending: (idNumber: string) =>
      generateSpendingOnce(
        idNumber,
        getToday(),
        historySizes.get(idNumber)?.spendCount,
      ),

    /** Undefined unless `plate` is registered with `vinLast6`. */
    findViolations({plate, vinLast6}: NewVehicle) {
      const vehicle = vehiclesByPlate.get(plate);
      return vehicle?.vinLast6 === vinLast6
        ? generateViolations(
            plate,
            vehicle.violationCount,
            vehicle.registeredOn,
          )
        : undefined;
    },
  };
};
