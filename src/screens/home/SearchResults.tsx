import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Loading from '../../components/Loading';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import StateCard from '../../components/StateCard';
import {useAnnouncement} from '../../components/useAnnouncement';
import {getClientError} from '../../network/apiError';
import {useSearch} from '../../network/home';
import {SIGN_IN} from '../../routes/account';
import {SERVICE_CATALOGUE} from '../../routes/matters';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectAccess} from '../../shared/redux/session';
import {useDebouncedValue} from '../../shared/utils/useDebouncedValue';
import {useOnline} from '../../shared/utils/useOnline';
import FeatureResults from './FeatureResults';
import HitResults from './HitResults';
import {searchFeatures} from './searchFeatures';

interface SearchStatusProps {
  search: ReturnType<typeof useSearch>;
  isLoading: boolean;
  resultCount: number;
}

/** The offline, loading, error and empty states. Renders nothing when the results are complete. */
const SearchStatus = ({search, isLoading, resultCount}: SearchStatusProps) => {
  const {t} = useTranslation();
  const router = useRouter();
  const isOnline = useOnline();
  const clientError = getClientError(search.error);

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        text={t('home.search.offline')}
      />
    );
  }
  if (isLoading) {
    return resultCount === 0 && <Loading />;
  }
  if (clientError) {
    return (
      <Banner tone="bad" text={clientError.fields?.q ?? clientError.reason} />
    );
  }
  if (search.error || search.data?.partial) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        text={t(search.error ? 'common.unavailable' : 'home.search.partial')}
        action={{label: t('common.retry'), onPress: search.refetch}}
      />
    );
  }
  return (
    resultCount === 0 && (
      <StateCard
        icon="magnify"
        title={t('home.search.empty')}
        text={t('home.search.emptyHelp')}
        action={{
          kind: 'secondary',
          label: t('home.search.browseServices'),
          onPress: () => router.open(SERVICE_CATALOGUE),
        }}
      />
    )
  );
};

const SUGGESTED_FEATURE_IDS = [
  'hospitals',
  'medicalInsurance',
  'applications',
  'waterBill',
  'buses',
  'elderMode',
] as const;

const SearchResults = ({query}: {query: string}) => {
  const {t} = useTranslation();
  const router = useRouter();
  const isOnline = useOnline();
  const isGuest = useAppSelector(selectAccess) === 'guest';
  const debouncedQuery = useDebouncedValue(query);
  const search = useSearch(debouncedQuery);

  const isLoading = debouncedQuery !== query || search.isFetching;
  // The previous query's hits stay visible only while their replacement is loading.
  const areHitsOutdated = search.isPlaceholderData && !search.isFetching;
  const hits = areHitsOutdated ? [] : (search.data?.items ?? []);
  const featureIds = searchFeatures(query);
  const resultCount = featureIds.length + hits.length;

  useAnnouncement(
    resultCount > 0 && !isLoading
      ? t('home.search.resultCount', {count: resultCount})
      : undefined,
  );

  if (!query) {
    return (
      <FeatureResults
        title={t('home.search.suggestions')}
        featureIds={SUGGESTED_FEATURE_IDS}
      />
    );
  }
  return (
    <>
      <SearchStatus
        search={search}
        isLoading={isLoading}
        resultCount={resultCount}
      />
      <FeatureResults
        title={t('home.search.kinds.feature')}
        featureIds={featureIds}
      />
      <HitResults hits={hits} />
      {isGuest && isOnline && (
        <Rows>
          <Row
            icon="login-variant"
            title={t('home.search.guestTitle')}
            caption={t('home.search.guestCaption')}
            onPress={() => router.open(SIGN_IN)}
          />
        </Rows>
      )}
    </>
  );
};

export default SearchResults;
