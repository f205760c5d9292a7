import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApplicationDetail} from '../../../domain/matters/applicationSchemas';
import QueryPage from '../../components/QueryPage';
import type {Query} from '../../components/queryStates';
import StateCard from '../../components/StateCard';
import {MY_APPLICATIONS} from '../../routes/matters';
import {useRouter} from '../../routes/useRouter';

interface Props {
  query: Query<ApplicationDetail | null>;
  children(application: ApplicationDetail): ReactNode;
}

/** A `QueryPage` that also handles an application that was deleted. */
const ApplicationPage = ({query, children}: Props) => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <QueryPage query={query}>
      {application =>
        application ? (
          children(application)
        ) : (
          <StateCard
            icon="file-question-outline"
            title={t('matters.application.notFound')}
            action={{
              label: t('matters.list.title'),
              onPress: () => router.finishAt(MY_APPLICATIONS),
            }}
          />
        )
      }
    </QueryPage>
  );
};

export default ApplicationPage;
