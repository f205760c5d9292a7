import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../../domain/hospitals/schemas';
import HotlineRow from '../../components/HotlineRow';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import {useVisitFormatter} from './useVisitFormatter';

const VisitDayDetails = ({appointment}: {appointment: Appointment}) => {
  const {slot, hospital, location} = appointment;
  const {t} = useTranslation();
  const formatter = useVisitFormatter();

  return (
    <>
      <SectionTitle title={t('hospitals.visitDay.title')} />
      <Rows>
        <Row
          icon="map-marker-outline"
          title={hospital.address}
          caption={location}
        />
        <Row
          icon="clock-outline"
          title={t('hospitals.visitDay.hours', {
            hours: formatter.formatHours(slot),
          })}
          caption={t('hospitals.visitDay.bring')}
        />
        <HotlineRow
          title={t('hospitals.visitDay.phone')}
          phoneNumber={hospital.phone}
        />
      </Rows>
    </>
  );
};

export default VisitDayDetails;
