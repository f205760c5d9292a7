import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  Department,
  PatientSummary,
  Slot,
} from '../../../domain/hospitals/schemas';
import {formatMoney} from '../../../domain/money';
import {useDateFormat} from '../../language/useLanguage';

/** The digit before an ID number's check digit is odd for men. */
const getSex = ({idNumberMasked}: PatientSummary) =>
  Number(idNumberMasked.slice(-2, -1)) % 2 ? 'male' : 'female';

export const useVisitFormatter = () => {
  const {t} = useTranslation();
  const format = useDateFormat();

  return useMemo(() => {
    const formatHours = ({startsAt, endsAt}: Slot) =>
      `${format(startsAt, 'time')}–${format(endsAt, 'time')}`;

    return {
      formatHours,
      formatPeriodAndHours: (slot: Slot) =>
        t('hospitals.periodAndHours', {
          period: t(`hospitals.period.${slot.period}`),
          hours: formatHours(slot),
        }),
      formatFee: (feeFen: number) =>
        feeFen > 0 ? formatMoney(feeFen) : t('common.free'),
      formatTime: (slot: Slot) =>
        `${format(slot.date, 'day')} · ${t(`hospitals.period.${slot.period}`)}`,
      formatTitle: ({slot, patient}: {slot: Slot; patient: PatientSummary}) =>
        t('hospitals.visitFor', {
          department: slot.department,
          name: patient.name,
        }),
      formatPatient: (patient: PatientSummary) =>
        t('hospitals.patientAndRelation', {
          name: patient.name,
          relation: t(
            `hospitals.relatives.${getSex(patient)}.${patient.relation}`,
          ),
        }),
      formatAgeLimits: ({minAge, maxAge}: Department) => {
        if (maxAge !== undefined) {
          return t('hospitals.agesBetween', {min: minAge ?? 0, max: maxAge});
        }
        return minAge ? t('hospitals.agesFrom', {min: minAge}) : undefined;
      },
    };
  }, [t, format]);
};
