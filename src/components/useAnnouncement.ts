import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the phone's screen reader say a result or an error when it appears. */
export const useAnnouncement = (text: string | undefined) =>
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
