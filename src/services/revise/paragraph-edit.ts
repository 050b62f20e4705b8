import {
  getSlotText,
  isSameContent,
  replaceSlotText,
  type SlotText,
} from '@/domain/drafts/piece-content';
import type { Paragraph } from '@/domain/revise/paragraph';
import { applyReplacement } from '@/domain/style/find-replacement';

import type { PieceSession } from '../pieces/piece-session';

/** Connects one input to the range of a slot that a paragraph had when the edit started. */
export interface ParagraphEdit {
  paragraph: Paragraph;
  initialCaretIndex: number;
  initialSlots: SlotText[];
  getText(): string;
  /** Puts `text`, which may be empty or hold line breaks, into the session. Ignored when stale. */
  setText(text: string): void;
  /** True when something else has changed the piece, which invalidates the range. */
  isStale(): boolean;
  /** Returns another paragraph of `initialSlots` with the `start` that it has now. */
  relocateParagraph(otherParagraph: Paragraph): Paragraph;
}

export function createParagraphEdit(
  session: PieceSession,
  paragraph: Paragraph,
  initialCaretIndex: number,
): ParagraphEdit {
  const { slotKey, start } = paragraph;
  const end = start + paragraph.text.length;
  const initialContent = session.store.getState().content;
  const initialSlotText = getSlotText(initialContent.slots, slotKey);
  let currentText = paragraph.text;
  let expectedContent = initialContent;

  const isStale = (): boolean => !isSameContent(session.store.getState().content, expectedContent);

  return {
    paragraph,
    initialCaretIndex,
    initialSlots: initialContent.slots,
    isStale,
    getText: () => currentText,
    setText(text) {
      if (isStale()) return;
      const slotText = applyReplacement(initialSlotText, { start, end, text });
      currentText = text;
      expectedContent = replaceSlotText(initialContent, slotKey, slotText);
      session.setSlotText(slotKey, slotText);
    },
    relocateParagraph(otherParagraph) {
      if (otherParagraph.slotKey !== slotKey || otherParagraph.start < end) return otherParagraph;
      const lengthChange = currentText.length - paragraph.text.length;
      return { ...otherParagraph, start: otherParagraph.start + lengthChange };
    },
  };
}
