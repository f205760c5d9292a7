import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {getClientError} from '../network/apiError';
import {useOnline} from '../shared/utils/useOnline';
import type {ColorName} from '../styles/theme';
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

/** Cached data stays visible during an outage, but not after a 4xx response. */
export const getVisibleData = <Data,>({data, error}: Query<Data>) =>
  getClientError(error) ? undefined : data;

/** The loading, offline or error state of a query that has no data. */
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

/** Warns that the visible data could not be refetched. */
export const StaleDataBanner = ({
  query,
  edgeToEdge = true,
  offlineText,
}: {
  query: Query<unknown>;
  edgeToEdge?: boolean;
  offlineText?: string;
}) => {
  const {t} = useTranslation();
  const online = useOnline();
  if (getVisibleData(query) === undefined) {
    return null;
  }
  if (!online) {
    return (
      <Banner
        edgeToEdge={edgeToEdge}
        tone="warning"
        icon="cloud-off-outline"
        text={offlineText ?? t('common.offlineSaved')}
      />
    );
  }
  return query.error && !query.isFetching ? (
    <Banner
      edgeToEdge={edgeToEdge}
      tone="warning"
      icon="cloud-alert-outline"
      text={t('common.unavailable')}
      action={{label: t('common.retry'), onPress: query.refetch}}
    />
  ) : null;
};

/** `tintColor` is the iOS spinner's colour. Android draws its spinner on a disc of its own. */
export const usePullToRefresh = (
  {refetch}: Pick<Query<unknown>, 'refetch'>,
  tintColor: ColorName = 'brand',
) => {
  const {colors} = useTheme();
  const online = useOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing && online}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
      tintColor={colors[tintColor]}
      onRefresh={() => {
        setRefreshing(true);
        void refetch().finally(() => setRefreshing(false));
      }}
    />
  );
};
