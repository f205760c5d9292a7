import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon, {type IconName} from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useUnreadCount} from '../../network/notifications';
import {PROFILE} from '../../routes/account';
import {SEARCH} from '../../routes/home';
import {NOTIFICATIONS} from '../../routes/notifications';
import type {Route} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import type {Theme} from '../../styles/theme';
import {useStyles, useTheme} from '../../styles/ThemeProvider';

const MAX_BADGE_COUNT = 9;

/** An enlarged number would cover an unlabelled icon, so a dot replaces it. */
const CountBadge = ({count}: {count: number}) => {
  const styles = useStyles(createStyles);
  const {elder, textScale} = useTheme();
  if (!elder && textScale > 1) {
    return <View style={styles.dot} />;
  }
  return (
    <View style={styles.badge}>
      <AppText kind="label" color="onBadge" align="center">
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
};

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  route: Route;
  accessibilityLabel?: string;
  badgeCount?: number;
}

const HeaderButton = ({
  icon,
  label,
  route,
  accessibilityLabel = label,
  badgeCount = 0,
}: HeaderButtonProps) => {
  const styles = useStyles(createStyles);
  const {elder} = useTheme();
  const router = useRouter();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => router.open(route)}
      style={[styles.button, elder && styles.labelledButton]}>
      <View style={styles.iconWithBadge}>
        <Icon name={icon} color="onHeader" scale={elder ? 0.9 : 1.15} />
        {badgeCount > 0 && <CountBadge count={badgeCount} />}
      </View>
      {elder && (
        <AppText kind="label" color="onHeader">
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

/** In elder mode the buttons have visible labels, and one of them replaces the search box. */
const HeaderActions = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {elder} = useTheme();
  const unreadCount = useUnreadCount();
  return (
    <View style={elder ? styles.labelledRow : styles.iconRow}>
      {elder && (
        <HeaderButton
          icon="magnify"
          label={t('common.search')}
          route={SEARCH}
        />
      )}
      <HeaderButton
        icon="bell-outline"
        label={t('notifications.title')}
        accessibilityLabel={
          unreadCount > 0
            ? t('notifications.titleWithUnread', {unreadCount})
            : undefined
        }
        badgeCount={unreadCount}
        route={NOTIFICATIONS}
      />
      <HeaderButton
        icon="account-circle-outline"
        label={t('account.profile.title')}
        route={PROFILE}
      />
    </View>
  );
};

const createStyles = ({colors, elder, radius, touch, type}: Theme) =>
  StyleSheet.create({
    iconRow: {flexDirection: 'row', marginLeft: 4, marginRight: -10},
    labelledRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    button: {
      minWidth: touch,
      minHeight: touch,
      alignItems: 'center',
      justifyContent: 'center',
    },
    labelledButton: {
      flexGrow: 1,
      minWidth: '25%',
      padding: 6,
      borderRadius: radius.card,
      backgroundColor: colors.headerControl,
    },
    iconWithBadge: {flexDirection: 'row', alignItems: 'center'},
    dot: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: 16,
      height: 16,
      borderRadius: 8,
      backgroundColor: colors.badge,
    },
    badge: {
      top: elder ? 0 : -9,
      marginLeft: elder ? 2 : -11,
      minWidth: type.label.lineHeight,
      paddingHorizontal: 4,
      borderRadius: type.label.lineHeight / 2,
      backgroundColor: colors.badge,
    },
  });

export default HeaderActions;
