import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Choices from '../../components/Choices';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import {
  usePastAppointments,
  useUpcomingAppointments,
} from '../../network/appointments';
import {HOSPITALS} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import AppointmentRow from './AppointmentRow';

const TABS = ['upcoming', 'past'] as const;

const MyAppointmentsScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');
  const query = {
    upcoming: useUpcomingAppointments(),
    past: usePastAppointments(),
  }[tab];
  return (
    <Screen title={t('hospitals.mine.title')}>
      <QueryList
        query={query}
        items={query.data}
        header={
          <Choices
            label={t('hospitals.mine.title')}
            options={TABS.map(value => ({
              value,
              label: t(`hospitals.mine.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        }
        empty={{
          icon: 'calendar-blank-outline',
          title: t(`hospitals.mine.empty.${tab}`),
          text: t('hospitals.mine.emptyHelp'),
          action: {
            label: t('hospitals.mine.book'),
            onPress: () => router.backTo(HOSPITALS),
          },
        }}>
        {appointment => <AppointmentRow appointment={appointment} />}
      </QueryList>
    </Screen>
  );
};

export default MyAppointmentsScreen;
