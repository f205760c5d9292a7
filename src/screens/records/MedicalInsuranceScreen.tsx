import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  spendCategory,
  type SpendCategory,
} from '../../../domain/records/schemas';
import {
  getSpendMonth,
  sumSpendingByMonth,
} from '../../../domain/records/totals';
import QueryList from '../../components/QueryList';
import {getVisibleData} from '../../components/queryStates';
import SegmentedControl from '../../components/SegmentedControl';
import type {StateCardProps} from '../../components/StateCard';
import {useDateFormat} from '../../language/useLanguage';
import {useMedicalInsurance} from '../../network/records';
import HeadlineCard from './HeadlineCard';
import NoAccountPage from './NoAccountPage';
import RecordScreen from './RecordScreen';
import SpendRow from './SpendRow';
import {useAmounts} from './useAmounts';

const MedicalInsuranceScreen = () => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {formatAmount} = useAmounts();
  const [category, setCategory] = useState<SpendCategory | 'all'>('all');
  const query = useMedicalInsurance();
  const insurance = getVisibleData(query);

  const spends = useMemo(
    () =>
      (insurance?.items ?? []).filter(
        spend => category === 'all' || spend.category === category,
      ),
    [insurance?.items, category],
  );
  const monthTotals = useMemo(() => sumSpendingByMonth(spends), [spends]);

  const emptyState: StateCardProps =
    category === 'all'
      ? {
          icon: 'medical-bag',
          title: t('records.medical.empty'),
          text: t('records.medical.emptyHelp'),
        }
      : {
          icon: 'filter-outline',
          title: t('records.medical.emptyCategory'),
          action: {
            kind: 'secondary',
            label: t('records.medical.showAll'),
            onPress: () => setCategory('all'),
          },
        };

  return (
    <RecordScreen
      title={t('records.medical.title')}
      isRestoring={query.isRestoring}>
      {insurance?.balanceFen === null ? (
        <NoAccountPage icon="medical-bag" query={query} />
      ) : (
        <QueryList
          query={query}
          items={spends}
          errorText={t('records.medical.unavailable')}
          empty={emptyState}
          header={
            insurance && (
              <>
                <HeadlineCard
                  label={t('records.medical.balance')}
                  figure={formatAmount(insurance.balanceFen)}
                  asOf={insurance.asOf}
                />
                <SegmentedControl
                  label={t('records.medical.categoryLabel')}
                  values={['all', ...spendCategory.options]}
                  selectedValue={category}
                  getLabel={value =>
                    value === 'all'
                      ? t('common.all')
                      : t(`records.medical.category.${value}`)
                  }
                  onChange={setCategory}
                />
              </>
            )
          }
          getSection={spend => {
            const month = getSpendMonth(spend);
            const amount = formatAmount(monthTotals.get(month) ?? 0);
            return {
              title: formatDate(month, 'month'),
              note: t('records.total', {amount}),
            };
          }}>
          {spend => <SpendRow spend={spend} />}
        </QueryList>
      )}
    </RecordScreen>
  );
};

export default MedicalInsuranceScreen;
