import type {ScreenEntry} from '../../routes/route';

export const privacyScreens: ScreenEntry[] = [];
