import type {Geolocation} from '../../../src/shared/services/geolocation';
import {
  getPreviewLocation,
  updatePreviewLocation,
} from '../../buses/previewLocation';

const NO_FIX_DELAY_MS = 600;

/** Reports the location that is set in the back office. */
export const geolocation: Geolocation = {
  checkPermission: async () => getPreviewLocation().permission,

  async requestPermission() {
    if (getPreviewLocation().permission === 'requestable') {
      updatePreviewLocation({permission: 'granted'});
    }
    return getPreviewLocation().permission;
  },

  getFix: async () =>
    getPreviewLocation().fix ??
    new Promise<undefined>(resolve =>
      setTimeout(() => resolve(undefined), NO_FIX_DELAY_MS),
    ),

  async openSettings() {
    // eslint-disable-next-line no-alert -- simulates the system settings
    if (window.confirm('Settings: allow Linban to use your location?')) {
      updatePreviewLocation({permission: 'granted'});
    }
  },
};
