import {useTranslation} from 'react-i18next';
import {isOutdated} from '../../../domain/buses/freshness';
import {getSecondsUntil, SECOND} from '../../../domain/time';
import AppText from '../../components/AppText';
import {useDateFormat} from '../../language/useLanguage';
import {joinCaption} from '../../shared/utils/joinCaption';
import {useNow} from '../../shared/utils/useNow';

const JUST_NOW_SECONDS = 5;

/** `prefix`, followed by the age of the response. Only this component renders every second. */
const UpdatedCaption = ({asOf, prefix}: {asOf: string; prefix?: string}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const now = useNow(SECOND);

  if (isOutdated(asOf, now)) {
    const time = formatDate(asOf, 'time');
    return (
      <AppText kind="caption" color="warning">
        {joinCaption(prefix, t('buses.updated.at', {time}))}
      </AppText>
    );
  }
  const seconds = getSecondsUntil(now, new Date(asOf));
  const age =
    seconds > JUST_NOW_SECONDS
      ? t('buses.updated.seconds', {seconds})
      : t('buses.updated.now');
  return <AppText kind="caption">{joinCaption(prefix, age)}</AppText>;
};

export default UpdatedCaption;
