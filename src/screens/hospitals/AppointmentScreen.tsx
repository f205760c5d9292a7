import {useTranslation} from 'react-i18next';
import {cancelDeadline} from '../../../domain/hospitals/rules';
import type {Appointment} from '../../../domain/hospitals/schemas';
import BadgeCard from '../../components/BadgeCard';
import Banner from '../../components/Banner';
import Chip from '../../components/Chip';
import LabeledValue from '../../components/LabeledValue';
import Countdown from '../../components/payment/Countdown';
import QueryPage from '../../components/QueryPage';
import {getVisibleData} from '../../components/queryStates';
import Screen from '../../components/Screen';
import {useDateFormat} from '../../language/useLanguage';
import {useAppointment} from '../../network/appointments';
import type {APPOINTMENT} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import {useNow} from '../../shared/utils/useNow';
import CheckInCode from './CheckInCode';
import {useAppointmentActions} from './useAppointmentActions';
import {STATUS_TONES, useVisitWords} from './useVisitWords';
import VisitSummary from './VisitSummary';

const AppointmentCard = ({appointment}: {appointment: Appointment}) => {
  const {status, slot, hospital, refund, feeFen} = appointment;
  const {t} = useTranslation();
  const format = useDateFormat();
  const words = useVisitWords();
  const deadline = cancelDeadline(slot.date);
  const canStillCancel = useNow() < deadline;
  const isBooked = status === 'booked';
  const fee = words.fee(feeFen);
  return (
    <BadgeCard icon={isBooked ? 'calendar-check' : 'calendar-clock-outline'}>
      <Chip
        centered
        tone={STATUS_TONES[status]}
        label={t(`hospitals.status.${status}`)}
      />
      <VisitSummary slot={slot} hospital={hospital} />
      {isBooked && <CheckInCode code={appointment.checkInCode} />}
      {status === 'pending_payment' && (
        <Countdown until={appointment.holdExpiresAt} />
      )}
      {status === 'pending_payment' && !canStillCancel && (
        <Banner tone="warning" text={t('hospitals.confirm.cannotCancel')} />
      )}
      {refund && (
        <Banner
          tone={refund === 'refunded' ? 'good' : 'info'}
          text={t(`payments.refund.${refund}`, {amount: fee})}
        />
      )}
      <LabeledValue
        label={t('hospitals.visit.patient')}
        value={words.patient(appointment.patient)}
      />
      <LabeledValue
        label={t('hospitals.visit.location')}
        value={appointment.location}
      />
      <LabeledValue
        label={t(
          isBooked && feeFen > 0
            ? 'hospitals.visit.feePaid'
            : 'hospitals.visit.fee',
        )}
        value={fee}
      />
      {isBooked && (
        <LabeledValue
          label={t(
            canStillCancel
              ? 'hospitals.visit.cancelUntil'
              : 'hospitals.visit.cancelClosed',
          )}
          value={format(deadline, 'dayAndTime')}
        />
      )}
      {appointment.bookedByOther && (
        <Banner tone="info" text={t('hospitals.visit.bookedByOther')} />
      )}
    </BadgeCard>
  );
};

const AppointmentScreen = ({route}: ScreenProps<typeof APPOINTMENT>) => {
  const {t} = useTranslation();
  const query = useAppointment(route.params.id);
  return (
    <Screen
      title={t('hospitals.visit.title')}
      footer={useAppointmentActions(getVisibleData(query))}>
      <QueryPage query={query}>
        {appointment => <AppointmentCard appointment={appointment} />}
      </QueryPage>
    </Screen>
  );
};

export default AppointmentScreen;
