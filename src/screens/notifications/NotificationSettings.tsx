import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Banner from '../../components/Banner';
import ToggleRow from '../../components/ToggleRow';
import {useAppSelector} from '../../shared/redux/hooks';
import {preferencesChanged} from '../../shared/redux/preferences';
import {useDevices} from '../../shared/services/devices';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import {
  useHasNotificationPermission,
  useRequestNotificationPermission,
} from './useNotificationPermission';

const NotificationSettings = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const {localNotifications} = useDevices();
  const isEnabled = useAppSelector(state => state.preferences.notificationsOn);
  const hasPermission = useHasNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  // After a denial the system no longer shows its prompt, and only its settings can grant permission.
  const allowAlerts = () =>
    requestPermission(undefined, {
      onSuccess: isGranted => {
        if (!isGranted) {
          void localNotifications.openSystemSettings();
        }
      },
    });

  return (
    <>
      <ToggleRow
        role="switch"
        icon="bell-ring-outline"
        label={t('notifications.settings.alerts')}
        caption={t(
          `notifications.settings.${isEnabled ? 'alertsOn' : 'alertsOff'}`,
        )}
        checked={isEnabled}
        onChange={notificationsOn =>
          dispatch(preferencesChanged({notificationsOn}))
        }
      />
      {isEnabled && hasPermission === false && (
        <View style={styles.warning}>
          <Banner
            tone="warning"
            icon="bell-off-outline"
            text={t('notifications.settings.blocked')}
            action={{
              label: t('notifications.settings.allow'),
              onPress: allowAlerts,
            }}
          />
        </View>
      )}
    </>
  );
};

const createStyles = ({gap}: Theme) =>
  StyleSheet.create({warning: {marginBottom: gap}});

export default NotificationSettings;
