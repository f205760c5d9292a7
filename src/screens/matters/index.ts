import type {ScreenEntry} from '../../routes/route';

export const matterScreens: ScreenEntry[] = [];
