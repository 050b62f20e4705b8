import type { Genre } from '@/domain/genre';
import type { Span } from '@/domain/text/span';

const STANZA = /[^\n]+(?:\n[^\n]+)*/g;
const PROSE_PARAGRAPH = /[^\n]+/g;

/** Returns the stanzas of a poem, or the paragraphs of prose, which end at any line feed. */
export function splitBodyBlocks(body: string, genre: Genre): Span[] {
  const blockPattern = genre === 'poem' ? STANZA : PROSE_PARAGRAPH;
  return Array.from(body.matchAll(blockPattern), ({ 0: block, index }) => ({
    start: index,
    end: index + block.length,
  }));
}
