import {useAppSelector} from '../redux/hooks';
import {selectAccess, selectCanShowCache} from '../redux/session';
import {useOnline} from './useOnline';

/** For screens open to guests: personal data shows with a verified session, or offline from what was saved. */
export const useCanShowPersonalData = (): boolean => {
  const online = useOnline();
  return useAppSelector(
    state =>
      selectAccess(state) === 'verified' ||
      (!online && selectCanShowCache(state)),
  );
};
