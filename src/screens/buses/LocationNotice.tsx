import {useTranslation} from 'react-i18next';
import {NEARBY_RADIUS_METERS} from '../../../domain/buses/nearby';
import Banner from '../../components/Banner';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import StateCard from '../../components/StateCard';
import {useDevices} from '../../shared/services/devices';
import {useTheme} from '../../styles/ThemeProvider';
import type {LocationState} from './useLocation';

/** Explains a missing or approximate position, and offers the next step. */
const LocationNotice = ({location}: {location: LocationState}) => {
  const {t} = useTranslation();
  const {Spinner} = useDevices();
  const {colors, icon} = useTheme();
  const settingsAction = {
    label: t('buses.location.openSettings'),
    onPress: location.openSettings,
  };

  switch (location.status) {
    case 'notRequested':
      return (
        <StateCard
          icon="map-marker-radius-outline"
          title={t('buses.location.allow')}
          text={t('buses.location.reason', {meters: NEARBY_RADIUS_METERS})}
          action={{
            label: t('buses.location.request'),
            onPress: location.requestPermission,
          }}
        />
      );
    case 'denied':
      return (
        <StateCard
          icon="map-marker-off-outline"
          color="warning"
          title={t('buses.location.allow')}
          text={t('buses.location.deniedHelp')}
          action={settingsAction}
        />
      );
    case 'locating':
      return (
        <Rows>
          <Row
            leading={<Spinner color={colors.brand} size={icon} />}
            title={t('buses.location.locating')}
          />
        </Rows>
      );
    case 'noFix':
      return (
        <StateCard
          icon="crosshairs-question"
          color="warning"
          title={t('buses.location.noFix')}
          text={t('buses.location.noFixHelp')}
          action={{label: t('common.retry'), onPress: location.refreshFix}}
        />
      );
    case 'located':
      return (
        (location.fix?.accuracyMeters ?? 0) > NEARBY_RADIUS_METERS && (
          <Banner
            tone="warning"
            text={t('buses.location.approximate')}
            action={settingsAction}
          />
        )
      );
  }
};

export default LocationNotice;
