import {act} from '@testing-library/react-native';
import {createFakeGeolocation} from './geolocation';
import {createFakeLocalNotifications} from './localNotifications';
import {createFakeMaps} from './maps';
import {createFakePhotoPicker} from './photoPicker';

/** Fake `Devices` for screen tests, with handles to inspect and control them. */
export const createFakePhone = () => {
  const storedItems = new Map();
  const sharedTexts = [];
  let isOnline = true;
  let connectionListener;

  return {
    storedItems,
    sharedTexts,

    setOnline: online =>
      act(async () => {
        isOnline = online;
        connectionListener(online);
      }),

    devices: {
      storage: {
        getItem: async key => storedItems.get(key) ?? null,
        setItem: async (key, value) => storedItems.set(key, value),
        removeItem: async key => storedItems.delete(key),
        getAllKeys: async () => [...storedItems.keys()],
      },
      safeArea: {
        frame: {x: 0, y: 0, width: 390, height: 844},
        insets: {top: 47, right: 0, bottom: 34, left: 0},
      },
      watchConnection: listener => {
        connectionListener = listener;
        listener(isOnline);
        return () => {};
      },
      hideSplash: () => {},
      shareText: async text => sharedTexts.push(text),
      localNotifications: createFakeLocalNotifications(),
      photoPicker: createFakePhotoPicker(),
      geolocation: createFakeGeolocation(),
      maps: createFakeMaps(),
      Spinner: () => null,
    },
  };
};
