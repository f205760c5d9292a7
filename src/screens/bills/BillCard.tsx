import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatBillingPeriod} from '../../../domain/bills/descriptions';
import type {BillDue} from '../../../domain/bills/schemas';
import {formatMoney} from '../../../domain/money';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Inset from '../../components/Inset';
import LabeledValue from '../../components/LabeledValue';
import {useDateFormat, useLanguage} from '../../language/useLanguage';
import TopUpAmounts, {type TopUpAmountsProps} from './TopUpAmounts';

const formatNonZero = (amountFen: number) =>
  amountFen > 0 ? formatMoney(amountFen) : undefined;

const AccountDetails = ({due}: {due: BillDue}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <>
      <LabeledValue label={t('bills.holder')} value={due.holderMasked} />
      <LabeledValue label={t('bills.address')} value={due.addressMasked} />
      <LabeledValue
        label={t('bills.period')}
        value={due.period && formatBillingPeriod(due.period, language)}
      />
      <LabeledValue label={t('bills.provider')} value={due.provider} />
      <LabeledValue
        label={t('bills.prepaid')}
        value={formatNonZero(due.prepaidFen)}
      />
    </>
  );
};

export const AmountDueCard = ({due}: {due: BillDue}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const hasBalanceDue = due.dueFen > 0;
  return (
    <Card>
      <Inset tone={hasBalanceDue ? 'action' : 'good'} style={styles.amount}>
        <AppText kind="strong" color={hasBalanceDue ? 'action' : 'good'}>
          {t(hasBalanceDue ? 'bills.amountDue' : 'bills.noBalanceDue')}
        </AppText>
        <AppText kind="figure">{formatMoney(due.dueFen)}</AppText>
        <AppText kind="caption" align="center">
          {t('bills.asOf', {time: formatDate(due.asOf, 'moment')})}
        </AppText>
      </Inset>
      <AccountDetails due={due} />
    </Card>
  );
};

export const TopUpCard = ({
  due,
  ...amountProps
}: TopUpAmountsProps & {due: BillDue}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <AccountDetails due={due} />
      <LabeledValue
        label={t('bills.arrears')}
        value={formatNonZero(due.dueFen)}
      />
      <TopUpAmounts {...amountProps} />
    </Card>
  );
};

const styles = StyleSheet.create({amount: {alignItems: 'center'}});
