import {useBusUpNext} from '../buses/useBusUpNext';
import {useHospitalUpNext} from '../hospitals/useHospitalUpNext';
import {useApplicationUpNext} from '../matters/useApplicationUpNext';
import {sortByUrgency, type UpNextItem} from './upNextItem';

export const useUpNextItems = (): UpNextItem[] => {
  const hospitalItems = useHospitalUpNext();
  const applicationItems = useApplicationUpNext();
  const busItems = useBusUpNext();
  return sortByUrgency([...hospitalItems, ...applicationItems, ...busItems]);
};
