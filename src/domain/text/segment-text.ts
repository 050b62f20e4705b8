import type { Span } from './span';

/** A maximal range of a text that the same spans cover. */
export interface TextRun<T extends Span> extends Span {
  text: string;
  /** The spans that cover the run, in their input order. Empty for plain text. */
  spans: T[];
}

/**
 * Cuts `text` at every boundary of `spans`, which may overlap and be unsorted. The runs are
 * non-empty and join to `text`. Empty spans are ignored, and the others are clamped to `text`.
 */
export function segmentText<T extends Span>(text: string, spans: readonly T[]): TextRun<T>[] {
  const nonEmptySpans = spans.filter((span) => span.start < span.end);
  const boundaries = nonEmptySpans.flatMap((span) => [span.start, span.end]);
  const runStarts = [...new Set([0, ...boundaries])]
    .filter((index) => index >= 0 && index < text.length)
    .sort((left, right) => left - right);

  return runStarts.map((start, runIndex) => {
    const end = runStarts[runIndex + 1] ?? text.length;
    return {
      start,
      end,
      text: text.slice(start, end),
      spans: nonEmptySpans.filter((span) => span.start <= start && end <= span.end),
    };
  });
}
