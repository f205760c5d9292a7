import {useStoreValue} from '../redux/hooks';
import {selectAccess, selectMayShowSaved} from '../redux/session';
import {useOnline} from './useOnline';

/** For screens open to guests: personal data shows with a verified session, or offline from what was saved. */
export const useMayShowOwnData = (): boolean => {
  const online = useOnline();
  return useStoreValue(
    state => selectAccess(state) === 'verified' || (!online && selectMayShowSaved(state)),
  );
};
