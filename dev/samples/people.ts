import {computeCheckDigit} from '../../domain/account/idNumber';
import type {LocalDate} from '../../domain/time';

const digits = (length: number) =>
  Array.from({length}, () => Math.floor(Math.random() * 10)).join('');

/** Well formed, but from a district that does not exist. */
export const generateIdNumber = (
  birthDate: LocalDate = `198${digits(1)}-06-1${digits(1)}`,
  serial = digits(3),
  district = `3399${digits(2)}`,
) => {
  const body = `${district}${birthDate.replace(/-/g, '')}${serial}`;
  return `${body}${computeCheckDigit(body)}`;
};

export const generatePhone = () => `139${digits(8)}`;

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
