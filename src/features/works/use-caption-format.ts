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
  /** The same totals, with the line break that a cover's width needs in the current language. */
  formatShelfTotals(work: WorkSummary): string;
  formatTextLength(characterCount: number): string;
}

export function useCaptionFormat(): CaptionFormat {
  const { t } = useTranslation();
  const space = useWindowDimensions().fontScale > MAX_NO_BREAK_FONT_SCALE ? ' ' : '\u00A0';

  function joinParts(parts: readonly string[]): string {
    return parts.map((part) => part.replaceAll(' ', space)).join(`${space}· `);
  }

  function formatTotalParts(work: WorkSummary): Record<'genre' | 'pieces' | 'characters', string> {
    return {
      genre: t(`common.genre.${work.genre}`),
      pieces: t('common.pieceCount', { count: work.finishedPieceCount }),
      characters: t('common.characterCount', { count: work.characterCount }),
    };
  }

  return {
    joinParts,
    formatWorkTotals(work) {
      const { genre, pieces, characters } = formatTotalParts(work);
      return joinParts([genre, pieces, characters]);
    },
    formatShelfTotals: (work) => t('works.shelfTotals', formatTotalParts(work)),
    formatTextLength: (characterCount) =>
      joinParts([
        t('common.characterCount', { count: characterCount }),
        t('common.manuscriptPages', { pageCount: countManuscriptPages(characterCount) }),
      ]),
  };
}
