import {requireFound} from '../../domain/errors';
import type {LocalizedText} from '../../domain/language';
import {
  buildMedicalInsurance,
  buildProvidentFund,
  buildSocialInsurance,
  buildSpendDetail,
  buildVehicleViolations,
} from '../../domain/records/responses';
import type {Vehicle} from '../../domain/records/schemas';
import {formatPlate} from '../../domain/records/vehicles';
import type {VerifiedResident} from '../account/sessions';
import type {RequestContext} from '../http/api';
import type {Services} from '../services';

/** Reads records from their holders without storing them. Each read is logged before it is returned. */
export const createRecordReader = (services: Services) => {
  const {db, clock, vault, privacy} = services;
  const holders = services.upstream.records;

  const toPerson = (resident: VerifiedResident) => ({
    fullName: resident.realName,
    idNumber: vault.decrypt(resident.idEncrypted),
  });

  const logRead = (resident: VerifiedResident, description: LocalizedText) =>
    privacy.logAccess(db, resident.id, 'record_read', description);

  return {
    async readSocialInsurance({resident, language}: RequestContext) {
      const rows = await holders.fetchContributions(toPerson(resident));
      await logRead(resident, {
        en: 'Social insurance contributions',
        zh: '社保缴费记录',
      });
      return buildSocialInsurance(rows, language, clock.now());
    },

    async readMedicalInsurance({resident, language}: RequestContext) {
      const account = await holders.fetchMedicalAccount(toPerson(resident));
      await logRead(resident, {
        en: 'Medical insurance balance and spending',
        zh: '医保余额与消费记录',
      });
      return buildMedicalInsurance(account, language, clock.now());
    },

    async readSpendDetail(id: string, {resident, language}: RequestContext) {
      const detail = requireFound(
        await holders.fetchSpendDetail(toPerson(resident), id),
      );
      await logRead(resident, {
        en: 'Itemised medical spending',
        zh: '医保消费明细',
      });
      return buildSpendDetail(detail, language, clock.now());
    },

    async readProvidentFund({resident, language}: RequestContext) {
      const fund = await holders.fetchFund(toPerson(resident));
      await logRead(resident, {
        en: 'Provident fund balance and deposits',
        zh: '公积金余额与缴存记录',
      });
      return buildProvidentFund(fund, language, clock.now());
    },

    async readViolations(
      vehicle: Vehicle,
      {resident, language}: RequestContext,
    ) {
      const violations = await holders.fetchViolations(vehicle);
      const plate = formatPlate(vehicle.plate);
      await logRead(resident, {
        en: `Traffic violations of ${plate}`,
        zh: `${plate} 的交通违法记录`,
      });
      return buildVehicleViolations(vehicle, violations, language);
    },
  };
};
