import {useTranslation} from 'react-i18next';
import {canCheckIn, getCancelDeadline} from '../../../domain/hospitals/rules';
import type {Appointment} from '../../../domain/hospitals/schemas';
import BadgeCard from '../../components/BadgeCard';
import Banner from '../../components/Banner';
import type {IconName} from '../../components/Icon';
import LabeledValue from '../../components/LabeledValue';
import Countdown from '../../components/payment/Countdown';
import {useDateFormat} from '../../language/useLanguage';
import {useNow} from '../../shared/utils/useNow';
import AppointmentStatusChip from './AppointmentStatusChip';
import CheckInCode from './CheckInCode';
import {useVisitFormatter} from './useVisitFormatter';
import VisitSummary from './VisitSummary';

const STATUS_ICONS: Record<Appointment['status'], IconName> = {
  pending_payment: 'calendar-clock-outline',
  booked: 'calendar-check',
  attended: 'calendar-check',
  missed: 'calendar-remove-outline',
  cancelled: 'calendar-remove-outline',
  expired: 'calendar-remove-outline',
};

const AppointmentCard = ({appointment}: {appointment: Appointment}) => {
  const {status, slot, hospital, refund, feeFen, cancelledByHospital} =
    appointment;
  const {t} = useTranslation();
  const format = useDateFormat();
  const formatter = useVisitFormatter();
  const now = useNow();
  const cancelDeadline = getCancelDeadline(slot.date);
  const isBeforeDeadline = now < cancelDeadline;
  const isHold = status === 'pending_payment';
  const isBooked = canCheckIn(appointment, now);
  const fee = formatter.formatFee(feeFen);
  return (
    <BadgeCard
      icon={STATUS_ICONS[status]}
      color={cancelledByHospital ? 'bad' : 'brand'}>
      <AppointmentStatusChip centered appointment={appointment} />
      <VisitSummary slot={slot} hospital={hospital} />
      {isBooked && <CheckInCode code={appointment.checkInCode} />}
      {isHold && <Countdown until={appointment.holdExpiresAt} />}
      {isHold && !isBeforeDeadline && (
        <Banner tone="warning" text={t('hospitals.confirm.cannotCancel')} />
      )}
      {cancelledByHospital && (
        <Banner tone="bad" text={t('hospitals.visit.clinicCancelled')} />
      )}
      {refund && (
        <Banner
          tone={refund === 'refunded' ? 'good' : 'info'}
          text={t(`payments.refund.${refund}`, {amount: fee})}
        />
      )}
      <LabeledValue
        label={t('hospitals.visit.patient')}
        value={formatter.formatPatient(appointment.patient)}
      />
      <LabeledValue
        label={t(
          status === 'booked' && feeFen > 0
            ? 'hospitals.visit.feePaid'
            : 'hospitals.visit.fee',
        )}
        value={fee}
      />
      {isBooked && (
        <LabeledValue
          label={t(
            isBeforeDeadline
              ? 'hospitals.visit.cancelUntil'
              : 'hospitals.visit.cancelClosed',
          )}
          value={format(cancelDeadline, 'dayAndTime')}
        />
      )}
      {appointment.bookedByOther && (
        <Banner tone="info" text={t('hospitals.visit.bookedByOther')} />
      )}
    </BadgeCard>
  );
};

export default AppointmentCard;
