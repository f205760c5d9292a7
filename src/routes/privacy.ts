import {defineRoute} from './route';

export const PRIVACY = defineRoute('Privacy', 'visitor');
export const ABOUT = defineRoute('About', 'guest');
