import Config from 'react-native-config';
import {getApiUrl} from '../../src/shared/services/phone/settings';

jest.mock('react-native-config', () => ({}));

test('returns API_URL from the build settings', () => {
  Config.API_URL = 'https://linban.example.org';

  expect(getApiUrl()).toBe('https://linban.example.org');
});

test('throws an error that names API_URL if it is missing', () => {
  delete Config.API_URL;

  expect(getApiUrl).toThrow('API_URL');
});
