import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BusPosition, StopIdentity} from '../../../domain/buses/schemas';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import {joinCaption} from '../../shared/utils/joinCaption';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import {useBusRouter} from './useBusRouter';

interface Props {
  stop: StopIdentity;
  /** The buses at or approaching `stop`. */
  buses: BusPosition[];
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
}

/** One stop of the line diagram. */
const LineStopRow = ({stop, buses, isFirst, isLast, isSelected}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {openStop} = useBusRouter();

  const diagram = (
    <View style={styles.diagram}>
      <View style={[styles.segment, isFirst && styles.invisible]} />
      {buses.length > 0 ? (
        <View
          style={[styles.bus, buses.some(({live}) => live) && styles.liveBus]}>
          <Icon name="bus" color="card" scale={0.75} />
        </View>
      ) : (
        <View style={[styles.node, isSelected && styles.selectedNode]} />
      )}
      <View style={[styles.segment, isLast && styles.invisible]} />
    </View>
  );

  return (
    <Row
      leading={diagram}
      title={stop.name}
      trailing={isSelected && <Chip label={t('buses.line.yourStop')} />}
      onPress={() => openStop(stop)}>
      {buses.map(({atStop, live}, index) => (
        <AppText key={index} kind="label" color={live ? 'good' : 'secondary'}>
          {joinCaption(
            t(atStop ? 'buses.line.busAtStop' : 'buses.line.busApproaching'),
            t(live ? 'buses.arrival.live' : 'buses.arrival.timetable'),
          )}
        </AppText>
      ))}
    </Row>
  );
};

const createStyles = ({colors, gap, icon}: Theme) =>
  StyleSheet.create({
    // The negative margins span the row's padding and divider, so that adjacent segments join.
    diagram: {
      width: icon + 6,
      alignSelf: 'stretch',
      alignItems: 'center',
      marginTop: -gap - 1,
      marginBottom: -gap,
    },
    segment: {flex: 1, width: 4, backgroundColor: colors.brand},
    invisible: {opacity: 0},
    node: {
      width: 16,
      height: 16,
      marginVertical: -1,
      borderRadius: 8,
      borderWidth: 3,
      borderColor: colors.brand,
      backgroundColor: colors.card,
    },
    selectedNode: {backgroundColor: colors.brand},
    bus: {
      width: icon + 6,
      height: icon + 6,
      borderRadius: icon,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.secondary,
    },
    liveBus: {backgroundColor: colors.good},
  });

export default LineStopRow;
