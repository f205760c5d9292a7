import {useCallback, useRef} from 'react';
import type {ScrollView, View} from 'react-native';

/** Scrolls a page to a view registered under a key. `contentRef` belongs on the page's only child. */
export const useScrollToAnchor = () => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const anchors = useRef(new Map<string, View | null>());

  const registerAnchor = useCallback((key: string, view: View | null) => {
    anchors.current.set(key, view);
  }, []);

  const scrollToAnchor = (key: string) => {
    if (contentRef.current) {
      anchors.current
        .get(key)
        ?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({y}),
        );
    }
  };

  return {scrollRef, contentRef, registerAnchor, scrollToAnchor};
};
