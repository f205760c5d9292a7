import type {ScreenEntry} from '../../routes/route';

export const mailScreens: ScreenEntry[] = [];
