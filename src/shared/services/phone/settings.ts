import Config from 'react-native-config';

export const getApiUrl = (): string => {
  if (!Config.API_URL) {
    throw new Error('Set API_URL in .env and build the app again.');
  }
  return Config.API_URL;
};
