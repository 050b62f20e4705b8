import * as z from 'zod/mini';

import {
  annotationSchema,
  glossSchema,
  literaryTextSchema,
  slotStartSchema,
  spanSchema,
} from '@/domain/literature/literary-text';

/** `hashText` of the span. For a slot start, the span is the line that begins there. */
const hashField = { hash: z.string() };

export const annotationFileSchema = z.strictObject({
  introduction: literaryTextSchema.shape.introduction,
  openingSentence: z.optional(z.extend(spanSchema, hashField)),
  annotations: z.array(z.extend(annotationSchema, hashField)),
  glosses: z.array(z.extend(glossSchema, hashField)),
  slotStarts: z.optional(z.array(z.extend(slotStartSchema, hashField))),
});

export type AnnotationFile = z.infer<typeof annotationFileSchema>;
