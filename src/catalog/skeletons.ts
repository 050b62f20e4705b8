import type { Language } from '@/domain/settings';
import type { SlotKey } from '@/domain/skeleton';

import skeletons from '../../content/skeletons.json';

interface SkeletonSlot {
  label: string;
  shortLabel: string;
  guide: string;
  tip: string;
  /** Korean in both interface languages. A genre's examples form one piece. */
  example: string;
}

export function getSkeletonSlot(slotKey: SlotKey, language: Language): SkeletonSlot {
  const { label, shortLabel, guide, tip, example } = skeletons[slotKey];
  return {
    label: label[language],
    shortLabel: shortLabel[language],
    guide: guide[language],
    tip: tip[language],
    example,
  };
}
