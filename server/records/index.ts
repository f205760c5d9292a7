import {recordEndpoints as endpoints} from '../../domain/records/endpoints';
import {createVehicleMismatchError} from '../../domain/records/vehicles';
import type {Services} from '../services';
import {createRecordReader} from './recordReader';
import {createVehicles} from './vehicles';

export const mountRecords = (services: Services) => {
  const {api, clock, privacy} = services;
  const reader = createRecordReader(services);
  const vehicles = createVehicles(services);

  // Vehicles are the only data that this area stores, and they cascade with the user.
  privacy.registerHandler({
    export: async ({id}) => ({vehicles: await vehicles.listVehicles(id)}),
  });

  api.addRoute(endpoints.getSocialInsurance, (_, context) =>
    reader.readSocialInsurance(context),
  );
  api.addRoute(endpoints.getMedicalInsurance, (_, context) =>
    reader.readMedicalInsurance(context),
  );
  api.addRoute(endpoints.getSpendDetail, ({id}, context) =>
    reader.readSpendDetail(id, context),
  );
  api.addRoute(endpoints.getProvidentFund, (_, context) =>
    reader.readProvidentFund(context),
  );

  api.addRoute(endpoints.listVehicles, async (_, {resident}) => ({
    items: await vehicles.listVehicles(resident.id),
  }));
  api.addRoute(endpoints.addVehicle, (vehicle, {resident}) =>
    vehicles.addVehicle(resident, vehicle),
  );
  api.addRoute(endpoints.removeVehicle, ({id}, {resident}) =>
    vehicles.removeVehicle(resident.id, id),
  );

  api.addRoute(endpoints.listViolations, async ({id}, context) => {
    const vehicle = await vehicles.getVehicle(context.resident.id, id);
    const {violations} = await reader.readViolations(vehicle, context);
    if (!violations) {
      throw createVehicleMismatchError();
    }
    return {items: violations, asOf: clock.now().toISOString()};
  });
  api.addRoute(endpoints.getViolationReport, async (_, context) => {
    const savedVehicles = await vehicles.listVehicles(context.resident.id);
    const items = await Promise.all(
      savedVehicles.map(vehicle => reader.readViolations(vehicle, context)),
    );
    return {items, asOf: clock.now().toISOString()};
  });
};
