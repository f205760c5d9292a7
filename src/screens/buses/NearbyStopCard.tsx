import {useTranslation} from 'react-i18next';
import type {NearbyStop} from '../../../domain/buses/schemas';
import AppText from '../../components/AppText';
import {selectIsFavouriteStop} from '../../shared/redux/favouriteStops';
import {useAppSelector} from '../../shared/redux/hooks';
import {joinCaption} from '../../shared/utils/joinCaption';
import StopArrivalsCard from './StopArrivalsCard';
import StopCard from './StopCard';
import {useBusText} from './useBusText';

interface Props {
  stop: NearbyStop;
  asOf: string;
  isNearest: boolean;
}

/** The nearest stop and favourites show their arrivals. Other stops list only their lines. */
const NearbyStopCard = ({stop, asOf, isNearest}: Props) => {
  const {t} = useTranslation();
  const {formatTowards, formatLineNames} = useBusText();
  const isFavourite = useAppSelector(state =>
    selectIsFavouriteStop(state, stop.id),
  );
  const distanceText = t('buses.stop.distance', {
    meters: Math.round(stop.distanceMeters / 10) * 10,
  });

  if ((isNearest || isFavourite) && stop.lines.length > 0) {
    return (
      <StopArrivalsCard stop={stop} asOf={asOf} distanceText={distanceText} />
    );
  }
  const lineNames = stop.lines.map(({line}) => line);
  const caption = joinCaption(
    distanceText,
    formatTowards(stop),
    formatLineNames(lineNames),
  );
  return (
    <StopCard
      stop={stop}
      caption={<AppText kind="caption">{caption}</AppText>}
    />
  );
};

export default NearbyStopCard;
