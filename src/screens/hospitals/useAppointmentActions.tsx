import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {canCancel, isActive} from '../../../domain/hospitals/rules';
import type {Appointment} from '../../../domain/hospitals/schemas';
import {formatMoney} from '../../../domain/money';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useCancelAppointment} from '../../network/appointments';
import {
  EARLIEST_SLOTS,
  PAY_VISIT,
  RESCHEDULE,
  SLOT_PICKER,
} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import {useNow} from '../../shared/utils/useNow';

/** Returns the footer with the actions currently available for `appointment`, if there are any. */
export const useAppointmentActions = (appointment: Appointment | undefined) => {
  const {t} = useTranslation();
  const router = useRouter();
  const now = useNow();
  const cancellation = useCancelAppointment();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!appointment) {
    return undefined;
  }

  const {id, status, slot, feeFen, patientId, bookedByOther} = appointment;
  const {departmentId, doctorId} = slot;
  if (appointment.cancelledByHospital) {
    return (
      <Button
        label={t('hospitals.visit.findAlternative')}
        onPress={() =>
          router.open(EARLIEST_SLOTS, {query: slot.department, patientId})
        }
      />
    );
  }
  if (!isActive(status, slot.date, now)) {
    return (
      <Button
        label={t('hospitals.visit.bookAgain')}
        onPress={() =>
          router.open(SLOT_PICKER, {departmentId, doctorId, patientId})
        }
      />
    );
  }
  if (!canCancel(status, slot.date, now)) {
    return undefined;
  }

  const isHold = status === 'pending_payment';
  const amount = formatMoney(feeFen);
  return (
    <>
      <ButtonRow>
        {!isHold && (
          <Button
            kind="secondary"
            label={t('hospitals.reschedule.title')}
            onPress={() => router.open(RESCHEDULE, {id, departmentId})}
          />
        )}
        <Button
          kind="danger"
          label={t('hospitals.cancel.action')}
          onPress={() => setIsDialogOpen(true)}
        />
        {isHold && !bookedByOther && (
          <Button
            label={t('payments.pay', {amount})}
            onPress={() => router.open(PAY_VISIT, {id})}
          />
        )}
      </ButtonRow>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('hospitals.cancel.question')}
          text={
            isHold || feeFen === 0
              ? t('hospitals.cancel.unpaid')
              : t('hospitals.cancel.paid', {amount})
          }
          confirmLabel={t('hospitals.cancel.confirm')}
          onConfirm={() => cancellation.mutateAsync({id})}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};
