import type { Genre } from '@/domain/genre';
import type { SlotStart } from '@/domain/literature/literary-text';
import { splitBodyBlocks } from '@/domain/literature/split-body-blocks';
import { getSlotKeys } from '@/domain/skeleton';
import { hashText } from '@/domain/text/hash-text';
import type { Span } from '@/domain/text/span';

import type { AnnotationFile } from './annotation-file';

const EXCERPT_LENGTH = 40;

/** Returns one message for each offset in `file` that does not fit `body`. */
export function findSpanProblems(file: AnnotationFile, body: string, genre: Genre): string[] {
  const { annotations, glosses, openingSentence, slotStarts } = file;
  const blocks = splitBodyBlocks(body, genre);
  const slotLines = slotStarts?.map((slot) => ({ ...slot, end: findLineEnd(body, slot.start) }));
  return [
    ...(openingSentence ? findHashProblems('openingSentence', openingSentence, body) : []),
    ...Object.entries({ annotations, glosses, slotStarts: slotLines ?? [] }).flatMap(
      ([fieldName, spans]) => [
        ...spans.flatMap((span) => findHashProblems(fieldName, span, body)),
        ...findPositionProblems(fieldName, spans, blocks),
      ],
    ),
    ...(slotStarts ? findSlotProblems(slotStarts, body, genre) : []),
  ];
}

function findHashProblems(
  fieldName: string,
  { start, end, hash }: Span & { hash: string },
  body: string,
): string[] {
  const label = `${fieldName} ${start}-${end}`;
  const spanText = body.slice(start, end);
  if (spanText === '') return [`${label} is empty`];
  const actualHash = hashText(spanText);
  if (actualHash === hash) return [];
  const excerpt = JSON.stringify(spanText.slice(0, EXCERPT_LENGTH));
  return [`${label} drifted: expected hash "${hash}", got "${actualHash}" for ${excerpt}`];
}

function findPositionProblems(
  fieldName: string,
  spans: readonly Span[],
  blocks: readonly Span[],
): string[] {
  const problems: string[] = [];
  let previousEnd = 0;
  for (const { start, end } of spans) {
    const label = `${fieldName} ${start}-${end}`;
    if (start < previousEnd) problems.push(`${label} starts before the previous span ends`);
    if (!blocks.some((block) => block.start <= start && end <= block.end)) {
      problems.push(`${label} is not inside one paragraph or stanza`);
    }
    previousEnd = end;
  }
  return problems;
}

function findSlotProblems(slotStarts: readonly SlotStart[], body: string, genre: Genre): string[] {
  const problems = slotStarts
    .filter(({ start }) => start > 0 && body[start - 1] !== '\n')
    .map(({ start }) => `slotStarts offset ${start} is not the start of a line`);
  if (slotStarts[0]?.start !== 0) problems.push('slotStarts must begin at offset 0');

  const expectedKeys = getSlotKeys(genre).join(', ');
  const actualKeys = slotStarts.map(({ slotKey }) => slotKey).join(', ');
  if (actualKeys !== expectedKeys) {
    problems.push(`slotStarts must be [${expectedKeys}], got [${actualKeys}]`);
  }
  return problems;
}

function findLineEnd(body: string, offset: number): number {
  const lineFeedIndex = body.indexOf('\n', offset);
  return lineFeedIndex === -1 ? body.length : lineFeedIndex;
}
