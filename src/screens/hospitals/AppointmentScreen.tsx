import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {canCheckIn} from '../../../domain/hospitals/rules';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import QueryPage from '../../components/QueryPage';
import {getVisibleData} from '../../components/queryStates';
import Screen from '../../components/Screen';
import {useAppointment} from '../../network/appointments';
import type {APPOINTMENT} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import {useNow} from '../../shared/utils/useNow';
import AppointmentCard from './AppointmentCard';
import {useAppointmentActions} from './useAppointmentActions';
import {useShareVisit} from './useShareVisit';
import VisitDayDetails from './VisitDayDetails';

const AppointmentScreen = ({route}: ScreenProps<typeof APPOINTMENT>) => {
  const {t} = useTranslation();
  const now = useNow();
  const shareVisit = useShareVisit();
  const query = useAppointment(route.params.id);
  // The check-in code is painted before the content below it renders.
  const isFirstPaintDone = useDeferredValue(true, false);
  const loadedAppointment = getVisibleData(query);
  const isBooked = loadedAppointment && canCheckIn(loadedAppointment, now);
  return (
    <Screen
      title={t('hospitals.visit.title')}
      action={
        isBooked && (
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareVisit(loadedAppointment)}
          />
        )
      }
      footer={useAppointmentActions(loadedAppointment)}>
      <QueryPage query={query}>
        {appointment => (
          <>
            <AppointmentCard appointment={appointment} />
            {isBooked && isFirstPaintDone && (
              <>
                <VisitDayDetails appointment={appointment} />
                <Button
                  kind="secondary"
                  icon="share-variant-outline"
                  label={t('hospitals.share.action')}
                  onPress={() => shareVisit(appointment)}
                />
              </>
            )}
          </>
        )}
      </QueryPage>
    </Screen>
  );
};

export default AppointmentScreen;
