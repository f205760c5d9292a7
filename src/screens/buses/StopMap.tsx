import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Position} from '../../../domain/buses/geo';
import type {NearbyStop} from '../../../domain/buses/schemas';
import Icon from '../../components/Icon';
import {useDevices} from '../../shared/services/devices';
import type {MapMarker} from '../../shared/services/maps';
import type {Theme} from '../../styles/theme';
import {useStyles, useTheme} from '../../styles/ThemeProvider';
import {useBusRouter} from './useBusRouter';

const SCREEN_HEIGHT_FRACTION = 0.3;
const MIN_RADIUS_METERS = 150;

/** Keeps the farthest marker clear of the map's edge and of the search field. */
const RADIUS_PADDING_FACTOR = 1.45;

interface Props {
  position: Position;
  /** Nearest first. */
  stops: NearbyStop[];
  isHidden: boolean;
}

/** It takes no space until its tiles have loaded, so that a phone that cannot reach them shows no blank box. */
const StopMap = ({position, stops, isHidden}: Props) => {
  const {t} = useTranslation();
  const {MapView} = useDevices().maps;
  const {dark} = useTheme();
  const styles = useStyles(createStyles);
  const {openStop} = useBusRouter();
  const height = useWindowDimensions().height * SCREEN_HEIGHT_FRACTION;
  const [isLoaded, setLoaded] = useState(false);
  const isVisible = isLoaded && !isHidden;

  const stopMarkers = stops.map((stop, index): MapMarker => ({
    id: `stop:${stop.id}`,
    position: stop,
    label: t('buses.nearby.marker', {name: stop.name}),
    icon: (
      <View style={[styles.stopMarker, index === 0 && styles.nearestMarker]}>
        <Icon
          name="bus"
          color={index === 0 ? 'onAction' : 'action'}
          scale={0.75}
        />
      </View>
    ),
    onPress: () => openStop(stop),
  }));
  const positionMarker: MapMarker = {
    id: 'position',
    position,
    label: t('buses.location.marker'),
    icon: <View style={styles.positionMarker} />,
  };
  const radiusMeters = Math.max(
    MIN_RADIUS_METERS,
    stops.at(-1)?.distanceMeters ?? 0,
  );

  return (
    <View
      aria-hidden={!isVisible}
      style={[isVisible ? styles.visible : styles.hidden, {height}]}>
      <MapView
        center={position}
        radiusMeters={radiusMeters * RADIUS_PADDING_FACTOR}
        markers={isVisible ? [positionMarker, ...stopMarkers.reverse()] : []}
        dark={dark}
        onLoaded={() => setLoaded(true)}
      />
    </View>
  );
};

const createStyles = ({colors, gutter, gap, icon, touch}: Theme) =>
  StyleSheet.create({
    // The map extends under the list's padding and under the upper half of the search field.
    visible: {
      marginTop: -gutter,
      marginHorizontal: -gutter,
      marginBottom: -gap - touch / 2,
    },
    // A map of zero size loads no tiles, so the hidden map keeps its size outside the layout flow.
    hidden: {
      position: 'absolute',
      top: -gutter,
      left: -gutter,
      right: -gutter,
      opacity: 0,
      pointerEvents: 'none',
    },
    stopMarker: {
      width: icon + 10,
      height: icon + 10,
      borderRadius: icon,
      borderWidth: 1,
      borderColor: colors.action,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.card,
    },
    nearestMarker: {backgroundColor: colors.action},
    positionMarker: {
      width: 20,
      height: 20,
      borderRadius: 10,
      borderWidth: 3,
      borderColor: colors.card,
      backgroundColor: colors.info,
    },
  });

export default StopMap;
