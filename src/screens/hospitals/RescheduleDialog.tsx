import {useTranslation} from 'react-i18next';
import type {Appointment, Slot} from '../../../domain/hospitals/schemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Dialog from '../../components/Dialog';
import {ErrorBanner} from '../../components/errorStates';
import {getClientError} from '../../network/apiError';
import {useRescheduleAppointment} from '../../network/appointments';
import {useRouter} from '../../routes/useRouter';
import CancellationTerms from './CancellationTerms';
import {useVisitFormatter} from './useVisitFormatter';
import VisitSummary from './VisitSummary';

interface Props {
  appointment: Appointment;
  targetSlot: Slot;
  /** `errorMessage` is set if the server rejected the request. */
  onClose(errorMessage?: string): void;
}

const RescheduleDialog = ({appointment, targetSlot, onClose}: Props) => {
  const {t} = useTranslation();
  const formatter = useVisitFormatter();
  const router = useRouter();
  const {mutate, error, isPending} = useRescheduleAppointment();

  const confirmReschedule = () =>
    mutate(
      {id: appointment.id, slotId: targetSlot.id},
      {
        onSuccess: () => {
          onClose();
          router.back();
        },
        onError: requestError => {
          const clientError = getClientError(requestError);
          if (clientError) {
            onClose(clientError.reason);
          }
        },
      },
    );

  return (
    <Dialog
      title={t('hospitals.reschedule.question')}
      onClose={() => onClose()}>
      <VisitSummary slot={targetSlot} hospital={appointment.hospital} />
      <CancellationTerms visitDate={targetSlot.date} />
      <AppText>
        {t('hospitals.reschedule.effect', {
          when: formatter.formatTime(appointment.slot),
        })}
      </AppText>
      <ErrorBanner error={error} onRetry={confirmReschedule} />
      <ButtonRow>
        <Button
          kind="secondary"
          label={t('hospitals.notNow')}
          onPress={() => onClose()}
        />
        <Button
          label={t('hospitals.reschedule.confirm')}
          busy={isPending}
          onPress={confirmReschedule}
        />
      </ButtonRow>
    </Dialog>
  );
};

export default RescheduleDialog;
