import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { countManuscriptPages } from '@/domain/text/count-characters';
import type { WorkSummary } from '@/domain/works/work';

/** Above this, a part that cannot wrap is wider than its column and breaks inside a word. */
const MAX_NO_BREAK_FONT_SCALE = 1.15;

interface CaptionFormat {
  /** Joins `parts` so that a line wraps between two of them, not between a number and its unit. */
  joinParts(parts: readonly string[]): string;
  formatWorkTotals(work: WorkSummary): string;
  formatTextLength(characterCount: number): string;
}

export function useCaptionFormat(): CaptionFormat {
  const { t } = useTranslation();
  const space = useWindowDimensions().fontScale > MAX_NO_BREAK_FONT_SCALE ? ' ' : '\u00A0';

  function joinParts(parts: readonly string[]): string {
    return parts.map((part) => part.replaceAll(' ', space)).join(`${space}· `);
  }

  return {
    joinParts,
    formatWorkTotals: (work) =>
      joinParts([
        t(`common.genre.${work.genre}`),
        t('common.pieceCount', { count: work.finishedPieceCount }),
        t('common.characterCount', { count: work.characterCount }),
      ]),
    formatTextLength: (characterCount) =>
      joinParts([
        t('common.characterCount', { count: characterCount }),
        t('common.manuscriptPages', { pageCount: countManuscriptPages(characterCount) }),
      ]),
  };
}
