import type {Slot} from '../../../domain/hospitals/schemas';
import {getClientError} from '../../network/apiError';
import {useCreateAppointment} from '../../network/appointments';
import {APPOINTMENT, PAY_VISIT, SLOT_PICKER} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';

const UNAVAILABLE_SLOT_CODES = ['slot_taken', 'slot_closed', 'slot_withdrawn'];

/** Creates a hold and opens its payment, or returns to the picker if the slot is unavailable. */
export const useBookAndPay = () => {
  const router = useRouter();
  const mutation = useCreateAppointment();

  const bookSlot = ({id: slotId, departmentId}: Slot, patientId: string) =>
    mutation.mutate(
      {slotId, patientId},
      {
        onSuccess: ({id, status}) =>
          status === 'pending_payment'
            ? router.replace(PAY_VISIT, {id})
            : router.finishAt(APPOINTMENT, {id}),
        onError: error => {
          const clientError = getClientError(error);
          if (
            clientError &&
            UNAVAILABLE_SLOT_CODES.includes(clientError.code)
          ) {
            router.backTo(SLOT_PICKER, {
              departmentId,
              patientId,
              errorMessage: clientError.reason,
            });
          }
        },
      },
    );

  return {...mutation, bookSlot};
};
