import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {havePaymentsStopped} from '../../../domain/records/contributions';
import type {FundAccount} from '../../../domain/records/schemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Inset from '../../components/Inset';
import LabeledValue from '../../components/LabeledValue';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {useDateFormat} from '../../language/useLanguage';
import {FUND_ACCOUNT} from '../../routes/records';
import {useRouter} from '../../routes/useRouter';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import {useAmounts} from './useAmounts';
import {useRecordText} from './useRecordText';

const PREVIEW_DEPOSIT_COUNT = 3;

interface Props {
  account: FundAccount;
  asOf: string;
  /** Only the most recent employer starts expanded, or can be described as current. */
  isMostRecent: boolean;
}

const EmployerRow = ({account, asOf, isMostRecent}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const router = useRouter();
  const formatDate = useDateFormat();
  const {formatAmount, formatDeposit} = useAmounts();
  const {formatMonthRange} = useRecordText();
  const [isExpanded, setIsExpanded] = useState(isMostRecent);
  const {id, employer, balanceFen, deposits} = account;

  const formatPeriod = () => {
    const firstMonth = deposits.at(-1)?.month;
    const lastMonth = deposits[0]?.month;
    if (!firstMonth || !lastMonth) {
      return t('records.fund.empty');
    }
    return isMostRecent && !havePaymentsStopped(lastMonth, asOf)
      ? t('records.monthRange', {
          first: formatDate(firstMonth, 'month'),
          last: t('records.fund.now'),
        })
      : formatMonthRange(firstMonth, lastMonth);
  };

  const hasDeposits = deposits.length > 0;
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded && hasDeposits}
        disabled={!hasDeposits}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Row
          title={employer}
          caption={formatPeriod()}
          trailing={
            <>
              <AppText kind="strong">{formatAmount(balanceFen)}</AppText>
              {hasDeposits && (
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
              )}
            </>
          }
        />
      </Touchable>
      {isExpanded && hasDeposits && (
        <>
          <Inset style={styles.deposits}>
            {deposits.slice(0, PREVIEW_DEPOSIT_COUNT).map((deposit, index) => (
              <LabeledValue
                key={index}
                label={formatDate(deposit.month, 'month')}
                value={formatDeposit(deposit.amountFen)}
              />
            ))}
          </Inset>
          <Button
            kind="plain"
            label={t('records.fund.allDeposits', {total: deposits.length})}
            onPress={() => router.open(FUND_ACCOUNT, {id})}
          />
        </>
      )}
    </View>
  );
};

const createStyles = ({gap}: Theme) => StyleSheet.create({deposits: {gap}});

export default EmployerRow;
