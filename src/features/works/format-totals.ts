import type { TFunction } from 'i18next';

import { countManuscriptPages } from '@/domain/text/count-characters';
import type { WorkSummary } from '@/domain/works/work';

/** Joins `parts` so that a line wraps between two of them, not between a number and its unit. */
export function joinCaptionParts(parts: readonly string[]): string {
  return parts.map((part) => part.replaceAll(' ', '\u00A0')).join('\u00A0· ');
}

export function formatWorkTotals(work: WorkSummary, t: TFunction): string {
  return joinCaptionParts([
    t(`common.genre.${work.genre}`),
    t('common.pieceCount', { count: work.finishedPieceCount }),
    t('common.characterCount', { count: work.characterCount }),
  ]);
}

export function formatTextLength(characterCount: number, t: TFunction): string {
  return joinCaptionParts([
    t('common.characterCount', { count: characterCount }),
    t('common.manuscriptPages', { pageCount: countManuscriptPages(characterCount) }),
  ]);
}
