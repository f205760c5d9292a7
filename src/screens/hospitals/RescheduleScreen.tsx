import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appointment, Slot} from '../../../domain/hospitals/schemas';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Chip from '../../components/Chip';
import QueryPage from '../../components/QueryPage';
import {QueryFallback} from '../../components/queryStates';
import Screen from '../../components/Screen';
import {useAppointment} from '../../network/appointments';
import {useSlots} from '../../network/hospitals';
import {useWaitlistEntries} from '../../network/waitlist';
import type {RESCHEDULE} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import RescheduleDialog from './RescheduleDialog';
import SlotButton from './SlotButton';
import SlotWeekView from './SlotWeekView';
import {useVisitFormatter} from './useVisitFormatter';

const RescheduleScreen = ({route}: ScreenProps<typeof RESCHEDULE>) => {
  const {id, departmentId} = route.params;
  const {t} = useTranslation();
  const formatter = useVisitFormatter();
  const appointmentQuery = useAppointment(id);
  const slotsQuery = useSlots(departmentId, {isPolling: true});
  const entries = useWaitlistEntries({background: true}).data ?? [];
  const [targetSlot, setTargetSlot] = useState<Slot>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const appointment = appointmentQuery.data;

  const renderAction = (
    slot: Slot,
    {slotId, feeFen, patientId}: Appointment,
  ) => {
    if (slot.id === slotId) {
      return <Chip tone="good" label={t('hospitals.reschedule.current')} />;
    }
    if (slot.feeFen !== feeFen) {
      return (
        <Chip tone="secondary" label={t('hospitals.reschedule.differentFee')} />
      );
    }
    const hasOffer = entries.some(
      entry =>
        entry.status === 'offered' &&
        entry.slotId === slot.id &&
        entry.patientId === patientId,
    );
    return (
      (slot.remaining > 0 || hasOffer) && (
        <SlotButton
          slot={slot}
          label={t('hospitals.reschedule.choose')}
          onPress={() => setTargetSlot(slot)}
        />
      )
    );
  };

  return (
    <Screen title={t('hospitals.reschedule.title')}>
      {errorMessage ? (
        <Banner
          edgeToEdge
          tone="bad"
          text={`${errorMessage}\n${t('hospitals.reschedule.unchanged')}`}
        />
      ) : null}
      <QueryPage query={slotsQuery}>
        {week => {
          if (!appointment) {
            return <QueryFallback query={appointmentQuery} />;
          }
          const {feeFen} = appointment;
          const sameFeeSlots = week.items.filter(
            slot => slot.feeFen === feeFen,
          );
          const otherSlots = week.items.filter(slot => slot.feeFen !== feeFen);
          return (
            <SlotWeekView
              week={week}
              slots={[...sameFeeSlots, ...otherSlots]}
              countedSlots={sameFeeSlots}
              initialDate={appointment.slot.date}
              renderAction={slot => renderAction(slot, appointment)}>
              <AppText kind="caption">
                {t('hospitals.reschedule.help', {
                  fee: formatter.formatFee(feeFen),
                })}
              </AppText>
            </SlotWeekView>
          );
        }}
      </QueryPage>
      {appointment && targetSlot && (
        <RescheduleDialog
          appointment={appointment}
          targetSlot={targetSlot}
          onClose={message => {
            setTargetSlot(undefined);
            setErrorMessage(message);
          }}
        />
      )}
    </Screen>
  );
};

export default RescheduleScreen;
