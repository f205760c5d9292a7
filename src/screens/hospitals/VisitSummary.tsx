import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Hospital, Slot} from '../../../domain/hospitals/schemas';
import AppText from '../../components/AppText';
import Inset from '../../components/Inset';
import {useDateFormat} from '../../language/useLanguage';
import {useVisitFormatter} from './useVisitFormatter';

const VisitSummary = ({slot, hospital}: {slot: Slot; hospital: Hospital}) => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const formatter = useVisitFormatter();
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
          {formatter.formatPeriodAndHours(slot)}
        </AppText>
      </Inset>
    </>
  );
};

export default VisitSummary;
