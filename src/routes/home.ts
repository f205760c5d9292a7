import {route} from './route';

export const HOME = route('Home', 'guest');
