import {useTranslation} from 'react-i18next';
import {addMilliseconds, SECOND, getSecondsUntil} from '../../../domain/time';
import {useNow} from '../../shared/utils/useNow';
import Banner from '../Banner';

const Countdown = ({
  until,
  edgeToEdge,
}: {
  until: string;
  edgeToEdge?: boolean;
}) => {
  const {t} = useTranslation();
  // The clock offset comes from the Date header, which truncates up to one second.
  const latestNow = addMilliseconds(useNow(SECOND), SECOND);
  const seconds = getSecondsUntil(new Date(until), latestNow);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Banner
      edgeToEdge={edgeToEdge}
      tone="info"
      icon="timer-outline"
      text={t('payments.timeLeft', {time})}
    />
  );
};

export default Countdown;
