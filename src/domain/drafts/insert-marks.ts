import type { Span } from '../text/span';

/** Punctuation to insert. A mark that is not one of a pair has an empty `opening`. */
export interface Marks {
  opening: string;
  closing: string;
}

/**
 * Puts `marks` around `selection`. The caret goes between an empty pair, and otherwise after it.
 * A caret that is just before the pair's closing mark skips it instead.
 */
export function insertMarks(
  text: string,
  selection: Span,
  { opening, closing }: Marks,
): { text: string; caretIndex: number } {
  const selectedText = text.slice(selection.start, selection.end);
  const prefix = text.slice(0, selection.start) + opening + selectedText;
  const isEmptyPair = opening !== '' && selectedText === '';
  if (isEmptyPair && text.startsWith(closing, selection.end)) {
    return { text, caretIndex: selection.end + closing.length };
  }
  return {
    text: prefix + closing + text.slice(selection.end),
    caretIndex: prefix.length + (isEmptyPair ? 0 : closing.length),
  };
}
