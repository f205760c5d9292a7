import type {ScreenEntry} from '../../routes/route';

export const recordScreens: ScreenEntry[] = [];
