import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import QueryPage from '../../components/QueryPage';
import type {Query} from '../../components/queryStates';
import StateCard from '../../components/StateCard';
import {useRecordText} from './useRecordText';

interface Props {
  icon: IconName;
  query: Query<{asOf: string}>;
}

const NoAccountPage = ({icon, query}: Props) => {
  const {t} = useTranslation();
  const {formatAsOf} = useRecordText();
  return (
    <QueryPage query={query}>
      {({asOf}) => (
        <StateCard
          icon={icon}
          title={t('records.noAccount')}
          text={t('records.noAccountHelp')}
          action={{
            kind: 'secondary',
            label: t('records.refresh'),
            busy: query.isFetching,
            onPress: query.refetch,
          }}>
          <AppText kind="caption" align="center">
            {formatAsOf(asOf)}
          </AppText>
        </StateCard>
      )}
    </QueryPage>
  );
};

export default NoAccountPage;
