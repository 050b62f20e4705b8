import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getSkeletonSlot } from '@/catalog/skeletons';
import { findEmptySlotKeys } from '@/domain/drafts/piece-content';
import { useLanguage } from '@/providers/use-language';
import type { PieceSession } from '@/services/pieces/piece-session';

/** Returns a message that names the empty slots, or `null` when every slot is filled. */
export function useEmptySlotsMessage(session: PieceSession): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const emptySlotKeys = useStore(
    session.store,
    useShallow(({ content }) => findEmptySlotKeys(content)),
  );
  if (emptySlotKeys.length === 0) return null;
  const labels = emptySlotKeys
    .map((slotKey) => getSkeletonSlot(slotKey, language).label)
    .join(', ');
  return t('editor.emptySlots', { labels });
}
