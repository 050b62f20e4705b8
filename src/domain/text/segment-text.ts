import type { Span } from './span';

/** A maximal range of a text that the same spans cover. */
interface TextRun<T extends Span> extends Span {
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

  const runs = runStarts.map((start, runIndex): TextRun<T> => {
    const end = runStarts[runIndex + 1] ?? text.length;
    return { start, end, text: text.slice(start, end), spans: [] };
  });

  const runIndexByStart = new Map(runStarts.map((start, runIndex) => [start, runIndex]));
  const getRunIndex = (boundary: number): number =>
    runIndexByStart.get(Math.max(boundary, 0)) ?? runs.length;
  for (const span of nonEmptySpans) {
    const coveredRuns = runs.slice(getRunIndex(span.start), getRunIndex(span.end));
    coveredRuns.forEach((run) => run.spans.push(span));
  }
  return runs;
}
