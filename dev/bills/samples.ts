import type {UtilityBill} from '../../domain/bills/descriptions';
import {addDays, toRegionalDate} from '../../domain/time';
import {SAMPLE_PEOPLE} from '../samples/people';
import {createSeededRandom} from '../samples/random';
import type {UtilityAccount} from './backOffice';

const {daughter, mother} = SAMPLE_PEOPLE;

export const SAMPLE_ACCOUNTS: (UtilityAccount & {holderName: string})[] = [
  {
    type: 'water',
    accountNo: '057188426610',
    dueFen: 8640,
    holderName: daughter.fullName,
  },
  {
    type: 'water',
    accountNo: '057188420935',
    dueFen: 0,
    holderName: mother.fullName,
  },
  {
    type: 'gas',
    accountNo: '3302716458',
    dueFen: 13_215,
    holderName: daughter.fullName,
  },
  {
    type: 'gas',
    accountNo: '3302709921',
    dueFen: -4000,
    holderName: mother.fullName,
  },
  {
    type: 'cable',
    accountNo: '82716034',
    dueFen: 1990,
    holderName: mother.fullName,
  },
];

const HOLDER_NAMES_BY_NUMBER = new Map([
  ...SAMPLE_ACCOUNTS.map(
    ({accountNo, holderName}) => [accountNo, holderName] as const,
  ),
  ...Object.values(SAMPLE_PEOPLE).map(
    ({phone, fullName}) => [phone, fullName] as const,
  ),
]);

const PROVIDERS = {
  water: {zh: '清河市水务集团', en: 'Qinghe Water'},
  gas: {zh: '清河市燃气集团', en: 'Qinghe Gas'},
  cable: {zh: '清河广电网络', en: 'Qinghe Cable Network'},
  mobile: {zh: '清河通信', en: 'Qinghe Mobile'},
};

const STREETS = [
  {zh: '文苑路', en: 'Wenyuan Road'},
  {zh: '运河街', en: 'Canal Street'},
  {zh: '桂花巷', en: 'Guihua Lane'},
];

const getPreviousMonth = (now: Date) => {
  const lastDay = addDays(`${toRegionalDate(now).slice(0, 7)}-01`, -1);
  return {from: `${lastDay.slice(0, 7)}-01`, to: lastDay};
};

/** Derives a stable holder and address from the account number. */
export const generateBill = (
  {type, accountNo, dueFen}: UtilityAccount,
  now: Date,
): UtilityBill => {
  const holderName =
    HOLDER_NAMES_BY_NUMBER.get(accountNo) ??
    createSeededRandom(accountNo).pick([
      '王秀英',
      '李建国',
      '张丽华',
      '赵志强',
    ]);
  const bill = {provider: PROVIDERS[type], holderName, dueFen};
  if (type === 'mobile') {
    return bill;
  }
  const {pick, between} = createSeededRandom(holderName);
  const street = pick(STREETS);
  const houseNumber = between(10, 300);
  const blockNumber = between(1, 12);
  const flatNumber = `${between(1, 18)}0${between(1, 4)}`;
  return {
    ...bill,
    address: {
      zh: `湖滨区${street.zh}${houseNumber}号${blockNumber}幢${flatNumber}室`,
      en: `${street.en} ${houseNumber}, Block ${blockNumber}, Flat ${flatNumber}`,
    },
    period: getPreviousMonth(now),
  };
};
