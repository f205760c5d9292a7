import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DAYS_AHEAD, listDates} from '../../../domain/hospitals/rules';
import {addDays, toRegionalDate, type LocalDate} from '../../../domain/time';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import FilterButton from '../../components/FilterButton';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import {useDateFormat} from '../../language/useLanguage';
import {useEarliestSlots, useHospitals} from '../../network/hospitals';
import {CONFIRM_BOOKING, HOSPITALS} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import {joinCaption} from '../../shared/utils/joinCaption';
import {useDebouncedValue} from '../../shared/utils/useDebouncedValue';
import {useNow} from '../../shared/utils/useNow';
import SlotButton from './SlotButton';
import SlotFeeAndCount from './SlotFeeAndCount';
import {useVisitFormatter} from './useVisitFormatter';

interface Props {
  searchText: string;
  patientId?: string;
}

const EarliestSlotList = ({searchText, patientId}: Props) => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const formatter = useVisitFormatter();
  const router = useRouter();
  const today = toRegionalDate(useNow());
  const [district, setDistrict] = useState<string>();
  const [date, setDate] = useState<LocalDate>();
  const hospitals = useHospitals().data ?? [];
  const query = useEarliestSlots({
    q: useDebouncedValue(searchText),
    district,
    date,
  });
  const districts = [...new Set(hospitals.map(hospital => hospital.district))];
  const dates = listDates(
    today,
    query.data?.lastDate ?? addDays(today, DAYS_AHEAD),
  );

  const clearFilters = () => {
    setDistrict(undefined);
    setDate(undefined);
  };

  return (
    <QueryList
      query={query}
      items={query.data?.items}
      getSection={slot => ({title: formatter.formatTime(slot)})}
      header={
        <ButtonRow>
          <FilterButton
            icon="map-marker-outline"
            label={t('hospitals.earliest.district')}
            unsetLabel={t('hospitals.earliest.anyDistrict')}
            options={districts.map(value => ({value, label: value}))}
            value={district}
            onChange={setDistrict}
          />
          <FilterButton
            icon="calendar-outline"
            label={t('hospitals.slots.day')}
            unsetLabel={t('hospitals.earliest.anyDay')}
            options={dates.map(value => ({value, label: format(value, 'day')}))}
            value={date}
            onChange={setDate}
          />
        </ButtonRow>
      }
      empty={{
        icon: 'calendar-search',
        title: t('hospitals.earliest.empty'),
        text: t('hospitals.earliest.emptyHelp'),
        action:
          district || date
            ? {
                label: t('hospitals.earliest.clearFilters'),
                onPress: clearFilters,
              }
            : {
                label: t('hospitals.list.choose'),
                onPress: () => router.backTo(HOSPITALS),
              },
      }}>
      {({hospital, ...slot}) => (
        <Row
          title={hospital.name}
          caption={joinCaption(slot.department, hospital.district)}
          trailing={
            <SlotButton
              slot={slot}
              label={t('hospitals.slots.book')}
              onPress={() =>
                router.open(CONFIRM_BOOKING, {slot, hospital, patientId})
              }
            />
          }>
          <AppText kind="caption" color="text">
            {joinCaption(slot.doctor, slot.doctorTitle)}
          </AppText>
          <SlotFeeAndCount slot={slot} />
        </Row>
      )}
    </QueryList>
  );
};

export default EarliestSlotList;
