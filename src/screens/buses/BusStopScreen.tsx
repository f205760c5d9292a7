import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import {useBusStop} from '../../network/buses';
import type {BUS_STOP} from '../../routes/buses';
import type {ScreenProps} from '../../routes/route';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import ArrivalTiles from './ArrivalTiles';
import FavouriteButton from './FavouriteButton';
import LineRow from './LineRow';
import UpdatedCaption from './UpdatedCaption';
import {useBusRouter} from './useBusRouter';
import {useBusText} from './useBusText';
import {useStopLines} from './useStopLines';

const BusStopScreen = ({route: {params}}: ScreenProps<typeof BUS_STOP>) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {formatTowards} = useBusText();
  const {openLineAtStop} = useBusRouter();
  const query = useBusStop(params.id);
  const lines = useStopLines(query.data);
  const stop = query.data ?? params;
  return (
    <Screen title={stop.name} action={<FavouriteButton stop={stop} />}>
      <QueryList
        query={query}
        offlineText={t('buses.offline')}
        items={lines}
        empty={{
          icon: 'bus-stop',
          title: t('buses.stop.empty'),
          text: t('buses.stop.emptyHelp'),
        }}
        header={
          query.data && (
            <UpdatedCaption
              asOf={query.data.asOf}
              prefix={formatTowards(stop)}
            />
          )
        }>
        {line => (
          <View style={styles.line}>
            <LineRow
              line={line.line}
              title={t('buses.arrival.to', {headsign: line.headsign})}
              caption={line.dropOffOnly && t('buses.arrival.dropOffOnly')}
              onPress={() => openLineAtStop(line, stop.id)}
            />
            <ArrivalTiles line={line} />
          </View>
        )}
      </QueryList>
    </Screen>
  );
};

const createStyles = ({gutter}: Theme) =>
  StyleSheet.create({line: {paddingBottom: gutter}});

export default BusStopScreen;
