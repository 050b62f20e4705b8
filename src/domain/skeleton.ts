import type { Genre } from './genre';

export const SLOT_KEYS = [
  'body',
  'opening-scene',
  'emerging-thought',
  'digging-in',
  'reversal',
  'closing',
  'setup',
  'incident',
  'complication',
  'climax',
  'resolution',
  'image',
  'turn',
  'closing-line',
] as const;

export type SlotKey = (typeof SLOT_KEYS)[number];

const SLOT_KEYS_BY_GENRE: Record<Genre, readonly [SlotKey, ...SlotKey[]]> = {
  free: ['body'],
  essay: ['opening-scene', 'emerging-thought', 'digging-in', 'reversal', 'closing'],
  story: ['setup', 'incident', 'complication', 'climax', 'resolution'],
  poem: ['image', 'turn', 'closing-line'],
};

/** Returns the slots of the skeleton for `genre`, in writing order. */
export function getSlotKeys(genre: Genre): readonly [SlotKey, ...SlotKey[]] {
  return SLOT_KEYS_BY_GENRE[genre];
}
