import { SCREEN_MARGIN } from '@/ui/theme';

export const COLUMN_GAP = 20;

const MIN_COLUMN_COUNT = 2;
const MIN_COVER_WIDTH = 132;

interface ShelfLayout {
  columnCount: number;
  coverWidth: number;
}

export function computeShelfLayout(shelfWidth: number): ShelfLayout {
  const widthWithTrailingGap = shelfWidth - 2 * SCREEN_MARGIN + COLUMN_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(widthWithTrailingGap / (MIN_COVER_WIDTH + COLUMN_GAP)),
  );
  return { columnCount, coverWidth: Math.floor(widthWithTrailingGap / columnCount) - COLUMN_GAP };
}
