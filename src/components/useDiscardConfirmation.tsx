import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import ConfirmDialog from './ConfirmDialog';

/**
 * Requires confirmation before the header button, the back gesture or Android's back button removes
 * the screen while `hasUnsavedInput` is true. The screen must render `discardDialog`.
 */
export const useDiscardConfirmation = (hasUnsavedInput: boolean) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isBypassed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  // An unfocused screen is removed by a later step of its flow or by sign-out, and must block neither.
  usePreventRemove(hasUnsavedInput && isFocused, ({data: {action}}) => {
    if (isBypassed.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  /** Runs the synchronous `navigate` callback with no dialog. Call it after a successful save. */
  const leaveWithoutConfirmation = (navigate: () => void) => {
    isBypassed.current = true;
    navigate();
    isBypassed.current = false;
  };

  const discardDialog = blockedAction && (
    <ConfirmDialog
      title={t('common.discardQuestion')}
      text={t('common.discardEffect')}
      keepLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );

  return {discardDialog, leaveWithoutConfirmation};
};
