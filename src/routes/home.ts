import {defineRoute} from './route';

export const HOME = defineRoute('Home', 'guest');
export const SEARCH = defineRoute('Search', 'guest');
export const DISPLAY_SETTINGS = defineRoute('DisplaySettings', 'guest');
