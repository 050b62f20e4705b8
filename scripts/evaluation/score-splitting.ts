import type { Span } from '@/domain/text/span';

import type { SplitCase } from './load-evaluation-data';

interface SplitScores {
  exactMatch: number;
  f1: number;
  /** `f1` with a penalty for predicting more sentences than the text has. */
  normalizedF1: number;
}

/** Returns the spans of `sentences` in their concatenation without whitespace. */
function toCompactSpans(sentences: readonly string[]): Span[] {
  let end = 0;
  return sentences.map((sentence) => {
    const start = end;
    end += sentence.replace(/\s/g, '').length;
    return { start, end };
  });
}

function computeF1(a: Span, b: Span): number {
  const overlap = Math.min(a.end, b.end) - Math.max(a.start, b.start);
  return overlap > 0 ? (2 * overlap) / (a.end - a.start + (b.end - b.start)) : 0;
}

/** Returns the scores of each of `goldSpans`. */
function scoreText(goldSpans: readonly Span[], predictedSpans: readonly Span[]): SplitScores[] {
  const f1ByGoldIndex = goldSpans.map(() => 0);
  for (const predictedSpan of predictedSpans) {
    const f1Scores = goldSpans.map((goldSpan) => computeF1(goldSpan, predictedSpan));
    const bestF1 = Math.max(...f1Scores);
    const goldIndex = f1Scores.indexOf(bestF1);
    f1ByGoldIndex[goldIndex] = Math.max(f1ByGoldIndex[goldIndex] ?? 0, bestF1);
  }
  const countRatio = Math.min(1, goldSpans.length / predictedSpans.length);
  return f1ByGoldIndex.map((f1) => ({
    exactMatch: f1 === 1 ? 1 : 0,
    f1,
    normalizedF1: f1 * countRatio,
  }));
}

/** Scores `splitText` by kiwipiepy's definitions. Each score is a mean over all gold sentences. */
export function scoreSplitting(
  splitCases: readonly SplitCase[],
  splitText: (text: string) => string[],
): SplitScores {
  const scores = splitCases.flatMap(({ text, sentences }) =>
    scoreText(toCompactSpans(sentences), toCompactSpans(splitText(text))),
  );
  const computeMean = (metric: keyof SplitScores): number =>
    scores.reduce((sum, score) => sum + score[metric], 0) / scores.length;
  return {
    exactMatch: computeMean('exactMatch'),
    f1: computeMean('f1'),
    normalizedF1: computeMean('normalizedF1'),
  };
}
