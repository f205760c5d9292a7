import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Banner from '../../components/Banner';
import {usePullToRefresh} from '../../components/queryStates';
import {useRecordRestoration} from '../../network/records';
import {HOME} from '../../routes/home';
import {useAppSelector} from '../../shared/redux/hooks';
import {
  selectAccess,
  selectIsSignInUnavailable,
} from '../../shared/redux/session';
import {useCanShowPersonalData} from '../../shared/utils/useCanShowPersonalData';
import {useOnline} from '../../shared/utils/useOnline';
import type {Theme} from '../../styles/theme';
import {useStyles, useTheme} from '../../styles/ThemeProvider';
import MoveWarning from '../account/MoveWarning';
import HomeHeader, {BANNER_OVERLAP} from './HomeHeader';
import Shortcuts from './Shortcuts';
import {TileGrid, TileList} from './Tiles';
import {UpNextCard, UpNextList} from './UpNext';
import {useUpNextItems} from './useUpNextItems';
import VerificationBanner from './VerificationBanner';

const Warnings = () => {
  const {t} = useTranslation();
  const isOnline = useOnline();
  const hasSavedData = useCanShowPersonalData();
  const isSignInUnavailable = useAppSelector(selectIsSignInUnavailable);
  return (
    <>
      <MoveWarning />
      {isOnline && isSignInUnavailable && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          text={t('account.signIn.outage')}
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          text={t(hasSavedData ? 'home.offlineWithSavedData' : 'home.offline')}
        />
      )}
    </>
  );
};

const HomeContent = () => {
  const styles = useStyles(createStyles);
  const {elder} = useTheme();
  const isVerified = useAppSelector(selectAccess) === 'verified';
  const upNextItems = useUpNextItems();
  const [firstItem, ...remainingItems] = upNextItems;

  return elder ? (
    <View style={styles.content}>
      {!isVerified && <VerificationBanner />}
      <Warnings />
      {firstItem && <UpNextCard item={firstItem} />}
      <TileList />
      <UpNextList items={remainingItems} />
    </View>
  ) : (
    <View style={[styles.content, styles.overlapping]}>
      <VerificationBanner />
      <Warnings />
      <TileGrid />
      <UpNextList items={upNextItems} />
      <Shortcuts />
    </View>
  );
};

const HomeScreen = () => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  useRecordRestoration({enabled: useCanShowPersonalData()});
  const refreshControl = usePullToRefresh(
    {refetch: () => queryClient.refetchQueries({type: 'active'})},
    'onHeader',
  );

  return (
    <View
      role="main"
      testID={HOME.name}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.overscrollBackground} />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.page, {paddingBottom: insets.bottom}]}>
        <HomeHeader />
        <HomeContent />
      </ScrollView>
    </View>
  );
};

const createStyles = ({colors, gutter, gap}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.page},
    // Visible under the status bar and when iOS bounces past the top.
    overscrollBackground: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      height: '50%',
      backgroundColor: colors.header,
    },
    page: {flexGrow: 1, backgroundColor: colors.page},
    content: {padding: gutter, paddingTop: gap, gap},
    overlapping: {marginTop: -BANNER_OVERLAP, paddingTop: 0},
  });

export default HomeScreen;
