import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {StaleDataBanner, usePullToRefresh} from '../../components/queryStates';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import {
  useBusSearch,
  useNearbyStops,
  useRefetchArrivals,
} from '../../network/buses';
import {useDevices} from '../../shared/services/devices';
import {useDebouncedValue} from '../../shared/utils/useDebouncedValue';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import LocationNotice from './LocationNotice';
import StopMap from './StopMap';
import {useLocation} from './useLocation';
import {useSearchItems} from './useSearchItems';
import {useStopItems} from './useStopItems';

const BusesScreen = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {maps} = useDevices();
  const [isMapAvailable] = useState(() => maps.isAvailable());
  const [searchText, setSearchText] = useState('');
  const searchQuery = searchText.trim();
  const isSearching = searchQuery !== '';

  const location = useLocation();
  const nearby = useNearbyStops(location.fix);
  const nearbyStops = nearby.data?.items ?? [];
  const stopItems = useStopItems(location.fix && nearby);
  const searchItems = useSearchItems(
    useBusSearch(useDebouncedValue(searchQuery)),
  );

  const refetchArrivals = useRefetchArrivals();
  const refreshControl = usePullToRefresh({
    refetch() {
      location.refreshFix();
      return refetchArrivals();
    },
  });

  // One list serves both modes, so that the search field keeps its focus and its pinyin composition.
  return (
    <Screen title={t('buses.title')}>
      {!isSearching && (
        <StaleDataBanner query={nearby} offlineText={t('buses.offline')} />
      )}
      <FlatList
        tabIndex={0}
        data={isSearching ? searchItems : stopItems}
        renderItem={({item}) => (
          <View style={!item.isAttached && styles.item}>{item.element}</View>
        )}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.header}>
            {isMapAvailable && location.fix && nearbyStops.length > 0 && (
              <StopMap
                position={location.fix}
                stops={nearbyStops}
                isHidden={isSearching}
              />
            )}
            <SearchField
              label={t('buses.search.label')}
              value={searchText}
              onChange={setSearchText}
            />
            {!isSearching && <LocationNotice location={location} />}
          </View>
        }
      />
    </Screen>
  );
};

const createStyles = ({gutter, gap}: Theme) =>
  StyleSheet.create({
    content: {padding: gutter},
    header: {gap},
    item: {marginTop: gap},
  });

export default BusesScreen;
