import {Platform, StyleSheet} from 'react-native';
import Config from 'react-native-config';
import NativeMapView, {Marker} from 'react-native-maps';
import {convertDatum} from '../../../../domain/buses/datum';
import {getBounds, type Position} from '../../../../domain/buses/geo';
import type {Maps, MapViewProps} from '../maps';
import NativePlayServices from './specs/NativePlayServices';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};

/** Apple's and Google's street tiles of mainland China are in GCJ-02. */
const toTileCoordinate = (position: Position) => {
  const {lat, lng} = convertDatum(position, 'wgs84', 'gcj02');
  return {latitude: lat, longitude: lng};
};

const PhoneMapView = ({
  center,
  radiusMeters,
  markers,
  dark,
  onLoaded,
}: MapViewProps) => {
  const {south, west, north, east} = getBounds([center], radiusMeters);
  const isAndroid = Platform.OS === 'android';
  return (
    <NativeMapView
      style={StyleSheet.absoluteFill}
      region={{
        ...toTileCoordinate(center),
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      // Google's map is ready even when its tiles are unreachable, and Apple's has no loaded event.
      onMapLoaded={isAndroid ? onLoaded : undefined}
      onMapReady={isAndroid ? undefined : onLoaded}
      // The map is inside a scrolling list, which must receive the drag gestures.
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}>
      {markers.map(({id, position, label, icon, onPress}, index) => (
        <Marker
          key={id}
          coordinate={toTileCoordinate(position)}
          anchor={CENTER_ANCHOR}
          zIndex={index}
          accessibilityLabel={label}
          onPress={onPress}>
          {icon}
        </Marker>
      ))}
    </NativeMapView>
  );
};

export const maps: Maps = {
  // On Android, mounting the map without an API key crashes the app.
  isAvailable: () =>
    Platform.OS !== 'android' ||
    Boolean(Config.GOOGLE_MAPS_API_KEY && NativePlayServices?.isAvailable()),
  MapView: PhoneMapView,
};
