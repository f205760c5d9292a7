import {useTranslation} from 'react-i18next';
import type {BookingWindow} from '../../../domain/hospitals/schemas';
import {addDays} from '../../../domain/time';
import Banner from '../../components/Banner';
import {useDateFormat} from '../../language/useLanguage';

const NextReleaseBanner = ({window}: {window: BookingWindow}) => {
  const {t} = useTranslation();
  const format = useDateFormat();
  return (
    <Banner
      tone="info"
      icon="clock-outline"
      text={t('hospitals.slots.nextRelease', {
        day: format(addDays(window.lastDate, 1), 'day'),
        time: format(window.nextReleaseAt, 'dayAndTime'),
      })}
    />
  );
};

export default NextReleaseBanner;
