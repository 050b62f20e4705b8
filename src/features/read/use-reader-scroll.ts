import type { LegendListMetrics, LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ReaderParagraph } from '@/domain/literature/reader-paragraphs';
import type { ScrollAnchor } from '@/domain/literature/scroll-anchors';
import type { Span } from '@/domain/text/span';

/** Covers the error of estimating the position of a span from its character offsets. */
const VISIBILITY_MARGIN = 56;
/** A row that shows less than this shows only its bottom margin. */
const MIN_VISIBLE_HEIGHT = 16;

interface ReaderScroll {
  handleMetricsChange(metrics: LegendListMetrics): void;
  /** Returns 0 at the top of the list, and 100 once the last paragraph is entirely visible. */
  getProgressPercent(): number;
  /** Returns the first visible paragraph, and the position in it if it exceeds the viewport. */
  getPosition(): ScrollAnchor;
  /** Moves the paragraph that holds `bodyOffset` to the top. */
  scrollToParagraph(bodyOffset: number): void;
  /** Centers `span` in the top `visibleHeight` of the list, unless it is already well inside. */
  revealSpan(span: Span, visibleHeight: number): void;
}

/** The list behind `listRef` has one row for each of `paragraphs`, then one end row. */
export function useReaderScroll(
  listRef: RefObject<LegendListRef | null>,
  paragraphs: readonly ReaderParagraph[],
): ReaderScroll {
  const headerHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function findParagraphIndex(bodyOffset: number): number {
    return paragraphs.findIndex((paragraph) => bodyOffset < paragraph.end);
  }

  return {
    handleMetricsChange({ headerSize }) {
      headerHeightRef.current = headerSize;
    },

    getProgressPercent() {
      if (!listRef.current) return 0;
      const { positionAtIndex, scroll, scrollLength } = listRef.current.getState();
      const endScroll = headerHeightRef.current + positionAtIndex(paragraphs.length) - scrollLength;
      return scroll >= endScroll ? 100 : Math.floor((100 * Math.max(0, scroll)) / endScroll);
    },

    getPosition() {
      if (!listRef.current) return { index: 0, viewPosition: 0 };
      const { positionAtIndex, sizeAtIndex, scroll, scrollLength } = listRef.current.getState();
      const topY = scroll - headerHeightRef.current;
      const index = paragraphs.findIndex(
        (paragraph, rowIndex) =>
          paragraph === paragraphs.at(-1) ||
          positionAtIndex(rowIndex + 1) > topY + MIN_VISIBLE_HEIGHT,
      );
      const overflowHeight = sizeAtIndex(index) - scrollLength;
      // The extra point keeps a restored position, which is rounded to pixels, at its anchor.
      const hiddenHeight = Math.max(0, topY - positionAtIndex(index) + 1);
      return { index, viewPosition: overflowHeight > 0 ? hiddenHeight / overflowHeight : 0 };
    },

    scrollToParagraph(bodyOffset) {
      void listRef.current?.scrollToIndex({
        index: findParagraphIndex(bodyOffset),
        animated: false,
      });
    },

    revealSpan(span, visibleHeight) {
      const index = findParagraphIndex(span.start);
      const paragraph = paragraphs[index];
      if (!listRef.current || !paragraph) return;
      const list = listRef.current.getState();

      // Nested text cannot be measured, so a share of the characters stands for that of the height.
      const paragraphLength = paragraph.end - paragraph.start;
      const startRatio = (span.start - paragraph.start) / paragraphLength;
      const endRatio = Math.min(1, (span.end - paragraph.start) / paragraphLength);
      const lastIndex = findParagraphIndex(span.end - 1);
      const getViewportY = (rowIndex: number, ratio: number): number =>
        headerHeightRef.current +
        list.positionAtIndex(rowIndex) +
        ratio * list.sizeAtIndex(rowIndex) -
        list.scroll;

      const isMounted = list.startBuffered <= index && lastIndex <= list.endBuffered;
      const isVisible =
        isMounted &&
        getViewportY(index, startRatio) >= VISIBILITY_MARGIN &&
        getViewportY(lastIndex, endRatio) <= visibleHeight - VISIBILITY_MARGIN;
      if (isVisible) return;

      // `viewPosition` aligns that ratio of the row with the same ratio of the viewport, whatever
      // the row's height turns out to be. `viewOffset` then moves that point to the center.
      const viewPosition = (startRatio + endRatio) / 2;
      void listRef.current.scrollToIndex({
        index: Math.floor((index + lastIndex) / 2),
        viewPosition,
        viewOffset: visibleHeight / 2 - viewPosition * list.scrollLength,
        animated: isMounted && !isMotionReduced,
      });
    },
  };
}
