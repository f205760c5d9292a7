import {getBirthDate} from '../account/idNumber';
import {AppError} from '../errors';
import type {LocalDate} from '../time';

const MAX_SAVED_PATIENTS = 8;

export const getAgeOn = (birthDate: LocalDate, date: LocalDate): number =>
  Number(date.slice(0, 4)) -
  Number(birthDate.slice(0, 4)) -
  Number(date.slice(5) < birthDate.slice(5));

export const requiresGuardianConsent = (
  idNumber: string,
  today: LocalDate,
): boolean => getAgeOn(getBirthDate(idNumber), today) < 14;

export const requirePatientCapacity = (savedCount: number): void => {
  if (savedCount >= MAX_SAVED_PATIENTS) {
    throw new AppError(422, 'patient_limit', {
      en: `You can save ${MAX_SAVED_PATIENTS} patients. Remove one first.`,
      zh: `最多保存 ${MAX_SAVED_PATIENTS} 位就诊人，请先删除一位。`,
    });
  }
};

export const createPatientMismatchError = () =>
  new AppError(422, 'patient_mismatch', {
    en: 'This name and ID number don’t belong together. Compare both with the card.',
    zh: '姓名与身份证号不一致，请对照身份证检查。',
  });

export const createPatientIsSelfError = () =>
  new AppError(409, 'patient_is_self', {
    en: 'You are always on your own list of patients.',
    zh: '您本人始终在就诊人列表中。',
  });

export const createPatientBlockedError = () =>
  new AppError(422, 'patient_blocked', {
    en: 'This person removed themselves from your account. They can allow it again in their own app.',
    zh: '对方已将自己从您的账号中移除，可由其本人在邻办中重新允许。',
  });
