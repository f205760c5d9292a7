import {defineRoute} from './route';

export const HOME = defineRoute('Home', 'guest');
