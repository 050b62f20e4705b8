import type { Genre } from '../genre';
import { getSlotKeys, type SlotKey } from '../skeleton';
import { isBlank } from '../text/blank-text';
import { countCharacters } from '../text/count-characters';

export interface SlotText {
  readonly slotKey: SlotKey;
  readonly text: string;
}

/** What the writer typed, unchanged. `slots` holds every slot of the skeleton, in order. */
export interface PieceContent {
  title: string;
  slots: SlotText[];
}

/** Returns one slot for each key of the `genre` skeleton, with its text from `slots` or empty. */
export function fillSkeleton(genre: Genre, slots: readonly SlotText[]): SlotText[] {
  return getSlotKeys(genre).map((slotKey) => ({ slotKey, text: getSlotText(slots, slotKey) }));
}

export function getSlotText(slots: readonly SlotText[], slotKey: SlotKey): string {
  return slots.find((slot) => slot.slotKey === slotKey)?.text ?? '';
}

export function replaceSlotText(
  content: PieceContent,
  slotKey: SlotKey,
  text: string,
): PieceContent {
  const slots = content.slots.map((slot) => (slot.slotKey === slotKey ? { slotKey, text } : slot));
  return { ...content, slots };
}

export function findEmptySlotKeys(content: PieceContent): SlotKey[] {
  return content.slots.filter((slot) => isBlank(slot.text)).map((slot) => slot.slotKey);
}

export function countSlotCharacters(slots: readonly SlotText[]): number {
  return slots.reduce((total, slot) => total + countCharacters(slot.text), 0);
}

export function hasText(content: PieceContent): boolean {
  return !isBlank(content.title) || content.slots.some((slot) => !isBlank(slot.text));
}

export function isSameContent(left: PieceContent, right: PieceContent): boolean {
  return (
    left.title === right.title &&
    left.slots.every((slot) => slot.text === getSlotText(right.slots, slot.slotKey))
  );
}
