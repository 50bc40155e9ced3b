import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '@/theme';

interface FieldScroller {
  scrollRef: RefObject<ScrollView | null>;
  /** The view at the top of the scrolled content. */
  contentRef: RefObject<View | null>;
  registerField: (key: string, view: View | null) => void;
  scrollToField: (key: string) => void;
}

export function useScrollToField(): FieldScroller {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewByKey = useRef(new Map<string, View | null>());
  return {
    scrollRef,
    contentRef,
    registerField: useCallback((key, view) => void viewByKey.current.set(key, view), []),
    scrollToField(key) {
      if (!contentRef.current) return;
      viewByKey.current
        .get(key)
        ?.measureLayout(contentRef.current, (_, y) =>
          scrollRef.current?.scrollTo({ y: y - spacing.xxl, animated: false }),
        );
    },
  };
}
