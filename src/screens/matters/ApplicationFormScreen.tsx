import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import type {APPLICATION_FORM} from '../../routes/matters';
import type {ScreenProps} from '../../routes/route';
import {generateUuid} from '../../shared/utils/generateUuid';
import DraftLoader from './form/DraftLoader';
import {useDrafts} from './useDrafts';

/** Resolves which draft to edit, once, so that a later refetch cannot switch it. */
const ApplicationFormScreen = ({
  route,
}: ScreenProps<typeof APPLICATION_FORM>) => {
  const {matterId, startNew} = route.params;
  const {t} = useTranslation();
  const {drafts, isLoading} = useDrafts();
  const [newDraftId] = useState(generateUuid);
  const [draftId, setDraftId] = useState(
    startNew ? newDraftId : route.params.draftId,
  );

  if (!draftId && !isLoading) {
    setDraftId(
      drafts.find(draft => draft.matterId === matterId)?.id ?? newDraftId,
    );
  }

  return draftId ? (
    <DraftLoader
      id={draftId}
      matterId={matterId}
      isNew={draftId === newDraftId}
    />
  ) : (
    <Screen title={t('matters.form.title')}>
      <Loading />
    </Screen>
  );
};

export default ApplicationFormScreen;
