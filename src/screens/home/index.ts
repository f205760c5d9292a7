import {HOME} from '../../routes/home';
import {defineScreen} from '../../routes/route';
import HomeScreen from './HomeScreen';

export const homeScreens = [defineScreen(HOME, HomeScreen)];
