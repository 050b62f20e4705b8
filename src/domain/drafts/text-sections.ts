import type { Span } from '../text/span';

const MIN_SECTION_LENGTH = 4000;
export const MAX_SECTION_LENGTH = 6000;

/** In order of preference: line breaks, a sentence's end, a space, a syllable boundary. */
const SEPARATOR_PATTERNS = [
  /(?<![\r\n])[\r\n]+(?![\r\n]|$)/g,
  /(?<=[.?!]) /g,
  / /g,
  /(?=[가-힣])/g,
];

export interface TextSection {
  text: string;
  /** The whitespace between `text` and the next section. It may be empty. */
  separator: string;
}

/** Finds the separator that ends the first section of `text`, or `null` if `text` is one section. */
function findSeparator(text: string): Span | null {
  if (text.length <= MAX_SECTION_LENGTH) return null;
  for (const pattern of SEPARATOR_PATTERNS) {
    pattern.lastIndex = MIN_SECTION_LENGTH;
    const match = pattern.exec(text.slice(0, MAX_SECTION_LENGTH));
    if (match) return { start: match.index, end: match.index + match[0].length };
  }
  return null;
}

/** Returns at least one section. `joinSections` restores `text` exactly. */
export function splitIntoSections(text: string): TextSection[] {
  const sections: TextSection[] = [];
  let remainingText = text;
  for (let span = findSeparator(text); span; span = findSeparator(remainingText)) {
    sections.push({
      text: remainingText.slice(0, span.start),
      separator: remainingText.slice(span.start, span.end),
    });
    remainingText = remainingText.slice(span.end);
  }
  return [...sections, { text: remainingText, separator: '' }];
}

export function joinSections(sections: readonly TextSection[]): string {
  return sections.map(({ text, separator }) => text + separator).join('');
}

/** Returns the index in the joined text at which the section at `sectionIndex` starts. */
export function getSectionStart(sections: readonly TextSection[], sectionIndex: number): number {
  return joinSections(sections.slice(0, sectionIndex)).length;
}

/** Returns `sections` with the one at `sectionIndex` appended to the one before it. */
export function mergeWithPreviousSection(
  sections: readonly TextSection[],
  sectionIndex: number,
): TextSection[] {
  const previous = sections[sectionIndex - 1];
  const section = sections[sectionIndex];
  if (!previous || !section) {
    throw new RangeError(
      `sectionIndex must be from 1 to ${sections.length - 1}, got ${sectionIndex}`,
    );
  }
  const text = previous.text + previous.separator + section.text;
  return sections.toSpliced(sectionIndex - 1, 2, { ...section, text });
}

/** Converts `span` of the joined text to a span of the section that it starts in, clamped to it. */
export function locateSpan(
  sections: readonly TextSection[],
  { start, end }: Span,
): { sectionIndex: number; span: Span } {
  let sectionStart = 0;
  for (const [sectionIndex, { text, separator }] of sections.entries()) {
    const nextSectionStart = sectionStart + text.length + separator.length;
    if (start < nextSectionStart || sectionIndex === sections.length - 1) {
      const toSectionOffset = (index: number): number =>
        Math.min(index - sectionStart, text.length);
      return { sectionIndex, span: { start: toSectionOffset(start), end: toSectionOffset(end) } };
    }
    sectionStart = nextSectionStart;
  }
  throw new RangeError('sections must not be empty');
}
