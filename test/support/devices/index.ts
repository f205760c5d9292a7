import {act} from '@testing-library/react-native';

/** A phone for screen tests, and the handles that a test needs on it. */
export const testDevices = () => {
  const stored = new Map();
  const shared = [];
  let online = true;
  let report;

  return {
    stored,
    shared,
    setOnline: isOnline => act(async () => report((online = isOnline))),
    devices: {
      storage: {
        getItem: async key => stored.get(key) ?? null,
        setItem: async (key, value) => stored.set(key, value),
        removeItem: async key => stored.delete(key),
      },
      safeArea: {
        frame: {x: 0, y: 0, width: 390, height: 844},
        insets: {top: 47, right: 0, bottom: 34, left: 0},
      },
      watchConnection: listener => {
        report = listener;
        report(online);
        return () => {};
      },
      hideSplash: () => {},
      shareText: async text => shared.push(text),
      Spinner: () => null,
    },
  };
};
