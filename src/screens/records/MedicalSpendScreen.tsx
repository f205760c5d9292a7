import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SpendCategory} from '../../../domain/records/schemas';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import type {IconName} from '../../components/Icon';
import Inset from '../../components/Inset';
import LabeledValue from '../../components/LabeledValue';
import QueryList from '../../components/QueryList';
import {getVisibleData} from '../../components/queryStates';
import Row from '../../components/Row';
import {useDateFormat} from '../../language/useLanguage';
import {useMedicalInsurance, useSpendDetail} from '../../network/records';
import type {MEDICAL_SPEND} from '../../routes/records';
import type {ScreenProps} from '../../routes/route';
import {joinCaption} from '../../shared/utils/joinCaption';
import DisputeDialog from './DisputeDialog';
import Figure from './Figure';
import RecordScreen from './RecordScreen';
import {useAmounts} from './useAmounts';
import {useRecordText} from './useRecordText';

const CATEGORY_ICONS: Record<SpendCategory, IconName> = {
  pharmacy: 'pill',
  outpatient: 'stethoscope',
  inpatient: 'bed-outline',
};

const PAYERS = ['insurerPaid', 'accountPaid', 'selfPaid'] as const;

const MedicalSpendScreen = ({route}: ScreenProps<typeof MEDICAL_SPEND>) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {formatAmount} = useAmounts();
  const {formatAsOf} = useRecordText();
  const [isDisputeOpen, setIsDisputeOpen] = useState(false);
  const query = useSpendDetail(route.params.id);
  const detail = getVisibleData(query);
  // The list screen beneath has loaded the entry, so this observer only reads the cache.
  const spend = getVisibleData(
    useMedicalInsurance({enabled: false}),
  )?.items.find(({id}) => id === route.params.id);

  const summaryCard = spend && (
    <BadgeCard icon={CATEGORY_ICONS[spend.category]}>
      {spend.refunded && (
        <Chip centered tone="info" label={t('records.medical.refunded')} />
      )}
      <AppText kind="heading" align="center">
        {spend.place}
      </AppText>
      <Inset accessible>
        <Figure text={formatAmount(spend.amountFen)} align="center" />
        <AppText kind="caption" align="center">
          {joinCaption(
            t(`records.medical.category.${spend.category}`),
            formatDate(spend.date, 'fullMoment'),
          )}
        </AppText>
      </Inset>
      {detail && (
        <>
          {PAYERS.map(payer => (
            <LabeledValue
              key={payer}
              label={t(`records.spend.${payer}`)}
              value={formatAmount(detail[`${payer}Fen`])}
            />
          ))}
          <AppText kind="caption">{formatAsOf(detail.asOf)}</AppText>
        </>
      )}
    </BadgeCard>
  );

  return (
    <RecordScreen
      title={t('records.spend.title')}
      isRestoring={query.isRestoring}
      footer={
        spend && (
          <Button
            kind="secondary"
            label={t('records.spend.dispute')}
            onPress={() => setIsDisputeOpen(true)}
          />
        )
      }>
      <QueryList
        query={query}
        items={detail?.items}
        errorText={t('records.medical.unavailable')}
        header={summaryCard}
        getSection={() => ({title: t('records.spend.items')})}
        empty={{
          icon: 'receipt-text-outline',
          title: t('records.spend.empty'),
          text: spend && t('records.spend.emptyHelp', {place: spend.place}),
        }}>
        {({name, quantity, amountFen}) => (
          <Row
            title={name}
            caption={t('records.spend.quantity', {quantity})}
            trailing={<AppText>{formatAmount(amountFen)}</AppText>}
          />
        )}
      </QueryList>
      {isDisputeOpen && spend && (
        <DisputeDialog spend={spend} onClose={() => setIsDisputeOpen(false)} />
      )}
    </RecordScreen>
  );
};

export default MedicalSpendScreen;
