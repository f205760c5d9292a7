import type {ScreenEntry} from '../../routes/route';

export const paymentScreens: ScreenEntry[] = [];
