import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps, ViewProps } from 'react-native';

type ReportLayout = (layout: LayoutRectangle) => void;

/** Null outside a `ChipBar`. */
export const SelectedChipContext = createContext<ReportLayout | null>(null);

/** Returns a chip's `onLayout`, and reports that layout to its bar while `isSelected` is true. */
export function useChipLayout(isSelected: boolean): ViewProps['onLayout'] {
  const reportLayout = use(SelectedChipContext);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  useEffect(() => {
    if (isSelected && layout) reportLayout?.(layout);
  }, [isSelected, layout, reportLayout]);
  return reportLayout ? (event) => setLayout(event.nativeEvent.layout) : undefined;
}

/** Scrolls a bar to the selected chip when it is out of view, as after a link to a filter. */
export function useChipScroll(): {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  reportLayout: ReportLayout;
} {
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [barWidth, setBarWidth] = useState(0);
  const [chip, setChip] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    if (!chip || barWidth === 0) return;
    const left = chip.x - scrollOffset.current;
    if (left >= 0 && left + chip.width <= barWidth) return;
    const x = Math.max(0, chip.x - (barWidth - chip.width) / 2);
    ref.current?.scrollTo({ x, animated: false });
  }, [chip, barWidth]);

  return {
    reportLayout: setChip,
    scrollProps: {
      ref,
      scrollEventThrottle: 100,
      onLayout: (event) => setBarWidth(event.nativeEvent.layout.width),
      onScroll: (event) => void (scrollOffset.current = event.nativeEvent.contentOffset.x),
    },
  };
}
