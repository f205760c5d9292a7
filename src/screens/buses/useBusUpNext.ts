import type {UpNextItem} from '../home/upNextItem';

export const useBusUpNext = (): UpNextItem[] => [];
