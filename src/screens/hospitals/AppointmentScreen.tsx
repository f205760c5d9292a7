import {useTranslation} from 'react-i18next';
import {isActive} from '../../../domain/hospitals/rules';
import QueryPage from '../../components/QueryPage';
import {getVisibleData} from '../../components/queryStates';
import Screen from '../../components/Screen';
import {useAppointment} from '../../network/appointments';
import type {APPOINTMENT} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import {useNow} from '../../shared/utils/useNow';
import AppointmentCard from './AppointmentCard';
import ShareVisitButton from './ShareVisitButton';
import {useAppointmentActions} from './useAppointmentActions';
import VisitDayDetails from './VisitDayDetails';

const AppointmentScreen = ({route}: ScreenProps<typeof APPOINTMENT>) => {
  const {t} = useTranslation();
  const now = useNow();
  const query = useAppointment(route.params.id);
  return (
    <Screen
      title={t('hospitals.visit.title')}
      footer={useAppointmentActions(getVisibleData(query))}>
      <QueryPage query={query}>
        {appointment => (
          <>
            <AppointmentCard appointment={appointment} />
            {appointment.status === 'booked' &&
              isActive(appointment.status, appointment.slot.date, now) && (
                <>
                  <VisitDayDetails appointment={appointment} />
                  <ShareVisitButton appointment={appointment} />
                </>
              )}
          </>
        )}
      </QueryPage>
    </Screen>
  );
};

export default AppointmentScreen;
