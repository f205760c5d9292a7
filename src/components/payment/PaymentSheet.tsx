import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import PartnerPage from '../PartnerPage';
import Screen from '../Screen';
import ClosePaymentDialog from './ClosePaymentDialog';
import Countdown from './Countdown';

interface Props {
  paymentId: string;
  url: string;
  expiresAt: string;
  onFinished(): void;
}

const PaymentSheet = ({paymentId, url, expiresAt, onFinished}: Props) => {
  const {t} = useTranslation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <Screen
      title={t('payments.title')}
      footer={
        <ButtonRow>
          <Button
            kind="plain"
            label={t('payments.close')}
            onPress={() => setIsConfirmingClose(true)}
          />
          <Button
            kind="secondary"
            label={t('payments.havePaid')}
            onPress={onFinished}
          />
        </ButtonRow>
      }>
      <Countdown edgeToEdge until={expiresAt} />
      <PartnerPage
        url={url}
        title={t('payments.sheet')}
        onFinished={onFinished}
      />
      {isConfirmingClose && (
        <ClosePaymentDialog
          paymentId={paymentId}
          onDismiss={() => setIsConfirmingClose(false)}
        />
      )}
    </Screen>
  );
};

export default PaymentSheet;
