import {useTranslation} from 'react-i18next';
import {getCancelDeadline} from '../../../domain/hospitals/rules';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import {ErrorBanner} from '../../components/errorStates';
import LabeledValue from '../../components/LabeledValue';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import {useDateFormat} from '../../language/useLanguage';
import {getClientError} from '../../network/apiError';
import {useJoinWaitlist} from '../../network/waitlist';
import {
  CONFIRM_BOOKING,
  WAITLIST,
  type JOIN_WAITLIST,
} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import PatientChoice, {usePatientChoice} from './PatientChoice';
import {useVisitFormatter} from './useVisitFormatter';
import VisitSummary from './VisitSummary';
import WaitlistHelp from './WaitlistHelp';

const JoinWaitlistScreen = ({route}: ScreenProps<typeof JOIN_WAITLIST>) => {
  const {slot, hospital} = route.params;
  const {t} = useTranslation();
  const format = useDateFormat();
  const formatter = useVisitFormatter();
  const router = useRouter();
  const choice = usePatientChoice(route.params.patientId);
  const {mutate, error, isPending, variables} = useJoinWaitlist();
  const clientError = getClientError(error);
  const {patientId} = choice;

  const joinWaitlist = () =>
    patientId &&
    mutate(
      {slotId: slot.id, patientId},
      {onSuccess: () => router.replace(WAITLIST)},
    );

  const footer =
    clientError?.code === 'slot_available' ? (
      <>
        <Banner tone="good" text={clientError.reason} />
        <Button
          label={t('hospitals.slots.book')}
          onPress={() =>
            router.replace(CONFIRM_BOOKING, {slot, hospital, patientId})
          }
        />
      </>
    ) : (
      <>
        {variables?.patientId === patientId && (
          <ErrorBanner error={error} onRetry={joinWaitlist} />
        )}
        <Button
          label={t('hospitals.waitlist.join')}
          disabled={!patientId}
          busy={isPending}
          onPress={joinWaitlist}
        />
      </>
    );

  return (
    <Screen title={t('hospitals.waitlist.join')} footer={footer}>
      <Page>
        <Card>
          <VisitSummary slot={slot} hospital={hospital} />
          <LabeledValue
            label={t('hospitals.waitlist.feeOnAccept')}
            value={formatter.formatFee(slot.feeFen)}
          />
          <LabeledValue
            label={t('hospitals.waitlist.closesAt')}
            value={format(getCancelDeadline(slot.date), 'dayAndTime')}
          />
        </Card>
        <PatientChoice {...choice} />
        <WaitlistHelp />
      </Page>
    </Screen>
  );
};

export default JoinWaitlistScreen;
