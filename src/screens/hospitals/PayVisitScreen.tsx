import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {ErrorBanner} from '../../components/errorStates';
import Page from '../../components/Page';
import PaymentFlow from '../../components/payment/PaymentFlow';
import Screen from '../../components/Screen';
import StateCard from '../../components/StateCard';
import {useAppointment} from '../../network/appointments';
import {APPOINTMENT, type PAY_VISIT} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {useBookAndPay} from './useBookAndPay';

const PayVisitScreen = ({route}: ScreenProps<typeof PAY_VISIT>) => {
  const {id} = route.params;
  const {t} = useTranslation();
  const router = useRouter();
  const {data: appointment, refetch} = useAppointment(id);
  const {bookSlot, error, isPending} = useBookAndPay();

  // The hospital or the patient can cancel a hold while its payment sheet is open.
  const isCancelled = appointment?.status === 'cancelled';
  useEffect(() => {
    if (isCancelled) {
      router.finishAt(APPOINTMENT, {id});
    }
  }, [id, isCancelled, router]);

  if (appointment?.status !== 'expired') {
    const showBooking = async () => {
      await refetch();
      router.finishAt(APPOINTMENT, {id});
    };
    return (
      <PaymentFlow purpose="appointment" refId={id} onPaid={showBooking} />
    );
  }

  const bookAgain = () => bookSlot(appointment.slot, appointment.patientId);
  return (
    <Screen
      title={t('payments.title')}
      footer={
        <>
          <ErrorBanner error={error} onRetry={bookAgain} />
          <Button
            label={t('hospitals.visit.bookAgain')}
            busy={isPending}
            onPress={bookAgain}
          />
        </>
      }>
      <Page>
        <StateCard
          icon="timer-off-outline"
          color="warning"
          title={t('hospitals.holdExpired.title')}
          text={t('hospitals.holdExpired.help')}
        />
      </Page>
    </Screen>
  );
};

export default PayVisitScreen;
