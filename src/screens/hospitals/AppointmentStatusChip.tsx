import {useTranslation} from 'react-i18next';
import type {
  Appointment,
  AppointmentStatus,
} from '../../../domain/hospitals/schemas';
import Chip from '../../components/Chip';
import type {Tone} from '../../styles/theme';

const STATUS_TONES: Record<AppointmentStatus | 'cancelledByHospital', Tone> = {
  pending_payment: 'warning',
  booked: 'good',
  attended: 'info',
  missed: 'bad',
  cancelled: 'secondary',
  cancelledByHospital: 'bad',
  expired: 'secondary',
};

interface Props {
  appointment: Appointment;
  centered?: boolean;
}

const AppointmentStatusChip = ({appointment, centered}: Props) => {
  const {t} = useTranslation();
  const status = appointment.cancelledByHospital
    ? 'cancelledByHospital'
    : appointment.status;
  return (
    <Chip
      centered={centered}
      tone={STATUS_TONES[status]}
      label={t(`hospitals.status.${status}`)}
    />
  );
};

export default AppointmentStatusChip;
