import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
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
          <SegmentedControl
            label={t('hospitals.mine.title')}
            values={TABS}
            selectedValue={tab}
            getLabel={value => t(`hospitals.mine.${value}`)}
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
