import {computeCheckDigit} from '../../domain/account/idNumber';
import {addDays, type LocalDate} from '../../domain/time';
import {createSeededRandom} from './random';

// The default seed differs between runs, because the development database keeps earlier residents.
let random = createSeededRandom(String(Math.random()));

/** Makes the generated numbers, and the sample records derived from them, repeatable. */
export const seedGeneratedPeople = (seed: string) => {
  random = createSeededRandom(seed);
};

const getRandomInteger = (exclusiveMax: number) =>
  random.between(0, exclusiveMax - 1);

const generateDigits = (length: number) =>
  Array.from({length}, () => getRandomInteger(10)).join('');

/** A valid ID number from a nonexistent district. The range is wide enough to avoid collisions. */
export const generateIdNumber = (
  birthDate: LocalDate = addDays('1975-01-01', getRandomInteger(9000)),
  serial = generateDigits(3),
  district = `339${generateDigits(3)}`,
) => {
  const body = `${district}${birthDate.replace(/-/g, '')}${serial}`;
  return `${body}${computeCheckDigit(body)}`;
};

export const generatePhone = () =>
  `1${5 + getRandomInteger(5)}${generateDigits(9)}`;

export const SAMPLE_PEOPLE = {
  daughter: {
    phone: '13800000001',
    fullName: '陈静',
    idNumber: generateIdNumber('1982-03-15', '042', '339901'),
    verified: true,
    about: 'Verified resident',
  },
  mother: {
    phone: '13800000002',
    fullName: '陈桂芳',
    idNumber: generateIdNumber('1948-09-02', '126', '339901'),
    verified: true,
    about: 'Her mother, also verified',
  },
  newcomer: {
    phone: '13800000003',
    fullName: '林晓东',
    idNumber: generateIdNumber('1995-11-20', '315', '339901'),
    verified: false,
    about: 'Not verified yet',
  },
};
