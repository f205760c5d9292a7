import type {ScreenEntry} from '../../routes/route';

export const billScreens: ScreenEntry[] = [];
