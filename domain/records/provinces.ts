/** `abbreviation` starts a plate; `code` starts the ID numbers issued there. */
export const PROVINCES = [
  {code: '11', abbreviation: '京', name: {zh: '北京', en: 'Beijing'}},
  {code: '12', abbreviation: '津', name: {zh: '天津', en: 'Tianjin'}},
  {code: '13', abbreviation: '冀', name: {zh: '河北', en: 'Hebei'}},
  {code: '14', abbreviation: '晋', name: {zh: '山西', en: 'Shanxi'}},
  {code: '15', abbreviation: '蒙', name: {zh: '内蒙古', en: 'Inner Mongolia'}},
  {code: '21', abbreviation: '辽', name: {zh: '辽宁', en: 'Liaoning'}},
  {code: '22', abbreviation: '吉', name: {zh: '吉林', en: 'Jilin'}},
  {code: '23', abbreviation: '黑', name: {zh: '黑龙江', en: 'Heilongjiang'}},
  {code: '31', abbreviation: '沪', name: {zh: '上海', en: 'Shanghai'}},
  {code: '32', abbreviation: '苏', name: {zh: '江苏', en: 'Jiangsu'}},
  {code: '33', abbreviation: '浙', name: {zh: '浙江', en: 'Zhejiang'}},
  {code: '34', abbreviation: '皖', name: {zh: '安徽', en: 'Anhui'}},
  {code: '35', abbreviation: '闽', name: {zh: '福建', en: 'Fujian'}},
  {code: '36', abbreviation: '赣', name: {zh: '江西', en: 'Jiangxi'}},
  {code: '37', abbreviation: '鲁', name: {zh: '山东', en: 'Shandong'}},
  {code: '41', abbreviation: '豫', name: {zh: '河南', en: 'Henan'}},
  {code: '42', abbreviation: '鄂', name: {zh: '湖北', en: 'Hubei'}},
  {code: '43', abbreviation: '湘', name: {zh: '湖南', en: 'Hunan'}},
  {code: '44', abbreviation: '粤', name: {zh: '广东', en: 'Guangdong'}},
  {code: '45', abbreviation: '桂', name: {zh: '广西', en: 'Guangxi'}},
  {code: '46', abbreviation: '琼', name: {zh: '海南', en: 'Hainan'}},
  {code: '50', abbreviation: '渝', name: {zh: '重庆', en: 'Chongqing'}},
  {code: '51', abbreviation: '川', name: {zh: '四川', en: 'Sichuan'}},
  {code: '52', abbreviation: '贵', name: {zh: '贵州', en: 'Guizhou'}},
  {code: '53', abbreviation: '云', name: {zh: '云南', en: 'Yunnan'}},
  {code: '54', abbreviation: '藏', name: {zh: '西藏', en: 'Xizang'}},
  {code: '61', abbreviation: '陕', name: {zh: '陕西', en: 'Shaanxi'}},
  {code: '62', abbreviation: '甘', name: {zh: '甘肃', en: 'Gansu'}},
  {code: '63', abbreviation: '青', name: {zh: '青海', en: 'Qinghai'}},
  {code: '64', abbreviation: '宁', name: {zh: '宁夏', en: 'Ningxia'}},
  {code: '65', abbreviation: '新', name: {zh: '新疆', en: 'Xinjiang'}},
] as const;

export type Province = (typeof PROVINCES)[number];

export const findProvinceByPlate = (plate: string): Province | undefined =>
  PROVINCES.find(({abbreviation}) => plate.startsWith(abbreviation));

/** Accepts a masked `idNumber`, whose first digits are readable. */
export const findProvinceByIdNumber = (
  idNumber: string,
): Province | undefined =>
  PROVINCES.find(({code}) => idNumber.startsWith(code));
