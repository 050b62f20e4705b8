import { isBlank } from '../text/blank-text';
import { splitLines } from '../text/split-lines';
import { type Chapter, hasChapterHeadings, type WorkText } from './work-text';

export interface HeadingBlock {
  kind: 'heading';
  key: string;
  chapterNumber: number;
  title: string;
}

/** A paragraph of prose or a line of a poem. */
export interface LineBlock {
  kind: 'line';
  key: string;
  text: string;
  followsBlankLine: boolean;
}

export type BookBlock = HeadingBlock | LineBlock;

export function splitChapterLines({ pieceId, body }: Chapter): LineBlock[] {
  return splitLines(body).flatMap((text, index, lines) => {
    if (isBlank(text)) return [];
    const followsBlankLine = index > 0 && isBlank(lines[index - 1] ?? '');
    return { kind: 'line', key: `${pieceId}:${index}`, text, followsBlankLine };
  });
}

/** Flattens `work` into the rows of a virtualized list. */
export function splitBookBlocks(work: WorkText): BookBlock[] {
  if (!hasChapterHeadings(work)) return work.chapters.flatMap(splitChapterLines);
  return work.chapters.flatMap((chapter, index): BookBlock[] => [
    { kind: 'heading', key: chapter.pieceId, chapterNumber: index + 1, title: chapter.title },
    ...splitChapterLines(chapter),
  ]);
}
