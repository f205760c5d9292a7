import type {ScreenEntry} from '../../routes/route';

export const busScreens: ScreenEntry[] = [];
