import type {UpNextItem} from '../home/upNextItem';

export const useHospitalUpNext = (): UpNextItem[] => [];
