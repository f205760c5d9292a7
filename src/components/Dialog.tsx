import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';
import AppText from './AppText';
import Card from './Card';

interface Props {
  title: string;
  onClose(): void;
}

/** A modal card that is visible while it is mounted and its screen is focused. */
const Dialog = ({title, onClose, children}: PropsWithChildren<Props>) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  // A native modal covers the whole stack, including a Sign-in screen opened by a 401.
  if (!useIsFocused()) {
    return null;
  }

  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropOpacity={0.6}
      // Screen readers would focus the default backdrop as an unlabelled button.
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          importantForAccessibility="no"
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onClose}
      style={styles.modal}>
      {/* The library's `avoidKeyboard` has no effect on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={styles.container}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[
            styles.scrollView,
            {marginTop: insets.top, marginBottom: insets.bottom},
          ]}
          contentContainerStyle={styles.content}>
          <Card style={styles.card}>
            <AppText role="heading" kind="heading">
              {title}
            </AppText>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const createStyles = ({colors, gutter, isCompact}: Theme) =>
  StyleSheet.create({
    modal: {margin: 0},
    backdrop: {flex: 1, backgroundColor: colors.backdrop},
    container: {flex: 1, justifyContent: 'center', pointerEvents: 'box-none'},
    scrollView: {flexGrow: 0},
    content: {padding: isCompact ? gutter : gutter * 1.5},
    card: {borderWidth: 1, borderColor: colors.line},
  });

export default Dialog;
