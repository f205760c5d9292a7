import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../../domain/hospitals/schemas';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import {APPOINTMENT} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import {STATUS_TONES, useVisitWords} from './useVisitWords';

const AppointmentRow = ({appointment}: {appointment: Appointment}) => {
  const {id, status, slot, hospital, patient} = appointment;
  const {t} = useTranslation();
  const words = useVisitWords();
  const router = useRouter();
  return (
    <Row
      icon={status === 'booked' ? 'qrcode' : 'calendar-clock-outline'}
      title={t('hospitals.visitFor', {
        department: slot.department,
        name: patient.name,
      })}
      caption={words.when(slot)}
      onPress={() => router.open(APPOINTMENT, {id})}>
      <AppText kind="caption">{hospital.name}</AppText>
      <Chip
        tone={STATUS_TONES[status]}
        label={t(`hospitals.status.${status}`)}
      />
    </Row>
  );
};

export default AppointmentRow;
