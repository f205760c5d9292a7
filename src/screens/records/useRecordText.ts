import {useTranslation} from 'react-i18next';
import type {YearMonth} from '../../../domain/records/months';
import type {VehicleViolations} from '../../../domain/records/schemas';
import {sumUnhandledViolations} from '../../../domain/records/totals';
import {useDateFormat} from '../../language/useLanguage';
import {useAmounts} from './useAmounts';

/** Phrases that several record screens share. */
export const useRecordText = () => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {formatAmount} = useAmounts();

  return {
    formatAsOf: (asOf: string) =>
      t('records.asOf', {time: formatDate(asOf, 'moment')}),

    formatMonthRange: (firstMonth: YearMonth, lastMonth: YearMonth) =>
      firstMonth === lastMonth
        ? formatDate(firstMonth, 'month')
        : t('records.monthRange', {
            first: formatDate(firstMonth, 'month'),
            last: formatDate(lastMonth, 'month'),
          }),

    describeYear: (year: number, yearTotals: Map<number, number>) => ({
      title: t('records.year', {year}),
      note: t('records.total', {
        amount: formatAmount(yearTotals.get(year) ?? 0),
      }),
    }),

    /** Never reports "nothing to handle" while a vehicle could not be checked. */
    describeViolations(vehicles: VehicleViolations[]) {
      const {count} = sumUnhandledViolations(vehicles);
      if (count > 0) {
        const label = t('records.violations.unhandledCount', {total: count});
        return {label, tone: 'bad'} as const;
      }
      return vehicles.every(({violations}) => violations)
        ? ({label: t('records.violations.allClear'), tone: 'good'} as const)
        : ({
            label: t('records.violations.incomplete'),
            tone: 'warning',
          } as const);
    },
  };
};
