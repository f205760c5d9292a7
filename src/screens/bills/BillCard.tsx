import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TOP_UP_AMOUNTS_FEN} from '../../../domain/bills/rules';
import type {BillDue} from '../../../domain/bills/schemas';
import {formatMoney} from '../../../domain/money';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import Field from '../../components/Field';
import Inset from '../../components/Inset';
import LabeledValue from '../../components/LabeledValue';
import {useDateFormat} from '../../language/useLanguage';

const formatNonZero = (amountFen: number) =>
  amountFen > 0 ? formatMoney(amountFen) : undefined;

const AccountDetails = ({due}: {due: BillDue}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {period} = due;
  return (
    <>
      <LabeledValue label={t('bills.holder')} value={due.holderMasked} />
      <LabeledValue label={t('bills.address')} value={due.addressMasked} />
      <LabeledValue
        label={t('bills.period')}
        value={
          period &&
          `${formatDate(period.from, 'fullDate')} – ${formatDate(period.to, 'fullDate')}`
        }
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

interface TopUpCardProps {
  due: BillDue;
  amountFen: number | undefined;
  onChange(amountFen: number): void;
}

export const TopUpCard = ({due, amountFen, onChange}: TopUpCardProps) => {
  const {t} = useTranslation();
  return (
    <Card>
      <AccountDetails due={due} />
      <LabeledValue
        label={t('bills.arrears')}
        value={formatNonZero(due.dueFen)}
      />
      <Field label={t('bills.topUpAmount')}>
        <Choices
          label={t('bills.topUpAmount')}
          options={TOP_UP_AMOUNTS_FEN.map(value => ({
            value,
            label: formatMoney(value),
          }))}
          value={amountFen}
          onChange={onChange}
        />
      </Field>
    </Card>
  );
};

const styles = StyleSheet.create({amount: {alignItems: 'center'}});
