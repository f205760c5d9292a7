import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import {ErrorBanner} from '../../components/errorStates';
import LabeledValue from '../../components/LabeledValue';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import type {CONFIRM_BOOKING} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import CancellationTerms from './CancellationTerms';
import PatientChoice, {usePatientChoice} from './PatientChoice';
import {useBookAndPay} from './useBookAndPay';
import {useVisitFormatter} from './useVisitFormatter';
import VisitSummary from './VisitSummary';

const ConfirmBookingScreen = ({route}: ScreenProps<typeof CONFIRM_BOOKING>) => {
  const {slot, hospital} = route.params;
  const {t} = useTranslation();
  const fee = useVisitFormatter().formatFee(slot.feeFen);
  const choice = usePatientChoice(route.params.patientId);
  const {bookSlot, error, isPending, variables} = useBookAndPay();
  const {patientId} = choice;
  const confirmBooking = () => patientId && bookSlot(slot, patientId);

  return (
    <Screen
      title={t('hospitals.confirm.title')}
      footer={
        <>
          {variables?.patientId === patientId && (
            <ErrorBanner error={error} onRetry={confirmBooking} />
          )}
          <Button
            label={
              slot.feeFen > 0
                ? t('hospitals.confirm.andPay', {fee})
                : t('hospitals.confirm.title')
            }
            disabled={!patientId}
            busy={isPending}
            onPress={confirmBooking}
          />
        </>
      }>
      <Page>
        <Card>
          <VisitSummary slot={slot} hospital={hospital} />
          <LabeledValue label={t('hospitals.visit.fee')} value={fee} />
          <CancellationTerms visitDate={slot.date} />
        </Card>
        <PatientChoice {...choice} />
      </Page>
    </Screen>
  );
};

export default ConfirmBookingScreen;
