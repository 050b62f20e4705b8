import { type MappedText, normalizeWithOffsets } from './normalize-text';

/** Returns the non-empty lines of normalized `text`, each with a mapping to indexes of `text`. */
export function splitNormalizedLines(text: string): MappedText[] {
  const mappedText = normalizeWithOffsets(text);
  const lines: MappedText[] = [];
  let nextLineStart = 0;
  for (const line of mappedText.text.split('\n')) {
    const lineStart = nextLineStart;
    nextLineStart += line.length + 1;
    if (line === '') continue;
    lines.push({
      text: line,
      toOriginalSpan: ({ start, end }) =>
        mappedText.toOriginalSpan({ start: lineStart + start, end: lineStart + end }),
    });
  }
  return lines;
}
