import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Hospital, Slot} from '../../../domain/hospitals/schemas';
import {isWaitlistOpen} from '../../../domain/hospitals/waitlist';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import QueryPage from '../../components/QueryPage';
import Screen from '../../components/Screen';
import {useSlots} from '../../network/hospitals';
import {
  CONFIRM_BOOKING,
  JOIN_WAITLIST,
  SLOT_PICKER,
} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {useNow} from '../../shared/utils/useNow';
import SlotButton from './SlotButton';
import SlotWeekView from './SlotWeekView';

const SlotPickerScreen = ({route}: ScreenProps<typeof SLOT_PICKER>) => {
  const {departmentId, doctorId, patientId, errorMessage} = route.params;
  const {t} = useTranslation();
  const router = useRouter();
  const now = useNow();
  const query = useSlots(departmentId, {isPolling: useIsFocused()});

  const clearParam = (name: 'doctorId' | 'errorMessage') =>
    router.backTo(SLOT_PICKER, {departmentId, [name]: undefined});

  const renderAction = (slot: Slot, hospital: Hospital) => {
    const isFull = slot.remaining === 0;
    if (isFull && !isWaitlistOpen(slot.date, now)) {
      return undefined;
    }
    return (
      <SlotButton
        slot={slot}
        kind={isFull ? 'secondary' : 'primary'}
        label={t(isFull ? 'hospitals.waitlist.join' : 'hospitals.slots.book')}
        onPress={() => {
          clearParam('errorMessage');
          router.open(isFull ? JOIN_WAITLIST : CONFIRM_BOOKING, {
            slot,
            hospital,
            patientId,
          });
        }}
      />
    );
  };

  return (
    <Screen
      title={query.data?.department.name ?? t('hospitals.slots.title')}
      footer={
        doctorId && (
          <Button
            kind="secondary"
            label={t('hospitals.doctors.any')}
            onPress={() => clearParam('doctorId')}
          />
        )
      }>
      {errorMessage ? (
        <Banner edgeToEdge tone="bad" text={errorMessage} />
      ) : null}
      <QueryPage query={query}>
        {week => (
          <SlotWeekView
            key={doctorId}
            week={week}
            slots={week.items.filter(
              slot => !doctorId || slot.doctorId === doctorId,
            )}
            renderAction={slot => renderAction(slot, week.hospital)}
          />
        )}
      </QueryPage>
    </Screen>
  );
};

export default SlotPickerScreen;
