import type { Span } from '@/domain/text/span';

/** About three lines of Reader. */
const CHARACTERS_PER_ANCHOR = 60;

export interface ScrollAnchor {
  /** The index of a paragraph. */
  index: number;
  /** The ratio of the paragraph's height that aligns with the same ratio of the viewport. */
  viewPosition: number;
}

/**
 * Lists the positions at which a text can reopen: the start of each paragraph, at that paragraph's
 * index, and then evenly spaced positions inside the long paragraphs.
 */
export function listScrollAnchors(paragraphs: readonly Span[]): ScrollAnchor[] {
  const innerAnchors = paragraphs.flatMap(({ start, end }, index) => {
    const anchorCount = Math.floor((end - start) / CHARACTERS_PER_ANCHOR);
    return Array.from({ length: anchorCount }, (_, anchorIndex) => ({
      index,
      viewPosition: (anchorIndex + 1) / anchorCount,
    }));
  });
  return [...paragraphs.map((_, index) => ({ index, viewPosition: 0 })), ...innerAnchors];
}

/** Returns the index of the last of `anchors` in the paragraph of `position` that is not past it. */
export function findAnchorIndex(anchors: readonly ScrollAnchor[], position: ScrollAnchor): number {
  return anchors.findLastIndex(
    ({ index, viewPosition }) => index === position.index && viewPosition <= position.viewPosition,
  );
}
