import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {getClientError} from '../network/apiError';
import {useOnline} from '../shared/utils/useOnline';
import {useTheme} from '../styles/ThemeProvider';
import Banner from './Banner';
import {ErrorCard} from './errorStates';
import Loading from './Loading';
import StateCard from './StateCard';

export interface Query<Data> extends Pick<
  UseQueryResult,
  'error' | 'isFetching'
> {
  data: Data | undefined;
  refetch(): Promise<unknown>;
}

/** An earlier answer stays on show through an outage, but not once the server has refused it. */
export const getVisibleData = <Data,>({data, error}: Query<Data>) =>
  getClientError(error) ? undefined : data;

/** Stands in for an answer that is not here: loading, offline or failed. */
export const QueryFallback = ({
  query,
  errorText,
}: {
  query: Query<unknown>;
  errorText?: string;
}) => {
  const {t} = useTranslation();
  if (!useOnline()) {
    return (
      <StateCard
        icon="cloud-off-outline"
        color="warning"
        title={t('common.offline')}
        text={t('common.offlineEmpty')}
      />
    );
  }
  return query.error && !query.isFetching ? (
    <ErrorCard error={query.error} onRetry={query.refetch} text={errorText} />
  ) : (
    <Loading />
  );
};

/** Says so when the answer on show could not be renewed. */
export const StaleDataBanner = ({query}: {query: Query<unknown>}) => {
  const {t} = useTranslation();
  const online = useOnline();
  if (getVisibleData(query) === undefined) {
    return null;
  }
  if (!online) {
    return (
      <Banner
        edgeToEdge
        tone="warning"
        icon="cloud-off-outline"
        text={t('common.offlineSaved')}
      />
    );
  }
  return query.error && !query.isFetching ? (
    <Banner
      edgeToEdge
      tone="warning"
      icon="cloud-alert-outline"
      text={t('common.unavailable')}
      action={{label: t('common.retry'), onPress: query.refetch}}
    />
  ) : null;
};

export const usePullToRefresh = ({
  refetch,
}: Pick<Query<unknown>, 'refetch'>) => {
  const {colors} = useTheme();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  return (
    <RefreshControl
      refreshing={pulled && online}
      colors={[colors.brand]}
      tintColor={colors.brand}
      onRefresh={() => {
        setPulled(true);
        void refetch().finally(() => setPulled(false));
      }}
    />
  );
};
