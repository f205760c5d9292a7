import type {
  HolderSpend,
  HolderSpendDetail,
} from '../../domain/records/responses';
import type {SpendCategory} from '../../domain/records/schemas';
import {addDays, type LocalDate} from '../../domain/time';
import {createSeededRandom} from '../samples/random';

const PHARMACIES = [
  {zh: '惠民大药房（运河店）', en: 'Huimin Pharmacy'},
  {zh: '百草堂药店', en: 'Baicao Pharmacy'},
];
const HOSPITALS = [
  {zh: '市第一人民医院', en: 'First People’s Hospital'},
  {zh: '湖滨区中心医院', en: 'Lakeside Central Hospital'},
];

const defineProduct = (zh: string, en: string, priceFen: number, max = 1) => ({
  name: {zh, en},
  priceFen,
  maxQuantity: max,
});

const CATEGORY_SAMPLES = {
  pharmacy: {
    places: PHARMACIES,
    insurerShare: 0,
    products: [
      defineProduct('苯磺酸氨氯地平片', 'Amlodipine tablets', 2860, 3),
      defineProduct('布洛芬缓释胶囊', 'Ibuprofen capsules', 1990, 2),
      defineProduct('板蓝根颗粒', 'Banlangen granules', 1450, 2),
      defineProduct('碳酸钙 D3 片', 'Calcium and vitamin D3', 5680),
    ],
  },
  outpatient: {
    places: HOSPITALS,
    insurerShare: 0.6,
    products: [
      defineProduct('门诊诊查费', 'Consultation', 1500),
      defineProduct('血常规', 'Full blood count', 2200),
      defineProduct('心电图', 'Electrocardiogram', 3600),
      defineProduct('腹部彩超', 'Abdominal ultrasound', 12_000),
      defineProduct('阿莫西林胶囊', 'Amoxicillin capsules', 1275, 3),
    ],
  },
  inpatient: {
    places: HOSPITALS,
    insurerShare: 0.8,
    products: [
      defineProduct(
        '床位及护理费（日）',
        'Bed and nursing, per day',
        14_500,
        7,
      ),
      defineProduct('CT 平扫', 'CT scan', 26_000),
      defineProduct('生化全套', 'Blood chemistry panel', 31_850, 2),
      defineProduct('手术及麻醉费', 'Surgery and anaesthesia', 386_000),
    ],
  },
} satisfies Record<SpendCategory, object>;

/** Short histories are spread over about this many days. */
const HISTORY_DAYS = 400;

const generateSpend = (idNumber: string, date: LocalDate) => {
  const random = createSeededRandom(`spend ${idNumber} ${date}`);
  const category = random.chance(0.05)
    ? 'inpatient'
    : random.pick(['pharmacy', 'outpatient'] as const);
  const {places, insurerShare, products} = CATEGORY_SAMPLES[category];
  const items = products
    .filter((_, index) => index === 0 || random.chance(0.6))
    .map(({name, priceFen, maxQuantity}, index) => {
      const quantity = random.between(1, maxQuantity);
      return {id: `${index}`, name, quantity, amountFen: priceFen * quantity};
    });
  const amountFen = items.reduce((sum, item) => sum + item.amountFen, 0);
  const insurerPaidFen = Math.round(amountFen * insurerShare);
  const selfPaidFen = Math.round(insurerPaidFen / 10);

  const spend: HolderSpend = {
    id: `spend-${date}`,
    date: `${date}T${random.between(10, 17)}:${random.between(10, 59)}:00+08:00`,
    place: random.pick(places),
    amountFen,
    category,
    refunded: random.chance(0.12),
  };
  const detail: HolderSpendDetail = {
    items,
    insurerPaidFen,
    selfPaidFen,
    accountPaidFen: amountFen - insurerPaidFen - selfPaidFen,
  };
  return {spend, detail};
};

/** At most one entry a day, seeded by its date so that it stays the same as the clock advances. */
export const generateSpending = (
  idNumber: string,
  today: LocalDate,
  spendCount = 40,
) => {
  const items: HolderSpend[] = [];
  const detailsById = new Map<string, HolderSpendDetail>();
  for (let daysAgo = 1; items.length < spendCount; daysAgo++) {
    const date = addDays(today, -daysAgo);
    const random = createSeededRandom(`visit ${idNumber} ${date}`);
    if (random.chance(spendCount / HISTORY_DAYS)) {
      const {spend, detail} = generateSpend(idNumber, date);
      items.push(spend);
      detailsById.set(spend.id, detail);
    }
  }
  const balanceFen = createSeededRandom(idNumber).between(80_000, 1_800_000);
  // Oldest first, because holders guarantee no order and the server must sort.
  return {account: {balanceFen, items: items.reverse()}, detailsById};
};
