import {useTranslation} from 'react-i18next';
import type {StopIdentity} from '../../../domain/buses/schemas';
import AppText from '../../components/AppText';
import {getClientError} from '../../network/apiError';
import {useBusStop} from '../../network/buses';
import StopArrivalsCard from './StopArrivalsCard';
import StopCard from './StopCard';

/** Without a response, the card shows the name that was saved with the favourite. */
const FavouriteStopCard = ({stop}: {stop: StopIdentity}) => {
  const {t} = useTranslation();
  const {data, error, isFetching} = useBusStop(stop.id);
  const isRemoved = getClientError(error)?.code === 'not_found';

  if (data && !isRemoved) {
    return <StopArrivalsCard stop={data} asOf={data.asOf} />;
  }
  const pendingText = t(
    isFetching ? 'common.loading' : 'buses.favourites.timesUnavailable',
  );
  const caption = isRemoved ? t('buses.favourites.stopRemoved') : pendingText;
  return (
    <StopCard
      stop={stop}
      caption={<AppText kind="caption">{caption}</AppText>}
    />
  );
};

export default FavouriteStopCard;
