import {useTranslation} from 'react-i18next';
import type {
  Appointment,
  AppointmentStatus,
  Department,
  Slot,
} from '../../../domain/hospitals/schemas';
import {formatMoney} from '../../../domain/money';
import {useDateFormat} from '../../language/useLanguage';
import type {Tone} from '../../styles/theme';

export const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  pending_payment: 'warning',
  booked: 'good',
  attended: 'info',
  missed: 'bad',
  cancelled: 'secondary',
  expired: 'secondary',
};

/** How the hospital screens say the same things. */
export const useVisitWords = () => {
  const {t} = useTranslation();
  const format = useDateFormat();

  const hours = ({startsAt, endsAt}: Slot) =>
    `${format(startsAt, 'time')}–${format(endsAt, 'time')}`;

  // An ID number's last digit before the check digit is odd for men.
  const relation = (patient: Appointment['patient']) =>
    t(
      `hospitals.relatives.${Number(patient.idNumberMasked.slice(-2, -1)) % 2 ? 'male' : 'female'}.${patient.relation}`,
    );

  return {
    hours,
    relation,
    fee: (feeFen: number) =>
      feeFen > 0 ? formatMoney(feeFen) : t('common.free'),
    when: (slot: Slot) =>
      `${format(slot.date, 'day')} · ${t(`hospitals.period.${slot.period}`)}`,
    patient: (patient: Appointment['patient']) =>
      t('hospitals.patientAndRelation', {
        name: patient.name,
        relation: relation(patient),
      }),
    ages: ({minAge, maxAge}: Department) => {
      if (maxAge !== undefined) {
        return t('hospitals.agesBetween', {min: minAge ?? 0, max: maxAge});
      }
      return minAge ? t('hospitals.agesFrom', {min: minAge}) : undefined;
    },
  };
};
