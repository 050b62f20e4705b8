import { countCharacters } from '@/domain/text/count-characters';
import type { Span } from '@/domain/text/span';
import { splitSentences } from '@/domain/text/split-sentences';

import { LITERARY_TECHNIQUES, type LiteraryTechnique } from './literary-technique';
import { type Annotation, type LiteraryText, literaryTextSchema } from './literary-text';

type DerivedField = 'characterCount' | 'openingSentence' | 'techniques' | 'hasSkeleton';

function rankTechniques(annotations: readonly Annotation[]): LiteraryTechnique[] {
  const countAnnotations = (technique: LiteraryTechnique): number =>
    annotations.filter((annotation) => annotation.technique === technique).length;
  return LITERARY_TECHNIQUES.filter((technique) => countAnnotations(technique) > 0).sort(
    (left, right) => countAnnotations(right) - countAnnotations(left),
  );
}

/**
 * Adds the derived metadata to `text` and drops fields that `literaryTextSchema` does not declare.
 * `openingSpan` defaults to the first sentence of the body.
 */
export function createLiteraryText(
  text: Omit<LiteraryText, DerivedField>,
  openingSpan: Span | undefined = splitSentences(text.body)[0],
): LiteraryText {
  if (!openingSpan) throw new RangeError(`body of ${text.id} must not be blank`);
  return literaryTextSchema.parse({
    ...text,
    characterCount: countCharacters(text.body),
    openingSentence: text.body.slice(openingSpan.start, openingSpan.end),
    techniques: rankTechniques(text.annotations),
    hasSkeleton: text.slotStarts.length > 0,
  });
}
