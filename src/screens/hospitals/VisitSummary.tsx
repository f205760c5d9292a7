import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Hospital, Slot} from '../../../domain/hospitals/schemas';
import AppText from '../../components/AppText';
import Inset from '../../components/Inset';
import {useDateFormat} from '../../language/useLanguage';
import {useVisitWords} from './useVisitWords';

const VisitSummary = ({slot, hospital}: {slot: Slot; hospital: Hospital}) => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const words = useVisitWords();
  return (
    <>
      <View>
        <AppText kind="heading" align="center">
          {t('hospitals.clinic', {
            department: slot.department,
            doctor: slot.doctor,
          })}
        </AppText>
        <AppText kind="caption" align="center">
          {hospital.name}
        </AppText>
      </View>
      <Inset>
        <AppText kind="title" align="center">
          {format(slot.date, 'day')}
        </AppText>
        <AppText kind="caption" align="center">
          {t('hospitals.periodAndHours', {
            period: t(`hospitals.period.${slot.period}`),
            hours: words.hours(slot),
          })}
        </AppText>
      </Inset>
    </>
  );
};

export default VisitSummary;
