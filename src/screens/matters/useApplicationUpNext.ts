import type {UpNextItem} from '../home/upNextItem';

export const useApplicationUpNext = (): UpNextItem[] => [];
