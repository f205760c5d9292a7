import type {Slot} from '../../../domain/hospitals/schemas';
import {getClientError} from '../../network/apiError';
import {useBook} from '../../network/appointments';
import {APPOINTMENT, PAY_VISIT, SLOT_PICKER} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';

/** Takes a place and goes on to pay for it, or back to the picker if it has gone. */
export const useBookAndPay = () => {
  const router = useRouter();
  const booking = useBook();

  const book = (slot: Slot, patientId: string) =>
    booking.mutate(
      {slotId: slot.id, patientId},
      {
        onSuccess: ({id, status}) =>
          status === 'pending_payment'
            ? router.replace(PAY_VISIT, {id})
            : router.finishAt(APPOINTMENT, {id}),
        onError: error => {
          if (getClientError(error)?.code === 'slot_taken') {
            router.backTo(SLOT_PICKER, {
              departmentId: slot.departmentId,
              slotTaken: true,
            });
          }
        },
      },
    );

  return {...booking, book};
};
