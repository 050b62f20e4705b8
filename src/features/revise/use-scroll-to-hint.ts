import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useEffect, useState } from 'react';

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
  const [layout, setLayout] = useState<HintLayout>();

  useEffect(() => {
    const list = listRef.current;
    if (!list || layout?.hintId !== selectedHintId) return;
    void list.scrollIndexIntoView({
      // The list's offset corrections for an earlier scroll would stop an animation halfway.
      animated: false,
      index: layout.rowIndex,
      itemOffset: layout.firstLineBottom,
      itemLength: layout.lastLineBottom - layout.firstLineBottom,
      viewportMargin: { start: TOP_MARGIN, end: bottomMargin },
    });
  }, [listRef, layout, selectedHintId, bottomMargin]);

  return setLayout;
}
