import {useIsFocused, useRoute} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRouter} from '../routes/useRouter';
import type {Theme} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';
import AppText from './AppText';
import IconButton from './IconButton';
import {useAnnouncement} from './useAnnouncement';

interface Props {
  title: string;
  /** Rendered at the right of the header. */
  action?: ReactNode;
  /** The main action, positioned above the keyboard and the bottom inset. */
  footer?: ReactNode;
}

/** The layout of every screen except Home. Its child scrolls: a `Page`, `QueryPage` or `QueryList`. */
const Screen = ({
  title,
  action,
  footer,
  children,
}: PropsWithChildren<Props>) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {dark} = useTheme();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const routeName = useRoute().name;
  const isFocused = useIsFocused();
  // VoiceOver reports a screen change by itself. TalkBack does not, since the activity stays the same.
  useAnnouncement(isFocused && Platform.OS === 'android' ? title : undefined);

  return (
    <KeyboardAvoidingView
      role="main"
      testID={routeName}
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise be counted twice.
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={router.back}
      style={[
        styles.screen,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {isFocused && (
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      )}
      <View style={[styles.header, {paddingTop: insets.top + 4}]}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={router.back}
        />
        <AppText role="heading" kind="heading" style={styles.fill}>
          {title}
        </AppText>
        {action}
      </View>
      <View style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            style={styles.footer}
            contentContainerStyle={styles.footerContent}>
            {footer}
          </ScrollView>
        ) : null}
      </View>
      <View
        style={[{height: insets.bottom}, Boolean(footer) && styles.footerInset]}
      />
    </KeyboardAvoidingView>
  );
};

const createStyles = ({colors, gutter, gap}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.page},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingBottom: 4,
      paddingRight: 4,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.line,
      backgroundColor: colors.card,
    },
    fill: {flex: 1},
    // With large text the footer scrolls, so that it never covers the whole page.
    footer: {
      flexGrow: 0,
      maxHeight: '55%',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.line,
      backgroundColor: colors.card,
    },
    footerContent: {gap: 8, paddingVertical: gap, paddingHorizontal: gutter},
    footerInset: {backgroundColor: colors.card},
  });

export default Screen;
