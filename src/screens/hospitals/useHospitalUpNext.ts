import {useTranslation} from 'react-i18next';
import {isActive} from '../../../domain/hospitals/rules';
import type {Appointment} from '../../../domain/hospitals/schemas';
import {useUpcomingAppointments} from '../../network/appointments';
import {APPOINTMENT} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import {useCanShowPersonalData} from '../../shared/utils/useCanShowPersonalData';
import {useNow} from '../../shared/utils/useNow';
import type {UpNextItem} from '../home/upNextItem';
import {useVisitWords} from './useVisitWords';

export const useHospitalUpNext = (): UpNextItem[] => {
  const {t} = useTranslation();
  const words = useVisitWords();
  const router = useRouter();
  const now = useNow();
  const canShowPersonalData = useCanShowPersonalData();
  const appointments = useUpcomingAppointments({background: true}).data ?? [];

  const toItem = ({id, status, slot, patient}: Appointment): UpNextItem => ({
    id,
    title: t('hospitals.visitFor', {
      department: slot.department,
      name: patient.name,
    }),
    caption: words.when(slot),
    onPress: () => router.open(APPOINTMENT, {id}),
    ...(status === 'booked'
      ? {
          kind: 'visit',
          icon: 'qrcode',
          tone: 'action',
          actionLabel: t('hospitals.upNext.showCode'),
        }
      : {
          kind: 'unpaid_hold',
          icon: 'timer-outline',
          tone: 'warning',
          actionLabel: t('hospitals.upNext.pay'),
        }),
  });

  return canShowPersonalData
    ? appointments
        .filter(({status, slot}) => isActive(status, slot.date, now))
        .map(toItem)
    : [];
};
