import { splitLine } from './sentences/split-line';
import type { Span } from './span';
import { splitNormalizedLines } from './split-normalized-lines';

/** Returns the trimmed span of each sentence, as indexes into `text` as given. */
export function splitSentences(text: string): Span[] {
  return splitNormalizedLines(text).flatMap((line) =>
    splitLine(line.text).map(line.toOriginalSpan),
  );
}
