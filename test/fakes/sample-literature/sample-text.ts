import type { Genre } from '@/domain/genre';
import type { LiteraryTechnique } from '@/domain/literature/literary-technique';

/** A `quote` stands for its first occurrence in the body. List quotes in reading order. */
export interface SampleText {
  id: string;
  title: string;
  genre: Genre;
  introduction: string;
  /** Paragraphs or stanzas. */
  blocks: string[];
  /** When true, each block is one slot of the genre's skeleton. */
  hasSkeleton: boolean;
  annotations: [quote: string, technique: LiteraryTechnique, note: string][];
  glosses: [quote: string, meaning: string][];
}
