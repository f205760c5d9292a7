import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getYear} from '../../../domain/records/months';
import type {FundDeposit} from '../../../domain/records/schemas';
import {sumDepositsForYear} from '../../../domain/records/totals';
import AppText from '../../components/AppText';
import Icon, {type IconName} from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useDateFormat} from '../../language/useLanguage';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import {useAmounts} from './useAmounts';
import {useCardWidthInEms} from './useCardWidthInEms';

const PLOT_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const AXIS_LABEL_WIDTH_IN_EMS = 1.3;

interface YearButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress(): void;
}

const YearButton = ({icon, label, disabled, onPress}: YearButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={useStyles(createStyles).yearButton}>
    <Icon name={icon} color={disabled ? 'outline' : 'action'} />
  </Touchable>
);

/** One year of deposits as bars. Screen readers get the same figures as text. */
const DepositChart = ({deposits}: {deposits: FundDeposit[]}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const formatDate = useDateFormat();
  const {formatAmount} = useAmounts();
  const getWidthInEms = useCardWidthInEms();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const years = [...new Set(deposits.map(({month}) => getYear(month)))].sort(
    (a, b) => b - a,
  );
  const yearIndex = Math.min(selectedIndex, years.length - 1);
  const year = years[yearIndex];
  if (year === undefined) {
    return null;
  }

  const bars = sumDepositsForYear(deposits, year);
  const maxFen = Math.max(1, ...bars.map(({amountFen}) => amountFen));
  const totalFen = bars.reduce((sum, {amountFen}) => sum + amountFen, 0);
  const getBarHeight = (amountFen: number) =>
    Math.max(MIN_BAR_HEIGHT, (amountFen / maxFen) * PLOT_HEIGHT);

  // At large text sizes only the middle month of each quarter is labelled.
  const fitsAllLabels =
    getWidthInEms('caption') >= bars.length * AXIS_LABEL_WIDTH_IN_EMS;
  const axisLabels = t('records.fund.axisLabels')
    .split(' ')
    .filter((_, index) => fitsAllLabels || index % 3 === 1);

  const title = t('records.fund.chart', {year});
  const description = bars
    .map(({month, amountFen}) => {
      const amount =
        amountFen === 0 ? t('records.fund.noDeposit') : formatAmount(amountFen);
      return `${formatDate(month, 'monthName')} ${amount}`;
    })
    .join('; ');

  return (
    <>
      <View accessible role="img" aria-label={`${title}: ${description}`}>
        <View style={styles.plot}>
          {bars.map(({month, amountFen}) => (
            <View
              key={month}
              style={[
                styles.bar,
                amountFen <= 0 && styles.emptyBar,
                {height: getBarHeight(amountFen)},
              ]}
            />
          ))}
        </View>
        <View style={styles.axis}>
          {axisLabels.map((label, index) => (
            <AppText
              key={index}
              kind="caption"
              align="center"
              style={styles.fill}>
              {label}
            </AppText>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        <View accessible aria-live="polite" style={styles.legendText}>
          <AppText kind="caption">{title}</AppText>
          <AppText kind="strong">
            {t('records.total', {amount: formatAmount(totalFen)})}
          </AppText>
        </View>
        <View style={styles.yearButtons}>
          <YearButton
            icon="chevron-left"
            label={t('records.fund.previousYear')}
            disabled={yearIndex === years.length - 1}
            onPress={() => setSelectedIndex(yearIndex + 1)}
          />
          <YearButton
            icon="chevron-right"
            label={t('records.fund.nextYear')}
            disabled={yearIndex === 0}
            onPress={() => setSelectedIndex(yearIndex - 1)}
          />
        </View>
      </View>
    </>
  );
};

const createStyles = ({colors, touch, type}: Theme) =>
  StyleSheet.create({
    plot: {height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end'},
    bar: {
      flex: 1,
      marginHorizontal: 3,
      borderTopLeftRadius: 4,
      borderTopRightRadius: 4,
      backgroundColor: colors.brand,
    },
    emptyBar: {backgroundColor: colors.line},
    axis: {flexDirection: 'row', marginTop: 2},
    fill: {flex: 1},
    legend: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
    legendText: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: type.strong.fontSize * 9,
    },
    yearButtons: {flexDirection: 'row', gap: 8},
    yearButton: {
      width: touch,
      height: touch,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: touch,
      backgroundColor: colors.inset,
    },
  });

export default DepositChart;
