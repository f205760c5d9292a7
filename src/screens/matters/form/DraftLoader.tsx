import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Page from '../../../components/Page';
import {QueryFallback} from '../../../components/queryStates';
import Screen from '../../../components/Screen';
import StateCard from '../../../components/StateCard';
import type {DraftReference} from '../../../network/applicationCache';
import {useApplication} from '../../../network/applications';
import {useMatter, useReusableInput} from '../../../network/matters';
import {APPLICATION} from '../../../routes/matters';
import {useRouter} from '../../../routes/useRouter';
import DeleteDraftButton from './DeleteDraftButton';
import DraftEditor from './DraftEditor';

/** Loads what the editor needs, then keeps it mounted through any later refetch or error. */
const DraftLoader = ({
  id,
  matterId,
  isNew,
}: DraftReference & {isNew: boolean}) => {
  const {t} = useTranslation();
  const router = useRouter();
  const applicationQuery = useApplication(id, {isNew});
  const matterQuery = useMatter(matterId);
  const reusableQuery = useReusableInput(matterId);
  const [isLoaded, setIsLoaded] = useState(false);

  const application = applicationQuery.data;
  const matter = application?.matter ?? matterQuery.data;
  // Without the server's answers, saving would overwrite them with blanks.
  const hasCurrentAnswers =
    application !== undefined && !applicationQuery.isFetching;
  if (!isLoaded && hasCurrentAnswers && !reusableQuery.isLoading) {
    setIsLoaded(true);
  }

  if (application && application.status !== 'draft') {
    return (
      <Screen title={application.matterName}>
        <Page>
          <StateCard
            icon="file-check-outline"
            title={t('matters.form.alreadySubmitted')}
            action={{
              label: t('matters.form.viewApplication'),
              onPress: () => router.replace(APPLICATION, {id}),
            }}
          />
        </Page>
      </Screen>
    );
  }
  if (isLoaded && matter) {
    return (
      <DraftEditor
        id={id}
        matter={matter}
        application={application}
        reusableInput={reusableQuery.data}
      />
    );
  }
  return (
    <Screen
      title={t('matters.form.title')}
      action={!isNew && <DeleteDraftButton id={id} onDeleted={router.back} />}>
      <Page>
        <QueryFallback
          query={applicationQuery.error ? applicationQuery : matterQuery}
        />
      </Page>
    </Screen>
  );
};

export default memo(DraftLoader);
