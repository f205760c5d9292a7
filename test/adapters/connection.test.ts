import NetInfo from '@react-native-community/netinfo';
import {watchConnection} from '../../src/shared/services/phone/connection';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  {isConnected: true, expectedOnline: true},
  {isConnected: false, expectedOnline: false},
  {isConnected: null, expectedOnline: true},
])(
  'reports isConnected=$isConnected as online=$expectedOnline',
  ({isConnected, expectedOnline}) => {
    const listener = jest.fn();
    watchConnection(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({isConnected, isInternetReachable: false});

    expect(listener).toHaveBeenLastCalledWith(expectedOnline);
  },
);

test('disables the reachability probe', () => {
  watchConnection(jest.fn());

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
