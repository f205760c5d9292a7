import {createNotFoundError, requireFound} from '../../domain/errors';
import type {NewVehicle, Vehicle} from '../../domain/records/schemas';
import {
  createVehicleMismatchError,
  formatPlate,
  requireVehicleCapacity,
} from '../../domain/records/vehicles';
import {DAY} from '../../domain/time';
import type {VerifiedResident} from '../account/sessions';
import type {Db} from '../db/connect';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';

interface VehicleRow {
  id: string;
  sequence: number;
  user_id: string;
  plate: string;
  vin_encrypted: Buffer;
}

const MISMATCH_LIMIT: RateLimit = {
  name: 'vehicle_mismatches',
  max: 10,
  period: DAY,
  reason: {
    en: 'After 10 plates and VINs that don’t match, adding vehicles waits a day.',
    zh: '车牌号与车架号已有 10 次不一致，请一天后再添加。',
  },
};

const queryVehicles = (db: Db) => db<VehicleRow>('vehicles');

export const createVehicles = (services: Services) => {
  const {db, vault, upstream, rateLimiter, privacy} = services;

  const toVehicle = (row: VehicleRow): Vehicle => ({
    id: row.id,
    userId: row.user_id,
    plate: row.plate,
    vinLast6: vault.decrypt(row.vin_encrypted),
  });

  const requireCapacity = async (trx: Db, userId: string, plate: string) =>
    requireVehicleCapacity(
      await queryVehicles(trx).where({user_id: userId}).select('plate'),
      plate,
    );

  const requireMatch = async (
    resident: VerifiedResident,
    vehicle: NewVehicle,
  ) => {
    const plate = formatPlate(vehicle.plate);
    const isMatch = await rateLimiter.consumeOnFailure(
      MISMATCH_LIMIT,
      // Keyed by person, so that recreating the account does not reset the count.
      resident.idHash.toString('hex'),
      async () => {
        await privacy.logAccess(db, resident.id, 'data_sent', {
          en: `Plate ${plate} and its VIN, to the traffic authority`,
          zh: `向交管部门核验车牌 ${plate} 及车架号`,
        });
        return upstream.records.matchVehicle(vehicle);
      },
    );
    if (!isMatch) {
      throw createVehicleMismatchError();
    }
  };

  return {
    async listVehicles(userId: string) {
      const rows = await queryVehicles(db)
        .where({user_id: userId})
        .orderBy('sequence');
      return rows.map(toVehicle);
    },

    async getVehicle(userId: string, id: string) {
      const row = await queryVehicles(db).where({id, user_id: userId}).first();
      return toVehicle(requireFound(row));
    },

    async addVehicle(resident: VerifiedResident, vehicle: NewVehicle) {
      const {plate, vinLast6} = vehicle;
      await requireCapacity(db, resident.id, plate);
      await requireMatch(resident, vehicle);

      return db.transaction(async trx => {
        // The row lock keeps concurrent additions within the limit.
        await trx('users').where({id: resident.id}).forNoKeyUpdate();
        await requireCapacity(trx, resident.id, plate);
        const [row] = await queryVehicles(trx)
          .insert({
            user_id: resident.id,
            plate,
            vin_encrypted: vault.encrypt(vinLast6),
          })
          .onConflict(['user_id', 'plate'])
          .merge(['vin_encrypted'])
          .returning('*');
        return toVehicle(requireFound(row));
      });
    },

    async removeVehicle(userId: string, id: string) {
      const deletedCount = await queryVehicles(db)
        .where({id, user_id: userId})
        .delete();
      if (deletedCount === 0) {
        throw createNotFoundError();
      }
    },
  };
};
