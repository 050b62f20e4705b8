import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getSkeletonSlot } from '@/catalog/skeletons';
import type { ImportedDraft } from '@/domain/drafts/parse-draft-text';
import {
  type ArrangedSlot,
  arrangeSlots,
  getCompleteSlotStarts,
  getDefaultSlotStarts,
  moveLineToSlot,
  type SlotStarts,
  splitDraftLines,
} from '@/domain/drafts/slot-boundaries';
import type { Genre } from '@/domain/genre';
import { useServices } from '@/providers/services-context';
import { useLanguage } from '@/providers/use-language';

const MAX_ANNOUNCED_LENGTH = 60;

interface Arrangement {
  slots: ArrangedSlot[];
  lineCount: number;
  moveLine(lineIndex: number, slotIndex: number): void;
  moveSlotStart(slot: ArrangedSlot, offset: -1 | 1): void;
  /** `null` when the draft has too few lines for every slot. */
  fillAllSlots: (() => void) | null;
}

/** Distributes `draft` over the skeleton of `genre`. Each genre keeps its own boundaries. */
export function useArrangement(draft: ImportedDraft, genre: Genre): Arrangement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const language = useLanguage();
  const [startsByGenre, setStartsByGenre] = useState<Partial<Record<Genre, SlotStarts>>>({});
  const lines = splitDraftLines(draft);
  const slotStarts = startsByGenre[genre] ?? getDefaultSlotStarts(lines, genre);
  const completeStarts = getCompleteSlotStarts(lines, genre);

  function setSlotStarts(nextStarts: SlotStarts): void {
    haptics.playEffect('selection');
    setStartsByGenre({ ...startsByGenre, [genre]: nextStarts });
  }

  function moveLine(lineIndex: number, slotIndex: number): void {
    setSlotStarts(moveLineToSlot(slotStarts, lineIndex, slotIndex));
  }

  function moveSlotStart(
    { slotKey, slotIndex, startIndex, lines: slotLines }: ArrangedSlot,
    offset: -1 | 1,
  ): void {
    if (offset === -1) moveLine(startIndex - 1, slotIndex);
    else moveLine(startIndex, slotIndex - 1);

    const { label } = getSkeletonSlot(slotKey, language);
    const firstLine = offset === -1 ? lines[startIndex - 1] : slotLines[1];
    AccessibilityInfo.announceForAccessibility(
      firstLine
        ? t('import.arrange.startsAt', {
            label,
            text: firstLine.text.slice(0, MAX_ANNOUNCED_LENGTH),
          })
        : t('import.arrange.isEmpty', { label }),
    );
  }

  return {
    slots: arrangeSlots(lines, genre, slotStarts),
    lineCount: lines.length,
    moveLine,
    moveSlotStart,
    fillAllSlots: completeStarts && (() => setSlotStarts(completeStarts)),
  };
}
