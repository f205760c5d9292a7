import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {getOffsetMeters} from '../../../domain/buses/geo';
import Touchable from '../../../src/components/Touchable';
import type {Maps, MapViewProps} from '../../../src/shared/services/maps';
import {getPreviewLocation} from '../../buses/previewLocation';

const PALETTES = {
  light: {
    land: '#DDE7E2',
    street: '#FFFFFF',
    water: '#BCD9EA',
    park: '#C6DFC4',
  },
  dark: {land: '#1A2529', street: '#33434B', water: '#17364A', park: '#1C3527'},
};

const SVG_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

/** The streets around the sample city's centre, in metres east and south of it. */
const Streets = ({
  radiusMeters,
  dark,
}: Pick<MapViewProps, 'radiusMeters' | 'dark'>) => {
  const {land, street, water, park} = PALETTES[dark ? 'dark' : 'light'];
  const diameter = radiusMeters * 2;
  return (
    <svg
      aria-hidden
      style={SVG_STYLE}
      viewBox={`${-radiusMeters} ${-radiusMeters} ${diameter} ${diameter}`}>
      <rect x={-5000} y={-5000} width={10_000} height={10_000} fill={land} />
      <rect x={-560} y={-370} width={330} height={240} rx={30} fill={park} />
      <path
        d="M1400-900C700-300 420 0 380 300S100 800-200 1200"
        fill="none"
        stroke={water}
        strokeWidth={80}
      />
      <path
        d="M-5000-80H5000M-5000 290H5000M90-5000V5000"
        stroke={street}
        strokeWidth={56}
      />
      <path
        d="M-5000-420H5000M-610-5000V5000M-280-80V5000M720-5000V5000"
        stroke={street}
        strokeWidth={28}
      />
    </svg>
  );
};

/** Drawn locally, with no tile service. */
const PreviewMapView = ({
  center,
  radiusMeters,
  markers,
  dark,
  onLoaded,
}: MapViewProps) => {
  useEffect(onLoaded, [onLoaded]);
  const toPercent = (meters: number) =>
    `${50 + (50 * meters) / radiusMeters}%` as const;
  return (
    <View style={styles.map}>
      <Streets radiusMeters={radiusMeters} dark={dark} />
      <View style={styles.markerLayer}>
        {markers.map(({id, position, label, icon, onPress}) => {
          const {east, north} = getOffsetMeters(center, position);
          const style = [
            styles.marker,
            {left: toPercent(east), top: toPercent(-north)},
          ];
          return onPress ? (
            <Touchable
              key={id}
              aria-label={label}
              onPress={onPress}
              style={style}>
              {icon}
            </Touchable>
          ) : (
            <View key={id} role="img" aria-label={label} style={style}>
              {icon}
            </View>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1, alignItems: 'center', overflow: 'hidden'},
  markerLayer: {height: '100%', aspectRatio: 1},
  marker: {
    position: 'absolute',
    width: 44,
    height: 44,
    margin: -22,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export const maps: Maps = {
  isAvailable: () => getPreviewLocation().hasMap,
  MapView: PreviewMapView,
};
