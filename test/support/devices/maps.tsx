import {useEffect} from 'react';
import {Pressable, View} from 'react-native';

export const createFakeMaps = ({
  isAvailable = true,
  loadsTiles = true,
} = {}) => {
  const MapView = ({markers, onLoaded}) => {
    useEffect(() => {
      if (loadsTiles) {
        onLoaded();
      }
    }, [onLoaded]);
    return (
      <View testID="map">
        {markers.map(({id, label, onPress}) => (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            onPress={onPress}
          />
        ))}
      </View>
    );
  };
  return {isAvailable: () => isAvailable, MapView};
};
