import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRouter} from '../routes/useRouter';
import type {Theme} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';
import AppText from './AppText';
import IconButton from './IconButton';

interface Props {
  title: string;
  /** At the header's right. */
  action?: ReactNode;
  /** The main action, kept clear of the keyboard and the home bar. */
  footer?: ReactNode;
}

/** The frame of every screen but Home. Its child scrolls: a `Page`, `QueryPage` or `QueryList`. */
const Screen = ({
  title,
  action,
  footer,
  children,
}: PropsWithChildren<Props>) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {dark, gap} = useTheme();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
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
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: insets.bottom + gap}]}>
          {footer}
        </View>
      ) : (
        <View style={{height: insets.bottom}} />
      )}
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
      backgroundColor: colors.card,
    },
    fill: {flex: 1},
    footer: {
      gap: 8,
      paddingTop: gap,
      paddingHorizontal: gutter,
      backgroundColor: colors.card,
    },
  });

export default Screen;
