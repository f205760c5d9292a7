import {useTranslation} from 'react-i18next';
import type {Application} from '../../../domain/matters/applicationSchemas';
import {formatMoney} from '../../../domain/money';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import {PAY_MATTER_FEE} from '../../routes/matters';
import {RECEIPT} from '../../routes/payments';
import {useRouter} from '../../routes/useRouter';

const TITLE_KEYS = {
  paid: 'matters.application.feePaid',
  refund_pending: 'payments.refund.pending',
  refunded: 'payments.refund.refunded',
} as const;

const FeeRow = ({
  application: {id, feeFen, feeStatus, paymentId},
}: {
  application: Application;
}) => {
  const {t} = useTranslation();
  const router = useRouter();
  const amount = formatMoney(feeFen);
  if (feeStatus === 'not_due') {
    return null;
  }
  return (
    <Rows>
      {feeStatus !== 'unpaid' && paymentId ? (
        <Row
          icon={feeStatus === 'paid' ? 'cash-check' : 'cash-refund'}
          tone="good"
          title={t(TITLE_KEYS[feeStatus], {amount})}
          caption={t('matters.application.viewReceipt')}
          onPress={() => router.open(RECEIPT, {id: paymentId})}
        />
      ) : (
        <Row
          icon="cash-clock"
          tone="warning"
          title={t('matters.application.feeDue', {amount})}
          caption={t('matters.application.feeDueHelp')}
          onPress={() => router.open(PAY_MATTER_FEE, {id})}
        />
      )}
    </Rows>
  );
};

export default FeeRow;
