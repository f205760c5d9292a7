import {useTranslation} from 'react-i18next';
import {NEARBY_RADIUS_METERS} from '../../../domain/buses/nearby';
import {getVisibleData, QueryFallback} from '../../components/queryStates';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import StateCard from '../../components/StateCard';
import type {useNearbyStops} from '../../network/buses';
import {selectFavouriteStops} from '../../shared/redux/favouriteStops';
import {useAppSelector} from '../../shared/redux/hooks';
import FavouriteStopCard from './FavouriteStopCard';
import type {ListItem} from './listItem';
import NearbyStopCard from './NearbyStopCard';

/** Nearby stops, then the favourites that are not among them. `nearbyQuery` is undefined without a position. */
export const useStopItems = (
  nearbyQuery: ReturnType<typeof useNearbyStops> | undefined,
): ListItem[] => {
  const {t} = useTranslation();
  const favourites = useAppSelector(selectFavouriteStops);
  const response = nearbyQuery && getVisibleData(nearbyQuery);
  const nearbyStops = response?.items ?? [];

  const listNearbyItems = (): ListItem[] => {
    if (!response) {
      return nearbyQuery
        ? [{key: 'fallback', element: <QueryFallback query={nearbyQuery} />}]
        : [];
    }
    if (nearbyStops.length === 0) {
      const text = response.inRegion
        ? t('buses.nearby.emptyHelp', {meters: NEARBY_RADIUS_METERS})
        : t('buses.nearby.outsideRegionHelp');
      return [
        {
          key: 'empty',
          element: (
            <StateCard
              icon="bus-stop"
              title={t('buses.nearby.empty')}
              text={text}
            />
          ),
        },
      ];
    }
    return nearbyStops.map((stop, index) => ({
      key: `nearby:${stop.id}`,
      element: (
        <NearbyStopCard
          stop={stop}
          asOf={response.asOf}
          isNearest={index === 0}
        />
      ),
    }));
  };

  const listFavouriteItems = (): ListItem[] => {
    if (favourites.length === 0 && nearbyStops.length === 0) {
      const element = (
        <Rows>
          <Row
            icon="star-outline"
            tone="warning"
            title={t('buses.favourites.empty')}
            caption={t('buses.favourites.emptyHelp')}
          />
        </Rows>
      );
      return [{key: 'noFavourites', element}];
    }
    return favourites
      .filter(({id}) => !nearbyStops.some(stop => stop.id === id))
      .map(stop => ({
        key: `favourite:${stop.id}`,
        element: <FavouriteStopCard stop={stop} />,
      }));
  };

  const favouriteItems = listFavouriteItems();
  const favouritesTitle = {
    key: 'favourites',
    element: <SectionTitle title={t('buses.favourites.title')} />,
  };
  return favouriteItems.length > 0
    ? [...listNearbyItems(), favouritesTitle, ...favouriteItems]
    : listNearbyItems();
};
