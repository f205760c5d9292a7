import {useAppSelector} from '../redux/hooks';
import {selectAccess, selectCanBypassSignIn} from '../redux/session';
import {useOnline} from './useOnline';

/** For screens open to guests: true with a verified session, or while the cache may replace one. */
export const useCanShowPersonalData = (): boolean => {
  const isOnline = useOnline();
  return useAppSelector(
    state =>
      selectAccess(state) === 'verified' ||
      selectCanBypassSignIn(state, isOnline),
  );
};
