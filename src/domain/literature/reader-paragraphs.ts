import type { SlotKey } from '@/domain/skeleton';
import { segmentText } from '@/domain/text/segment-text';
import type { Span } from '@/domain/text/span';

import type { Annotation, Gloss, LiteraryText } from './literary-text';

/** A prose paragraph or one line of a poem. Its offsets index the body. */
export interface ReaderParagraph extends Span {
  isBeforeBlankLine: boolean;
  /** The skeleton slot that starts here. */
  slotKey: SlotKey | undefined;
}

export type TextMark = Annotation | Gloss;

interface MarkedRun {
  text: string;
  mark: TextMark | undefined;
}

export function isAnnotation(mark: TextMark): mark is Annotation {
  return 'technique' in mark;
}

export function splitReaderParagraphs({
  body,
  slotStarts,
}: Pick<LiteraryText, 'body' | 'slotStarts'>): ReaderParagraph[] {
  return Array.from(body.matchAll(/[^\n]+/g), ({ 0: line, index: start }) => ({
    start,
    end: start + line.length,
    isBeforeBlankLine: body.startsWith('\n\n', start + line.length),
    slotKey: slotStarts.find((slotStart) => slotStart.start === start)?.slotKey,
  }));
}

export function findOverlappingMarks<Mark extends TextMark>(
  marks: readonly Mark[],
  span: Span,
): Mark[] {
  return marks.filter((mark) => mark.start < span.end && span.start < mark.end);
}

/** Cuts `paragraph` at its marks. Where a gloss overlaps an annotation, the annotation applies. */
export function segmentParagraph(
  { body, annotations, glosses }: Pick<LiteraryText, 'body' | 'annotations' | 'glosses'>,
  paragraph: Span,
): MarkedRun[] {
  const localSpans = findOverlappingMarks([...annotations, ...glosses], paragraph).map((mark) => ({
    start: mark.start - paragraph.start,
    end: mark.end - paragraph.start,
    mark,
  }));
  const runs: MarkedRun[] = [];
  for (const { text, spans } of segmentText(
    body.slice(paragraph.start, paragraph.end),
    localSpans,
  )) {
    const mark = spans[0]?.mark;
    const previousRun = runs.at(-1);
    // An annotation stays one run, so that a screen reader announces one link.
    if (previousRun && previousRun.mark === mark) previousRun.text += text;
    else runs.push({ text, mark });
  }
  return runs;
}

/** Returns the text of `span` on one line, with a slash for each line break. */
export function quoteSpan(body: string, span: Span): string {
  return body.slice(span.start, span.end).replace(/\n+/g, ' / ');
}
