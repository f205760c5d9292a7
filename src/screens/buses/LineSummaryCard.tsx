import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {BusLine} from '../../../domain/buses/schemas';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import {useDateFormat} from '../../language/useLanguage';
import LineRow from './LineRow';

interface Props {
  line: BusLine;
  directionIndex: number;
  onDirectionChange(directionIndex: number): void;
}

const LineSummaryCard = ({line, directionIndex, onDirectionChange}: Props) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const serviceHours = line.directions[directionIndex]?.serviceHours;
  const caption = serviceHours
    ? t('buses.line.serviceHours', {
        first: formatDate(serviceHours.firstAt, 'time'),
        last: formatDate(serviceHours.lastAt, 'time'),
      })
    : t('buses.line.noServiceToday');
  const options = line.directions.map(({headsign, via}, index) => ({
    value: index,
    label: via
      ? t('buses.arrival.toVia', {headsign, via})
      : t('buses.arrival.to', {headsign}),
  }));
  return (
    <Card style={styles.card}>
      <LineRow line={line.line} title={line.name} caption={caption} />
      <Choices
        label={t('buses.line.direction')}
        options={options}
        value={directionIndex}
        onChange={onDirectionChange}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {paddingTop: 4, gap: 0}});

export default LineSummaryCard;
