import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import type {StopIdentity} from '../../../domain/buses/schemas';
import IconButton from '../../components/IconButton';
import {
  favouriteStopToggled,
  selectIsFavouriteStop,
} from '../../shared/redux/favouriteStops';
import {useAppSelector} from '../../shared/redux/hooks';

const FavouriteButton = ({stop}: {stop: StopIdentity}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isFavourite = useAppSelector(state =>
    selectIsFavouriteStop(state, stop.id),
  );
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'warning' : 'secondary'}
      label={t(
        isFavourite ? 'buses.favourites.remove' : 'buses.favourites.add',
        {name: stop.name},
      )}
      onPress={() => dispatch(favouriteStopToggled(stop))}
    />
  );
};

export default FavouriteButton;
