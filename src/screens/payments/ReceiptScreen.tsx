import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Payment} from '../../../domain/payments/schemas';
import AppText from '../../components/AppText';
import {useResultTimeout} from '../../components/payment/useResultTimeout';
import QueryPage from '../../components/QueryPage';
import {getVisibleData} from '../../components/queryStates';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import {useRegion} from '../../network/home';
import {usePayment} from '../../network/payments';
import {APPOINTMENT} from '../../routes/hospitals';
import {APPLICATION} from '../../routes/matters';
import {PAYMENT_HISTORY, type RECEIPT} from '../../routes/payments';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import ReceiptActions from './ReceiptActions';
import ReceiptCard from './ReceiptCard';

const RelatedLinks = ({payment: {purpose, refId}}: {payment: Payment}) => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <Rows>
      {purpose === 'appointment' && (
        <Row
          icon="calendar-check"
          title={t('payments.receipt.viewAppointment')}
          onPress={() => router.open(APPOINTMENT, {id: refId})}
        />
      )}
      {purpose === 'matter_fee' && (
        <Row
          icon="file-document-outline"
          title={t('payments.receipt.viewApplication')}
          onPress={() => router.open(APPLICATION, {id: refId})}
        />
      )}
      <Row
        icon="receipt-text-outline"
        title={t('payments.history.title')}
        onPress={() => router.backTo(PAYMENT_HISTORY)}
      />
    </Rows>
  );
};

const ReceiptScreen = ({route}: ScreenProps<typeof RECEIPT>) => {
  const {t} = useTranslation();
  const hotline = useRegion().data?.serviceHotline;
  const isFocused = useIsFocused();
  const hasTimedOut = useResultTimeout(isFocused);
  const query = usePayment(route.params.id, {watch: isFocused && !hasTimedOut});
  const visiblePayment = getVisibleData(query);
  return (
    <Screen
      title={t('payments.receipt.title')}
      footer={visiblePayment && <ReceiptActions payment={visiblePayment} />}>
      <QueryPage query={query}>
        {payment => (
          <>
            <ReceiptCard payment={payment} />
            <RelatedLinks payment={payment} />
            {hotline ? (
              <AppText kind="caption" align="center">
                {t('payments.receipt.hotline', {hotline})}
              </AppText>
            ) : null}
          </>
        )}
      </QueryPage>
    </Screen>
  );
};

export default ReceiptScreen;
