import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  summarizeContributions,
  type ContributionGap,
} from '../../../domain/records/contributions';
import {
  getYear,
  toMonthIndex,
  type YearMonth,
} from '../../../domain/records/months';
import {
  insuranceKind,
  type InsuranceKind,
  type InsuranceRecord,
} from '../../../domain/records/schemas';
import {sumAmountsByYear} from '../../../domain/records/totals';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import QueryList from '../../components/QueryList';
import {getVisibleData} from '../../components/queryStates';
import Row from '../../components/Row';
import SegmentedControl from '../../components/SegmentedControl';
import {useDateFormat} from '../../language/useLanguage';
import {useSocialInsurance} from '../../network/records';
import {joinCaption} from '../../shared/utils/joinCaption';
import ContributionSummaryCard from './ContributionSummaryCard';
import RecordScreen from './RecordScreen';
import {useAmounts} from './useAmounts';
import {useRecordText} from './useRecordText';

type HistoryItem =
  InsuranceRecord | {id: string; month: YearMonth; gap: ContributionGap};

/** One kind's contributions with its gaps interleaved, newest first. */
const buildHistory = (records: InsuranceRecord[], kind: InsuranceKind) => {
  const contributions = records.filter(record => record.kind === kind);
  const summary = summarizeContributions(contributions);
  const items: HistoryItem[] = [
    ...summary.gaps.map(gap => ({
      id: `gap:${gap.lastMonth}`,
      month: gap.lastMonth,
      gap,
    })),
    ...contributions,
  ].sort((a, b) => toMonthIndex(b.month) - toMonthIndex(a.month));
  return {summary, items, yearTotals: sumAmountsByYear(contributions)};
};

const SocialInsuranceScreen = () => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {formatAmount} = useAmounts();
  const {formatMonthRange, describeYear} = useRecordText();
  const [kind, setKind] = useState<InsuranceKind>('pension');
  const query = useSocialInsurance();
  const insurance = getVisibleData(query);
  const {summary, items, yearTotals} = useMemo(
    () => buildHistory(insurance?.items ?? [], kind),
    [insurance, kind],
  );

  const renderItem = (item: HistoryItem) =>
    'gap' in item ? (
      <Row
        title={formatMonthRange(item.gap.firstMonth, item.gap.lastMonth)}
        caption={t('records.months', {count: item.gap.monthCount})}
        trailing={<Chip tone="warning" label={t('records.social.gap')} />}
      />
    ) : (
      <Row
        title={formatDate(item.month, 'month')}
        caption={joinCaption(item.employer, item.note)}
        trailing={
          <AppText kind="strong">{formatAmount(item.amountFen)}</AppText>
        }
      />
    );

  return (
    <RecordScreen
      title={t('records.social.title')}
      isRestoring={query.isRestoring}>
      <QueryList
        query={query}
        items={items}
        errorText={t('records.social.unavailable')}
        header={
          insurance && (
            <>
              <SegmentedControl
                label={t('records.social.kindLabel')}
                values={insuranceKind.options}
                selectedValue={kind}
                getLabel={value => t(`records.social.kind.${value}`)}
                onChange={setKind}
              />
              <ContributionSummaryCard
                kind={kind}
                summary={summary}
                asOf={insurance.asOf}
              />
            </>
          )
        }
        getSection={({month}) => describeYear(getYear(month), yearTotals)}
        empty={{
          icon: 'shield-account-outline',
          title: t('records.social.empty'),
          text: t('records.social.emptyHelp'),
          action: {
            kind: 'secondary',
            label: t('records.refresh'),
            busy: query.isFetching,
            onPress: query.refetch,
          },
        }}>
        {renderItem}
      </QueryList>
    </RecordScreen>
  );
};

export default SocialInsuranceScreen;
