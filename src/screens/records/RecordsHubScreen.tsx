import {useTranslation} from 'react-i18next';
import {summarizeContributions} from '../../../domain/records/contributions';
import type {
  SocialInsurance,
  ViolationReport,
} from '../../../domain/records/schemas';
import {formatPlate} from '../../../domain/records/vehicles';
import Banner from '../../components/Banner';
import Page from '../../components/Page';
import {StaleDataBanner, usePullToRefresh} from '../../components/queryStates';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import ToggleRow from '../../components/ToggleRow';
import {useRegion} from '../../network/home';
import {
  useMedicalInsurance,
  useProvidentFund,
  useSocialInsurance,
  useViolationReport,
} from '../../network/records';
import {VERIFY_IDENTITY} from '../../routes/account';
import * as routes from '../../routes/records';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {joinCaption} from '../../shared/utils/joinCaption';
import {useHasConsent} from '../../shared/utils/useHasConsent';
import HubCard from './HubCard';
import {useAmounts} from './useAmounts';
import {useRecordText} from './useRecordText';

const RecordsHubScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const {areAmountsHidden, formatAmount, toggleAmounts} = useAmounts();
  const {describeViolations} = useRecordText();
  // Read from the persisted user, because there is no session after an offline cold start.
  const isVerified = useAppSelector(
    state => state.resident.user?.verification === 'verified',
  );
  const canReadMedical = useHasConsent('health_data') && isVerified;

  // Prefetches the insurer's hotline, so that Dispute shows it offline too.
  useRegion();
  const social = useSocialInsurance({enabled: isVerified});
  const medical = useMedicalInsurance({enabled: canReadMedical});
  const fund = useProvidentFund({enabled: isVerified});
  const violations = useViolationReport({enabled: isVerified});

  const enabledQueries = [
    ...(isVerified ? [social, fund, violations] : []),
    ...(canReadMedical ? [medical] : []),
  ];
  // Each card reports its own error.
  const combinedQuery = {
    data: enabledQueries.find(({data}) => data)?.data,
    error: null,
    isFetching: false,
    refetch: () => Promise.all(enabledQueries.map(({refetch}) => refetch())),
  };
  const lockedText = isVerified ? undefined : t('records.hub.locked');

  const getSocialHeadline = ({items}: SocialInsurance) => {
    const {paidMonthCount} = summarizeContributions(
      items.filter(({kind}) => kind === 'pension'),
    );
    return items.length === 0
      ? {label: t('records.social.empty')}
      : {
          label: t('records.hub.pensionPaid'),
          figure: t('records.months', {count: paidMonthCount}),
        };
  };

  const getBalanceHeadline = (label: string, balanceFen: number | null) =>
    balanceFen === null
      ? {label: t('records.noAccount')}
      : {label, figure: formatAmount(balanceFen)};

  const getViolationsHeadline = ({items}: ViolationReport) =>
    items.length === 0
      ? {label: t('records.vehicles.empty'), figure: t('records.vehicles.add')}
      : {
          label: joinCaption(...items.map(({plate}) => formatPlate(plate))),
          figure: describeViolations(items).label,
        };

  return (
    <Screen title={t('records.title')}>
      <Page refreshControl={usePullToRefresh(combinedQuery)}>
        <StaleDataBanner query={combinedQuery} edgeToEdge={false} />
        {!isVerified && (
          <Banner
            tone="info"
            icon="shield-account-outline"
            text={t('records.hub.verifyFirst')}
            action={{
              label: t('records.hub.verify'),
              onPress: () => router.open(VERIFY_IDENTITY),
            }}
          />
        )}
        <HubCard
          title={t('records.social.title')}
          icon="shield-account-outline"
          tone="info"
          query={social}
          lockedText={lockedText}
          getHeadline={getSocialHeadline}
          onPress={() => router.open(routes.SOCIAL_INSURANCE)}
        />
        <HubCard
          title={t('records.medical.title')}
          icon="medical-bag"
          tone="good"
          query={medical}
          lockedText={
            canReadMedical
              ? undefined
              : (lockedText ?? t('records.hub.consentNeeded'))
          }
          getHeadline={({balanceFen}) =>
            getBalanceHeadline(t('records.medical.balance'), balanceFen)
          }
          onPress={() => router.open(routes.MEDICAL_INSURANCE)}
        />
        <HubCard
          title={t('records.fund.title')}
          icon="home-city-outline"
          tone="action"
          query={fund}
          lockedText={lockedText}
          getHeadline={({balanceFen}) =>
            getBalanceHeadline(t('records.balance'), balanceFen)
          }
          onPress={() => router.open(routes.PROVIDENT_FUND)}
        />
        <HubCard
          title={t('records.violations.title')}
          icon="traffic-light-outline"
          tone="warning"
          query={violations}
          lockedText={lockedText}
          getHeadline={getViolationsHeadline}
          onPress={() => router.open(routes.VIOLATIONS)}
        />
        {isVerified && (
          <Rows>
            <ToggleRow
              role="switch"
              label={t('records.hideAmounts')}
              checked={areAmountsHidden}
              onChange={toggleAmounts}
            />
          </Rows>
        )}
      </Page>
    </Screen>
  );
};

export default RecordsHubScreen;
