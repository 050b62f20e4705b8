import type { SlotText } from '../drafts/piece-content';
import type { SlotKey } from '../skeleton';
import { isBlank } from '../text/blank-text';
import { splitLines } from '../text/split-lines';

/** A non-blank line of a slot, as stored and without its line break. */
export interface Paragraph {
  slotKey: SlotKey;
  /** The index of `text` in the slot's text. */
  start: number;
  text: string;
  precedesBlankLine: boolean;
}

export function splitParagraphs({ slotKey, text: slotText }: SlotText): Paragraph[] {
  const lines = splitLines(slotText);
  const paragraphs: Paragraph[] = [];
  let start = 0;
  for (const [lineIndex, text] of lines.entries()) {
    const nextLine = lines[lineIndex + 1];
    const precedesBlankLine = nextLine !== undefined && isBlank(nextLine);
    if (!isBlank(text)) paragraphs.push({ slotKey, start, text, precedesBlankLine });
    const end = start + text.length;
    start = end + (slotText.startsWith('\r\n', end) ? 2 : 1);
  }
  return paragraphs;
}

/** Returns an id that is unique within one version of a piece's text. */
export function getParagraphId({ slotKey, start }: Paragraph): string {
  return `${slotKey}:${start}`;
}
