import type { StyleCategory } from '../style/style-category';
import type { CheckedParagraph } from './create-piece-checker';
import type { Hint } from './hint';

interface FilteredHints {
  /** Every paragraph, with only its active hints. */
  paragraphs: CheckedParagraph[];
  activeHints: Hint[];
  dismissedHints: Hint[];
}

/** Keeps the hints of `category`, or all hints when it is `null`, and separates the dismissed ones. */
export function filterHints(
  checkedParagraphs: readonly CheckedParagraph[],
  category: StyleCategory | null,
): FilteredHints {
  const isInCategory = (hint: Hint): boolean => category === null || hint.category === category;
  const paragraphs = checkedParagraphs.map((paragraph) => ({
    ...paragraph,
    hints: paragraph.hints.filter((hint) => isInCategory(hint) && !hint.isDismissed),
  }));
  return {
    paragraphs,
    activeHints: paragraphs.flatMap((paragraph) => paragraph.hints),
    dismissedHints: checkedParagraphs
      .flatMap((paragraph) => paragraph.hints)
      .filter((hint) => isInCategory(hint) && hint.isDismissed),
  };
}
