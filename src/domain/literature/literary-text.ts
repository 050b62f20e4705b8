import * as z from 'zod/mini';

import { GENRES } from '@/domain/genre';
import { SLOT_KEYS } from '@/domain/skeleton';

import { LITERARY_TECHNIQUES } from './literary-technique';

const nonEmptyString = z.string().check(z.minLength(1));
const bodyOffset = z.int().check(z.nonnegative());

export const spanSchema = z.object({ start: bodyOffset, end: bodyOffset });

export const annotationSchema = z.extend(spanSchema, {
  technique: z.enum(LITERARY_TECHNIQUES),
  note: nonEmptyString,
});

export const glossSchema = z.extend(spanSchema, { meaning: nonEmptyString });

export const slotStartSchema = z.object({ slotKey: z.enum(SLOT_KEYS), start: bodyOffset });

export const literaryTextMetadataSchema = z.object({
  id: nonEmptyString,
  title: nonEmptyString,
  authorLabel: nonEmptyString,
  /** `null` for a text that is attributed to nobody. */
  authorDeathYear: z.nullable(z.int()),
  publishedYear: z.nullable(z.int()),
  genre: z.enum(GENRES),
  /** The result of `countCharacters` for the body. */
  characterCount: z.int(),
  /** A substring of the body. It can contain line feeds. */
  openingSentence: nonEmptyString,
  /** The techniques that the annotations use, the most frequent first. */
  techniques: z.array(z.enum(LITERARY_TECHNIQUES)),
  hasSkeleton: z.boolean(),
  /** The GitHub repository (`owner/name`) and the file that hold the transcription. */
  source: z.object({ repository: nonEmptyString, path: nonEmptyString }),
});

export const literaryTextSchema = z.extend(literaryTextMetadataSchema, {
  body: nonEmptyString,
  introduction: nonEmptyString,
  /** Sorted and disjoint. Each lies inside one span of `splitBodyBlocks`. */
  annotations: z.array(annotationSchema),
  /** Sorted and disjoint. A gloss can overlap an annotation. */
  glosses: z.array(glossSchema),
  /** Empty, or every slot of the genre in order. Each starts a line, the first at offset 0. */
  slotStarts: z.array(slotStartSchema),
});

export type Annotation = z.infer<typeof annotationSchema>;
export type Gloss = z.infer<typeof glossSchema>;
export type SlotStart = z.infer<typeof slotStartSchema>;
export type LiteraryTextMetadata = z.infer<typeof literaryTextMetadataSchema>;
export type LiteraryText = z.infer<typeof literaryTextSchema>;
