import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SlotText } from '@/domain/drafts/piece-content';
import type { Paragraph } from '@/domain/revise/paragraph';
import type { PieceSession } from '@/services/pieces/piece-session';
import { createParagraphEdit, type ParagraphEdit } from '@/services/revise/paragraph-edit';

interface ParagraphEditor {
  /** The slots to display. They are constant during an edit, so a keystroke changes no list row. */
  slots: SlotText[];
  edit: ParagraphEdit | null;
  startEdit(paragraph: Paragraph, caretIndex: number): void;
  stopEdit(): void;
  /** Returns a paragraph of `slots` with the `start` that it has in the session. */
  relocateParagraph(paragraph: Paragraph): Paragraph;
}

/** Holds the edit of at most one paragraph, and ends it when the piece changes elsewhere. */
export function useParagraphEditor(session: PieceSession): ParagraphEditor {
  const [edit, setEdit] = useState<ParagraphEdit | null>(null);
  const slots = useStore(session.store, ({ content }) => edit?.initialSlots ?? content.slots);

  useEffect(
    () =>
      session.store.subscribe(() => {
        if (edit?.isStale()) setEdit(null);
      }),
    [session, edit],
  );

  function relocateParagraph(paragraph: Paragraph): Paragraph {
    return edit?.relocateParagraph(paragraph) ?? paragraph;
  }

  function startEdit(paragraph: Paragraph, caretIndex: number): void {
    setEdit(createParagraphEdit(session, relocateParagraph(paragraph), caretIndex));
  }

  function stopEdit(): void {
    if (!edit) return;
    setEdit(null);
    void session.flush();
  }

  return { slots, edit, startEdit, stopEdit, relocateParagraph };
}
