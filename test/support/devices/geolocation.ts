import {CITY_CENTER} from '../../../dev/buses/sampleCity';

/** Tests can assign `permission`, `promptResult` and `fix`. */
export const createFakeGeolocation = () => ({
  permission: 'requestable',
  promptResult: 'granted',
  fix: {...CITY_CENTER, accuracyMeters: 15},
  promptCount: 0,
  fixCount: 0,
  settingsOpenCount: 0,

  async checkPermission() {
    return this.permission;
  },
  async requestPermission() {
    this.promptCount += 1;
    this.permission = this.promptResult;
    return this.permission;
  },
  async getFix() {
    this.fixCount += 1;
    return this.fix;
  },
  async openSettings() {
    this.settingsOpenCount += 1;
  },
});
