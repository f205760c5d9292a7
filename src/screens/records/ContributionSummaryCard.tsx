import {useTranslation} from 'react-i18next';
import {
  havePaymentsStopped,
  type ContributionSummary,
} from '../../../domain/records/contributions';
import type {InsuranceKind} from '../../../domain/records/schemas';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Chip from '../../components/Chip';
import Inset from '../../components/Inset';
import LabeledValue from '../../components/LabeledValue';
import {useDateFormat} from '../../language/useLanguage';
import {joinCaption} from '../../shared/utils/joinCaption';
import HeadlineCard from './HeadlineCard';
import {useRecordText} from './useRecordText';

const MAX_LISTED_GAPS = 3;

interface Props {
  kind: InsuranceKind;
  summary: ContributionSummary;
  asOf: string;
}

const ContributionSummaryCard = ({kind, summary, asOf}: Props) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {formatMonthRange} = useRecordText();
  const {paidMonthCount, consecutiveMonthCount, lastPaidMonth, gaps} = summary;

  const gapList = (
    <Inset accessible tone="warning">
      <AppText kind="strong" color="warning">
        {t('records.social.gaps', {count: gaps.length})}
      </AppText>
      {gaps.slice(0, MAX_LISTED_GAPS).map(gap => (
        <AppText key={gap.firstMonth}>
          {joinCaption(
            formatMonthRange(gap.firstMonth, gap.lastMonth),
            t('records.months', {count: gap.monthCount}),
          )}
        </AppText>
      ))}
      {gaps.length > MAX_LISTED_GAPS && (
        <AppText>{t('records.social.earlierGaps')}</AppText>
      )}
      <AppText kind="caption" color="warning">
        {t('records.social.gapHelp')}
      </AppText>
    </Inset>
  );

  return (
    <HeadlineCard
      label={t('records.social.paid', {kind: t(`records.social.kind.${kind}`)})}
      figure={t('records.months', {count: paidMonthCount})}
      asOf={asOf}>
      {lastPaidMonth !== undefined && (
        <>
          <LabeledValue
            label={t('records.social.duration')}
            value={t('records.social.yearsAndMonths', {
              years: Math.floor(paidMonthCount / 12),
              months: paidMonthCount % 12,
            })}
          />
          <LabeledValue
            label={t('records.social.consecutive', {
              month: formatDate(lastPaidMonth, 'month'),
            })}
            value={t('records.months', {count: consecutiveMonthCount})}
          />
          {havePaymentsStopped(lastPaidMonth, asOf) && (
            <Banner
              tone="info"
              text={t('records.social.stopped', {
                month: formatDate(lastPaidMonth, 'month'),
              })}
            />
          )}
          {gaps.length > 0 ? (
            gapList
          ) : (
            <Chip tone="good" label={t('records.social.noGaps')} />
          )}
        </>
      )}
    </HeadlineCard>
  );
};

export default ContributionSummaryCard;
