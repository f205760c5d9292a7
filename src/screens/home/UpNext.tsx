import {useTranslation} from 'react-i18next';
import {isActive} from '../../../domain/hospitals/rules';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import {useUpcomingAppointments} from '../../network/appointments';
import {useCanShowPersonalData} from '../../shared/utils/useCanShowPersonalData';
import {useNow} from '../../shared/utils/useNow';
import AppointmentRow from '../hospitals/AppointmentRow';

const UpNext = () => {
  const {t} = useTranslation();
  const now = useNow();
  const mayShow = useCanShowPersonalData();
  const visits = useUpcomingAppointments({background: true}).data?.filter(
    ({status, slot}) => isActive(status, slot.date, now),
  );
  if (!mayShow || !visits?.length) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('home.upNext')} />
      <Rows>
        {visits.map(visit => (
          <AppointmentRow key={visit.id} appointment={visit} />
        ))}
      </Rows>
    </>
  );
};

export default UpNext;
