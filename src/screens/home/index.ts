import {HOME} from '../../routes/home';
import {screen} from '../../routes/route';
import HomeScreen from './HomeScreen';

export const homeScreens = [screen(HOME, HomeScreen)];
