import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import {useDateFormat} from '../../language/useLanguage';
import {PROFILE} from '../../routes/account';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectUser} from '../../shared/redux/session';
import {useNow} from '../../shared/utils/useNow';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import MoveWarning from '../account/MoveWarning';
import Tiles from './Tiles';
import UpNext from './UpNext';
import VerificationBanner from './VerificationBanner';

const useGreeting = () => {
  const {t} = useTranslation();
  const time = useDateFormat()(useNow(), 'time');
  const name = useAppSelector(selectUser)?.realName;
  const greeting = t(
    `home.greeting.${time < '12:00' ? 'morning' : time < '18:00' ? 'afternoon' : 'evening'}`,
  );
  return name ? t('home.greetingByName', {greeting, name}) : greeting;
};

const HomeScreen = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const isFocused = useIsFocused();
  const greeting = useGreeting();
  return (
    <View role="main" style={[styles.screen, {paddingTop: insets.top}]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        style={styles.page}
        contentContainerStyle={{paddingBottom: insets.bottom}}>
        <View style={styles.header}>
          <View style={styles.welcome}>
            <AppText role="heading" kind="title" color="onHeader">
              {t('common.appName')}
            </AppText>
            <AppText color="onHeader">{greeting}</AppText>
          </View>
          <IconButton
            icon="account-circle-outline"
            color="onHeader"
            label={t('account.profile.title')}
            onPress={() => router.open(PROFILE)}
          />
        </View>
        <View style={styles.content}>
          <VerificationBanner />
          <MoveWarning />
          <Tiles />
          <UpNext />
        </View>
      </ScrollView>
    </View>
  );
};

const OVERLAP = 24;

const createStyles = ({colors, gutter, gap}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.header},
    page: {backgroundColor: colors.page},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: gutter,
      paddingRight: 8,
      paddingBottom: gutter + OVERLAP,
      backgroundColor: colors.header,
    },
    welcome: {flex: 1},
    content: {marginTop: -OVERLAP, padding: gutter, paddingTop: 0, gap},
  });

export default HomeScreen;
