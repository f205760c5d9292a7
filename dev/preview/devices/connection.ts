import {wrapApi, type Api} from '../../../src/network/api';
import {unavailable} from '../../../src/network/apiError';
import type {Devices} from '../../../src/shared/services/devices';

/** Kept in `sessionStorage`, so that a reload is an offline cold start. */
const STORAGE_KEY = 'linban.preview.aeroplaneMode';
const CHANGE_EVENT = 'aeroplanemodechange';

export const isAeroplaneModeOn = () =>
  sessionStorage.getItem(STORAGE_KEY) === 'true';

export const setAeroplaneMode = (isOn: boolean) => {
  sessionStorage.setItem(STORAGE_KEY, String(isOn));
  window.dispatchEvent(new Event(CHANGE_EVENT));
};

export const withAeroplaneMode = (api: Api) =>
  wrapApi(
    api,
    send => (input, options) =>
      isAeroplaneModeOn()
        ? Promise.reject(unavailable())
        : send(input, options),
  );

export const watchConnection: Devices['watchConnection'] = report => {
  const subscription = new AbortController();
  const reportState = () => report(navigator.onLine && !isAeroplaneModeOn());
  for (const event of ['online', 'offline', CHANGE_EVENT]) {
    window.addEventListener(event, reportState, subscription);
  }
  reportState();
  return () => subscription.abort();
};
