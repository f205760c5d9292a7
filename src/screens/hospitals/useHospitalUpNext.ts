import {useTranslation} from 'react-i18next';
import {isUpcoming} from '../../../domain/hospitals/rules';
import type {
  Appointment,
  WaitlistEntry,
} from '../../../domain/hospitals/schemas';
import {useDateFormat} from '../../language/useLanguage';
import {useUpcomingAppointments} from '../../network/appointments';
import {useWaitlistEntries} from '../../network/waitlist';
import {APPOINTMENT, WAITLIST} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {useCanShowPersonalData} from '../../shared/utils/useCanShowPersonalData';
import {useNow} from '../../shared/utils/useNow';
import type {UpNextItem} from '../home/upNextItem';
import {useVisitFormatter} from './useVisitFormatter';

/** Only the account that created a hold can pay for it. */
const isOthersHold = ({status, bookedByOther}: Appointment) =>
  status === 'pending_payment' && bookedByOther;

export const useHospitalUpNext = (): UpNextItem[] => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const formatter = useVisitFormatter();
  const router = useRouter();
  const now = useNow();
  const isElderMode = useAppSelector(state => state.preferences.elder);
  const canShowPersonalData = useCanShowPersonalData();
  const appointments = useUpcomingAppointments({background: true}).data ?? [];
  const entries = useWaitlistEntries({background: true}).data ?? [];
  if (!canShowPersonalData) {
    return [];
  }

  const toAppointmentItem = (appointment: Appointment): UpNextItem => {
    const {id, status, slot, hospital, holdExpiresAt} = appointment;
    const visitItem: UpNextItem = {
      id,
      kind: 'visit',
      icon: 'qrcode',
      tone: 'action',
      title: formatter.formatTitle(appointment),
      caption: formatter.formatTime(slot),
      actionLabel: t('hospitals.upNext.showCode'),
      onPress: () => router.open(APPOINTMENT, {id}),
    };
    if (status === 'pending_payment') {
      return {
        ...visitItem,
        kind: 'unpaid_hold',
        icon: 'timer-outline',
        tone: 'warning',
        caption: t('hospitals.upNext.payBy', {
          time: format(holdExpiresAt, 'time'),
        }),
        actionLabel: t('hospitals.upNext.pay'),
      };
    }
    if (appointment.cancelledByHospital) {
      return {
        ...visitItem,
        icon: 'calendar-remove-outline',
        tone: 'bad',
        caption: t('hospitals.upNext.cancelled', {
          day: format(slot.date, 'day'),
        }),
        actionLabel: t('hospitals.visit.findAlternative'),
      };
    }
    return isElderMode
      ? {
          ...visitItem,
          title: visitItem.caption,
          caption: `${hospital.name}\n${visitItem.title}`,
        }
      : visitItem;
  };

  const toOfferItem = (entry: WaitlistEntry): UpNextItem => ({
    id: entry.id,
    kind: 'waitlist_offer',
    icon: 'bell-ring-outline',
    tone: 'good',
    title: formatter.formatTitle(entry),
    caption: t('hospitals.upNext.offer', {
      time: format(entry.expiresAt, 'moment'),
    }),
    actionLabel: t('hospitals.upNext.seeOffer'),
    onPress: () => router.open(WAITLIST),
  });

  return [
    ...appointments
      .filter(
        appointment =>
          isUpcoming(appointment, now) && !isOthersHold(appointment),
      )
      .map(toAppointmentItem),
    ...entries.filter(({status}) => status === 'offered').map(toOfferItem),
  ];
};
