import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useDateFormat} from '../../language/useLanguage';
import {SEARCH} from '../../routes/home';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {preferencesChanged} from '../../shared/redux/preferences';
import {selectUser} from '../../shared/redux/session';
import {useNow} from '../../shared/utils/useNow';
import type {Theme} from '../../styles/theme';
import {useStyles, useTheme} from '../../styles/ThemeProvider';
import HeaderActions from './HeaderActions';

/** How far the verification banner extends over the header. */
export const BANNER_OVERLAP = 22;

/** `time` has the format `HH:mm`. */
const getDayPeriod = (time: string) => {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:00' ? 'afternoon' : 'evening';
};

const Greeting = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {elder} = useTheme();
  const formatDate = useDateFormat();
  const dayPeriod = getDayPeriod(formatDate(useNow(), 'time'));
  const user = useAppSelector(selectUser);
  const name = user?.realName;

  if (elder && user?.verification === 'verified') {
    return (
      <View style={styles.verifiedName}>
        <Icon name="shield-check" color="onHeader" scale={0.8} />
        <AppText color="onHeader" style={styles.shrinkable}>
          {t('home.verifiedName', {
            name,
            status: t('account.status.verified'),
          })}
        </AppText>
      </View>
    );
  }
  const greeting = t(`home.greeting.${dayPeriod}`);
  return (
    <AppText color="onHeader">
      {name ? t('home.greetingByName', {greeting, name}) : greeting}
    </AppText>
  );
};

const ElderModeButton = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {elder} = useTheme();
  const dispatch = useDispatch();
  return (
    <Touchable
      onPress={() => dispatch(preferencesChanged({elder: !elder}))}
      style={styles.pillTarget}>
      <View style={styles.pill}>
        <AppText kind="label" color="onHeader">
          {t(elder ? 'home.display.standardMode' : 'home.display.elderMode')}
        </AppText>
      </View>
    </Touchable>
  );
};

const SearchLink = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {isCompact} = useTheme();
  const router = useRouter();
  return (
    <Touchable
      role="link"
      aria-label={t('home.search.placeholder')}
      onPress={() => router.open(SEARCH)}
      style={styles.searchLink}>
      <Icon name="magnify" />
      <AppText color="secondary" style={styles.shrinkable}>
        {t(isCompact ? 'common.search' : 'home.search.placeholder')}
      </AppText>
    </Touchable>
  );
};

const HomeHeader = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {elder} = useTheme();
  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <View style={styles.titleGroup}>
          <AppText role="heading" kind="title" color="onHeader">
            {t('common.appName')}
          </AppText>
          <ElderModeButton />
        </View>
        {!elder && <HeaderActions />}
      </View>
      <Greeting />
      <View style={styles.bottomRow}>
        {elder ? <HeaderActions /> : <SearchLink />}
      </View>
    </View>
  );
};

const createStyles = ({colors, elder, gutter, gap, radius, touch}: Theme) =>
  StyleSheet.create({
    header: {
      paddingTop: elder ? 4 : gap,
      paddingHorizontal: gutter,
      paddingBottom: elder ? gap : gutter + BANNER_OVERLAP,
      backgroundColor: colors.header,
    },
    topRow: {flexDirection: 'row', alignItems: 'flex-start'},
    titleGroup: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 8,
    },
    bottomRow: {marginTop: gap},
    verifiedName: {flexDirection: 'row', alignItems: 'center', gap: 6},
    shrinkable: {flexShrink: 1},
    pillTarget: {minHeight: touch, maxWidth: '100%', justifyContent: 'center'},
    pill: {
      paddingHorizontal: gap,
      paddingVertical: 6,
      borderRadius: touch / 2,
      backgroundColor: colors.headerControl,
    },
    searchLink: {
      minHeight: touch,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: gap,
      paddingVertical: 6,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
  });

export default memo(HomeHeader);
