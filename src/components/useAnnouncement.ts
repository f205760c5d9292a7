import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Announces `text` through the screen reader whenever it changes, unless another screen covers this one. */
export const useAnnouncement = (text: string | undefined) => {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!text || navigation?.isFocused() === false) {
      return;
    }
    if (Platform.OS === 'ios') {
      // Without `queue`, each announcement interrupts the previous one.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    } else {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, navigation]);
};
