import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Arrival} from '../../../domain/buses/schemas';
import AppText from '../../components/AppText';
import Inset from '../../components/Inset';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import ArrivalFigure from './ArrivalFigure';
import {useBusText} from './useBusText';
import type {DisplayLine} from './useStopLines';

/** Each coming bus of `line`, with its minutes, its stops away and the source of both. */
const ArrivalTiles = ({line}: {line: DisplayLine}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const text = useBusText();
  const {arrivals, isOutdated} = line;

  if (arrivals.length === 0) {
    return (
      <Inset tone="secondary">
        <AppText>{text.formatNoArrivals(line)}</AppText>
      </Inset>
    );
  }

  const getCaptions = (arrival: Arrival) =>
    isOutdated
      ? [t('buses.arrival.outdated')]
      : [
          text.formatStopsAway(arrival),
          t(arrival.live ? 'buses.arrival.live' : 'buses.arrival.timetable'),
        ];

  return (
    <View style={styles.tiles}>
      {arrivals.map((arrival, index) => (
        <Inset
          key={index}
          accessible
          tone={arrival.live ? 'good' : 'secondary'}
          style={styles.tile}>
          <ArrivalFigure
            text={
              isOutdated
                ? text.formatClockTime(arrival)
                : text.formatMinutes(arrival)
            }
            isLive={arrival.live}
            isOutdated={isOutdated}
          />
          {getCaptions(arrival).map(caption => (
            <AppText key={caption} kind="caption" color="text" align="center">
              {caption}
            </AppText>
          ))}
        </Inset>
      ))}
    </View>
  );
};

const createStyles = ({type}: Theme) =>
  StyleSheet.create({
    tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
    tile: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: type.caption.fontSize * 5.5,
      alignItems: 'center',
      paddingHorizontal: 4,
      paddingVertical: 8,
    },
  });

export default ArrivalTiles;
