import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {
  applicationStatus,
  type ApplicationStatus,
} from '../../../domain/matters/applicationSchemas';
import Choices from '../../components/Choices';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import type {StateCardProps} from '../../components/StateCard';
import {useApplications} from '../../network/applications';
import {SERVICE_CATALOGUE} from '../../routes/matters';
import {useRouter} from '../../routes/useRouter';
import {selectLocalDrafts} from '../../shared/redux/drafts';
import {useAppSelector} from '../../shared/redux/hooks';
import ApplicationRow from './ApplicationRow';
import FilterStrip from './FilterStrip';

const MyApplicationsScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const [status, setStatus] = useState<ApplicationStatus>();
  const query = useApplications(status);
  const applications = query.data ?? [];
  const includesDrafts = !status || status === 'draft';
  const localOnlyDrafts = useAppSelector(
    selectLocalDrafts,
    shallowEqual,
  ).filter(
    draft => includesDrafts && !applications.some(({id}) => id === draft.id),
  );
  const items = [...localOnlyDrafts, ...applications];

  const emptyState: StateCardProps = status
    ? {
        icon: 'filter-off-outline',
        title: t('matters.list.noMatch'),
        action: {
          kind: 'secondary',
          label: t('matters.list.showAll'),
          onPress: () => setStatus(undefined),
        },
      }
    : {
        icon: 'clipboard-text-outline',
        title: t('matters.list.empty'),
        text: t('matters.list.emptyHelp'),
        action: {
          label: t('matters.list.browse'),
          onPress: () => router.backTo(SERVICE_CATALOGUE),
        },
      };

  return (
    <Screen title={t('matters.list.title')}>
      <QueryList
        query={query}
        items={items}
        empty={emptyState}
        header={
          (status || items.length > 0) && (
            <FilterStrip>
              <Choices
                label={t('matters.list.filter')}
                options={[undefined, ...applicationStatus.options].map(
                  value => ({
                    value,
                    label: t(value ? `matters.status.${value}` : 'common.all'),
                  }),
                )}
                value={status}
                onChange={setStatus}
              />
            </FilterStrip>
          )
        }>
        {application => <ApplicationRow application={application} />}
      </QueryList>
    </Screen>
  );
};

export default MyApplicationsScreen;
