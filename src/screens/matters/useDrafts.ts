import {shallowEqual} from 'react-redux';
import {useApplicationsAwaitingResident} from '../../network/applications';
import {selectLocalDrafts, type DraftHeader} from '../../shared/redux/drafts';
import {useAppSelector} from '../../shared/redux/hooks';
import {useCanShowPersonalData} from '../../shared/utils/useCanShowPersonalData';

/** The drafts with changes on this phone, then the others on the server. Empty for a guest. */
export const useDrafts = () => {
  const {data: applications = [], isLoading} =
    useApplicationsAwaitingResident();
  const localDrafts = useAppSelector(selectLocalDrafts, shallowEqual);
  const serverDrafts = applications.filter(({status}) => status === 'draft');
  const draftsById = new Map<string, DraftHeader>(
    [...localDrafts, ...serverDrafts].map(draft => [draft.id, draft]),
  );
  return {
    drafts: useCanShowPersonalData() ? [...draftsById.values()] : [],
    isLoading,
  };
};
