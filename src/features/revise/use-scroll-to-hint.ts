import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { SpanLayout } from './span-measurer';

/** The space above the bottom of a flag's first line. It holds one line of the largest text. */
const TOP_MARGIN = 80;

interface HintLayout extends SpanLayout {
  hintId: string;
  rowIndex: number;
}

/**
 * Scrolls the selected hint into view, `bottomMargin` above the bottom of the list. Returns the
 * function that reports the hint's layout.
 */
export function useScrollToHint(
  listRef: RefObject<LegendListRef | null>,
  selectedHintId: string | null,
  bottomMargin: number,
): (layout: HintLayout) => void {
  const isMotionReduced = useReducedMotion();
  const [layout, setLayout] = useState<HintLayout>();

  useEffect(() => {
    const list = listRef.current;
    if (!list || layout?.hintId !== selectedHintId) return;
    const { start, end } = list.getState();
    // Scrolling up or far measures new rows, and the offset correction would stop an animation.
    const startsInViewport = start < layout.rowIndex && layout.rowIndex <= end;
    void list.scrollIndexIntoView({
      animated: startsInViewport && !isMotionReduced,
      index: layout.rowIndex,
      itemOffset: layout.firstLineBottom,
      itemLength: layout.lastLineBottom - layout.firstLineBottom,
      viewportMargin: { start: TOP_MARGIN, end: bottomMargin },
    });
  }, [listRef, layout, selectedHintId, bottomMargin, isMotionReduced]);

  return setLayout;
}
