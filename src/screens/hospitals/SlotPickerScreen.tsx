import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import QueryPage from '../../components/QueryPage';
import Screen from '../../components/Screen';
import {useSlots} from '../../network/hospitals';
import {CONFIRM_BOOKING, SLOT_PICKER} from '../../routes/hospitals';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import SlotWeekView from './SlotWeekView';
import {useVisitWords} from './useVisitWords';

const SlotPickerScreen = ({route}: ScreenProps<typeof SLOT_PICKER>) => {
  const {departmentId, doctorId, slotTaken} = route.params;
  const {t} = useTranslation();
  const words = useVisitWords();
  const router = useRouter();
  const slots = useSlots(departmentId, {watch: useIsFocused()});
  return (
    <Screen title={slots.data?.department.name ?? t('hospitals.slots.title')}>
      {slotTaken && (
        <Banner edgeToEdge tone="bad" text={t('hospitals.slots.taken')} />
      )}
      <QueryPage query={slots}>
        {week => (
          <SlotWeekView
            week={week}
            slots={week.items.filter(
              slot => !doctorId || slot.doctorId === doctorId,
            )}
            renderAction={slot =>
              slot.remaining > 0 && (
                <Button
                  label={t('hospitals.slots.book')}
                  accessibilityLabel={t('hospitals.slots.bookWith', {
                    doctor: slot.doctor,
                    when: words.when(slot),
                  })}
                  onPress={() => {
                    router.backTo(SLOT_PICKER, {
                      departmentId,
                      slotTaken: false,
                    });
                    router.open(CONFIRM_BOOKING, {
                      slot,
                      hospital: week.hospital,
                    });
                  }}
                />
              )
            }
          />
        )}
      </QueryPage>
    </Screen>
  );
};

export default SlotPickerScreen;
