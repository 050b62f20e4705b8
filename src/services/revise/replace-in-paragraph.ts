import { getSlotText } from '@/domain/drafts/piece-content';
import type { Paragraph } from '@/domain/revise/paragraph';
import type { SlotKey } from '@/domain/skeleton';
import { applyReplacement, type Replacement } from '@/domain/style/find-replacement';

import type { PieceSession } from '../pieces/piece-session';
import type { PieceSessionRegistry } from '../pieces/piece-session-registry';

export interface SlotChange {
  pieceId: string;
  slotKey: SlotKey;
  oldText: string;
  newText: string;
}

/**
 * Applies `replacement`, whose indexes refer to `paragraph.text`. Returns `null` and changes
 * nothing when the slot no longer holds `paragraph`, as after a double tap.
 */
export function replaceInParagraph(
  session: PieceSession,
  { slotKey, start, text }: Paragraph,
  replacement: Replacement,
): SlotChange | null {
  const oldText = getSlotText(session.store.getState().content.slots, slotKey);
  if (!oldText.startsWith(text, start)) return null;
  const newText = oldText.slice(0, start) + applyReplacement(oldText.slice(start), replacement);
  session.setSlotText(slotKey, newText);
  return { pieceId: session.piece.id, slotKey, oldText, newText };
}

/**
 * Reverts a change unless its slot was edited later. It acquires the session again, because Undo
 * stays available after the screen that made the change has closed.
 */
export async function undoSlotChange(
  pieceSessions: PieceSessionRegistry,
  { pieceId, slotKey, oldText, newText }: SlotChange,
): Promise<'undone' | 'conflict'> {
  const session = await pieceSessions.acquire(pieceId);
  if (!session) return 'conflict';
  const isUnchanged = getSlotText(session.store.getState().content.slots, slotKey) === newText;
  if (isUnchanged) session.setSlotText(slotKey, oldText);
  await pieceSessions.release(session);
  return isUnchanged ? 'undone' : 'conflict';
}
