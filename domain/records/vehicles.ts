import {AppError} from '../errors';
import {
  createFieldSchema,
  normalizeCode,
  type ParseResult,
} from '../validation';
import {findProvinceByPlate} from './provinces';

export const MAX_VEHICLES = 10;

const STANDARD_SERIAL = /^[A-Z\d]{4}[A-Z\d学挂港澳]$/;
const NEW_ENERGY_SERIAL = /^([A-Z][A-Z\d]{5}|[A-Z\d]{5}[A-Z])$/;

export const normalizePlate = (rawText: string): string =>
  normalizeCode(rawText).replace(/[.·•‧∙⋅・。]/g, '');

/** Prefixes a province's `abbreviation` unless `rawText` already starts with a Chinese character, as a pasted plate does. */
export const prefixProvince = (
  rawText: string,
  abbreviation: string,
): string =>
  /^[\u4e00-\u9fff]/.test(normalizePlate(rawText))
    ? rawText
    : `${abbreviation}${rawText}`;

export const parsePlate = (rawText: string): ParseResult => {
  const value = normalizePlate(rawText);
  const serial = value.slice(2);
  if (!findProvinceByPlate(value)) {
    return {
      errorMessage: {
        en: 'A plate starts with its province, such as 浙.',
        zh: '车牌号以省份简称开头，如“浙”。',
      },
    };
  }
  if (!/[A-Z]/.test(value.charAt(1))) {
    return {
      errorMessage: {
        en: 'A letter comes after the province, as in A12345.',
        zh: '省份简称后应为一位字母，如 A12345。',
      },
    };
  }
  if (/[IO]/.test(serial)) {
    return {
      errorMessage: {
        en: 'Plates don’t use the letters I or O. Try the digits 1 or 0.',
        zh: '车牌序号不使用字母 I 和 O，请试试数字 1 或 0。',
      },
    };
  }
  if (!STANDARD_SERIAL.test(serial) && !NEW_ENERGY_SERIAL.test(serial)) {
    return {
      errorMessage: {
        en: 'A plate has 5 letters or digits after its first letter, or 6 on a new-energy plate.',
        zh: '首位字母后应为 5 位字母或数字，新能源车牌为 6 位。',
      },
    };
  }
  return {value};
};

export const parseVinLast6 = (rawText: string): ParseResult => {
  const value = normalizeCode(rawText);
  if (/[IOQ]/.test(value)) {
    return {
      errorMessage: {
        en: 'A VIN doesn’t use the letters I, O or Q. Try the digits 1 or 0.',
        zh: '车架号不使用字母 I、O、Q，请试试数字 1 或 0。',
      },
    };
  }
  if (!/^[A-Z\d]{6}$/.test(value)) {
    return {
      errorMessage: {
        en: 'Enter the last 6 letters or digits of the VIN.',
        zh: '请输入车架号的最后 6 位字母或数字。',
      },
    };
  }
  return {value};
};

export const plateField = createFieldSchema(parsePlate);
export const vinLast6Field = createFieldSchema(parseVinLast6);

/** `浙A12345` as `浙A·12345`. */
export const formatPlate = (plate: string): string =>
  `${plate.slice(0, 2)}·${plate.slice(2)}`;

/** Throws if saving `plate` would exceed `MAX_VEHICLES`. Saving a plate again does not count. */
export const requireVehicleCapacity = (
  savedVehicles: {plate: string}[],
  plate: string,
): void => {
  const otherVehicles = savedVehicles.filter(saved => saved.plate !== plate);
  if (otherVehicles.length >= MAX_VEHICLES) {
    throw new AppError(422, 'vehicle_limit', {
      en: `You can save ${MAX_VEHICLES} vehicles. Remove one first.`,
      zh: `最多保存 ${MAX_VEHICLES} 辆车，请先删除一辆。`,
    });
  }
};

export const createVehicleMismatchError = () =>
  new AppError(422, 'vehicle_mismatch', {
    en: 'The traffic authority has no vehicle with this plate and VIN. Compare both with the vehicle licence.',
    zh: '交管部门未查到该车牌号与车架号对应的车辆，请对照行驶证检查。',
  });
