import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import type {Appointment} from '../../../domain/hospitals/schemas';
import Banner from '../../components/Banner';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import {useVisitFormatter} from './useVisitFormatter';

const VisitDayDetails = ({appointment}: {appointment: Appointment}) => {
  const {slot, hospital, location} = appointment;
  const {t} = useTranslation();
  const formatter = useVisitFormatter();
  const [hasCallFailed, setHasCallFailed] = useState(false);

  const callHospital = () =>
    Linking.openURL(`tel:${hospital.phone.replace(/[^\d+]/g, '')}`).catch(() =>
      setHasCallFailed(true),
    );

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
        <Row
          icon="phone-outline"
          title={t('hospitals.visitDay.call')}
          caption={hospital.phone}
          onPress={callHospital}
        />
      </Rows>
      {hasCallFailed && (
        <Banner
          tone="warning"
          text={t('hospitals.visitDay.callFailed', {phone: hospital.phone})}
        />
      )}
    </>
  );
};

export default VisitDayDetails;
