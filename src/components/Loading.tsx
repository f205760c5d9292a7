import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevices} from '../shared/services/devices';
import {useTheme} from '../styles/ThemeProvider';

const Loading = () => {
  const {t} = useTranslation();
  const {Spinner} = useDevices();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.centre}>
      <Spinner color={useTheme().colors.brand} size={40} />
    </View>
  );
};

const styles = StyleSheet.create({centre: {alignItems: 'center', padding: 32}});

export default Loading;
