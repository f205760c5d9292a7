import {useTranslation} from 'react-i18next';
import {cancelDeadline} from '../../../domain/hospitals/rules';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LabeledValue from '../../components/LabeledValue';
import {ErrorBanner} from '../../components/errorStates';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import {useDateFormat} from '../../language/useLanguage';
import type {CONFIRM_BOOKING} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import {useNow} from '../../shared/utils/useNow';
import PatientChoice, {usePatientChoice} from './PatientChoice';
import {useBookAndPay} from './useBookAndPay';
import {useVisitWords} from './useVisitWords';
import VisitSummary from './VisitSummary';

const ConfirmBookingScreen = ({route}: ScreenProps<typeof CONFIRM_BOOKING>) => {
  const {slot, hospital} = route.params;
  const {t} = useTranslation();
  const format = useDateFormat();
  const fee = useVisitWords().fee(slot.feeFen);
  const choice = usePatientChoice();
  const {book, error, isPending, variables} = useBookAndPay();
  const deadline = cancelDeadline(slot.date);
  const canCancelLater = useNow() < deadline;
  const {patientId} = choice;
  const confirm = () => patientId && book(slot, patientId);

  return (
    <Screen
      title={t('hospitals.confirm.title')}
      footer={
        <>
          {variables?.patientId === patientId && (
            <ErrorBanner error={error} onRetry={confirm} />
          )}
          <Button
            label={
              slot.feeFen > 0
                ? t('hospitals.confirm.andPay', {fee})
                : t('hospitals.confirm.title')
            }
            disabled={!patientId}
            busy={isPending}
            onPress={confirm}
          />
        </>
      }>
      <Page>
        <Card>
          <VisitSummary slot={slot} hospital={hospital} />
          <LabeledValue label={t('hospitals.visit.fee')} value={fee} />
          {canCancelLater ? (
            <LabeledValue
              label={t('hospitals.visit.cancelUntil')}
              value={format(deadline, 'dayAndTime')}
            />
          ) : (
            <Banner tone="warning" text={t('hospitals.confirm.cannotCancel')} />
          )}
        </Card>
        <PatientChoice {...choice} />
      </Page>
    </Screen>
  );
};

export default ConfirmBookingScreen;
