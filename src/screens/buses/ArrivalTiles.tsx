import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Arrival} from '../../../domain/buses/schemas';
import AppText from '../../components/AppText';
import Inset from '../../components/Inset';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import LiveText from './LiveText';
import {useBusText} from './useBusText';
import type {DisplayLine} from './useStopLines';

const Caption = ({text}: {text: string}) => (
  <AppText kind="caption" color="text" align="center">
    {text}
  </AppText>
);

/** Each coming bus of `line`, with its minutes, its stops away and the source of both. */
const ArrivalTiles = ({line}: {line: DisplayLine}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const text = useBusText();

  if (line.arrivals.length === 0) {
    return (
      <Inset tone="secondary">
        <AppText>{text.formatNoArrivals(line)}</AppText>
      </Inset>
    );
  }

  const renderOutdated = (arrival: Arrival) => (
    <>
      <AppText kind="heading">{text.formatClockTime(arrival)}</AppText>
      <Caption text={t('buses.arrival.outdated')} />
    </>
  );

  // Buses that have not departed all have the same `stopsAway`, so only the first shows it.
  const renderCurrent = (arrival: Arrival, isFirst: boolean) => (
    <>
      <AppText
        kind="heading"
        color={arrival.live ? 'good' : 'text'}
        align="center">
        {text.formatMinutes(arrival)}
      </AppText>
      <Caption
        text={
          arrival.departed || isFirst
            ? text.formatStopsAway(arrival)
            : t('buses.arrival.notDeparted')
        }
      />
      {arrival.live ? (
        <LiveText kind="caption" text={t('buses.arrival.live')} />
      ) : (
        <Caption text={t('buses.arrival.timetable')} />
      )}
    </>
  );

  return (
    <View style={styles.tiles}>
      {line.arrivals.map((arrival, index) => (
        <Inset
          key={index}
          accessible
          tone={arrival.live ? 'good' : 'secondary'}
          style={styles.tile}>
          {line.isOutdated
            ? renderOutdated(arrival)
            : renderCurrent(arrival, index === 0)}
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
