import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {canCancel, isActive} from '../../../domain/hospitals/rules';
import type {Appointment} from '../../../domain/hospitals/schemas';
import {formatMoney} from '../../../domain/money';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useCancelAppointment} from '../../network/appointments';
import {PAY_VISIT, SLOT_PICKER} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import {useNow} from '../../shared/utils/useNow';

/** The footer for what can be done with an appointment now, or nothing. */
export const useAppointmentActions = (appointment: Appointment | undefined) => {
  const {t} = useTranslation();
  const router = useRouter();
  const now = useNow();
  const cancel = useCancelAppointment();
  const [asking, setAsking] = useState(false);
  if (!appointment) {
    return undefined;
  }

  const {id, status, slot, feeFen, bookedByOther} = appointment;
  if (!isActive(status, slot.date, now)) {
    const {departmentId, doctorId} = slot;
    return (
      <Button
        label={t('hospitals.visit.bookAgain')}
        onPress={() => router.open(SLOT_PICKER, {departmentId, doctorId})}
      />
    );
  }

  const isHold = status === 'pending_payment';
  return (
    canCancel(status, slot.date, now) && (
      <>
        <ButtonRow>
          <Button
            kind="danger"
            label={t('hospitals.cancel.action')}
            onPress={() => setAsking(true)}
          />
          {isHold && !bookedByOther && (
            <Button
              label={t('payments.pay', {amount: formatMoney(feeFen)})}
              onPress={() => router.open(PAY_VISIT, {id})}
            />
          )}
        </ButtonRow>
        {asking && (
          <ConfirmDialog
            title={t('hospitals.cancel.question')}
            text={
              isHold || feeFen === 0
                ? t('hospitals.cancel.unpaid')
                : t('hospitals.cancel.paid', {amount: formatMoney(feeFen)})
            }
            confirmLabel={t('hospitals.cancel.confirm')}
            onConfirm={() => cancel.mutateAsync({id})}
            onClose={() => setAsking(false)}
          />
        )}
      </>
    )
  );
};
