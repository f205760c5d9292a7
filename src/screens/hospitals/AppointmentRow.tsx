import type {Appointment} from '../../../domain/hospitals/schemas';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import {APPOINTMENT} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import AppointmentStatusChip from './AppointmentStatusChip';
import {useVisitFormatter} from './useVisitFormatter';

const AppointmentRow = ({appointment}: {appointment: Appointment}) => {
  const {id, status, slot, hospital} = appointment;
  const formatter = useVisitFormatter();
  const router = useRouter();
  return (
    <Row
      icon={status === 'booked' ? 'qrcode' : 'calendar-clock-outline'}
      title={formatter.formatTitle(appointment)}
      caption={formatter.formatTime(slot)}
      onPress={() => router.open(APPOINTMENT, {id})}>
      <AppText kind="caption">{hospital.name}</AppText>
      <AppointmentStatusChip appointment={appointment} />
    </Row>
  );
};

export default AppointmentRow;
