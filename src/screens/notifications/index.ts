import type {ScreenEntry} from '../../routes/route';

export const notificationScreens: ScreenEntry[] = [];
