import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {getReminderTimes} from '../../../domain/hospitals/rules';
import type {Appointment} from '../../../domain/hospitals/schemas';
import {useUpcomingAppointments} from '../../network/appointments';
import {useAppSelector} from '../../shared/redux/hooks';
import {useDevices} from '../../shared/services/devices';
import type {ScheduledNotification} from '../../shared/services/localNotifications';
import {useVisitFormatter} from './useVisitFormatter';

const REMINDER_KINDS = ['dayBefore', 'visitDay'] as const;

/** Keeps the scheduled notifications equal to the booked visits. Their text is safe for a lock screen. */
const VisitReminders = () => {
  const {t} = useTranslation();
  const formatter = useVisitFormatter();
  const {localNotifications} = useDevices();
  const isEnabled = useAppSelector(state => state.preferences.notificationsOn);
  const clockOffset = useAppSelector(state => state.clock.offset);
  const appointments = useUpcomingAppointments({background: true}).data;

  useEffect(() => {
    const buildReminders = ({id, slot}: Appointment) =>
      REMINDER_KINDS.map((kind): ScheduledNotification => ({
        id: `${id}-${kind}`,
        title: t(`hospitals.reminders.${kind}.title`),
        body: t(`hospitals.reminders.${kind}.body`, {
          hours: formatter.formatPeriodAndHours(slot),
        }),
        subject: {type: 'appointment', id},
        triggerAt: getReminderTimes(slot)[kind].getTime() - clockOffset,
      }));

    if (!isEnabled) {
      void localNotifications.replaceScheduled([]);
    } else if (appointments) {
      // While `appointments` is undefined, as on a cold start, the existing reminders remain.
      void localNotifications.replaceScheduled(
        appointments
          .filter(({status}) => status === 'booked')
          .flatMap(buildReminders),
      );
    }
  }, [appointments, clockOffset, formatter, isEnabled, localNotifications, t]);

  return null;
};

export default VisitReminders;
