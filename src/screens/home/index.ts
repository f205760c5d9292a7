import {DISPLAY_SETTINGS, HOME, SEARCH} from '../../routes/home';
import {defineScreen} from '../../routes/route';
import DisplaySettingsScreen from './DisplaySettingsScreen';
import HomeScreen from './HomeScreen';
import SearchScreen from './SearchScreen';

export const homeScreens = [
  defineScreen(HOME, HomeScreen),
  defineScreen(SEARCH, SearchScreen),
  defineScreen(DISPLAY_SETTINGS, DisplaySettingsScreen),
];
