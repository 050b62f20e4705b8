import * as z from 'zod/mini';

import { DRILL_TECHNIQUES } from './drill-technique';

const textSchema = z.string().check(z.minLength(1));
const limitSchema = z.nullable(z.int().check(z.positive()));

export const drillSchema = z.strictObject({
  id: textSchema,
  technique: z.enum(DRILL_TECHNIQUES),
  difficulty: z.literal([1, 2, 3]),
  source: textSchema,
  modelAnswer: textSchema,
  alternativeAnswers: z.array(textSchema).check(z.minLength(2)),
  explanation: textSchema,
  checks: z.strictObject({
    mustContain: z.array(textSchema).check(z.minLength(2)),
    mustNotContain: z.array(textSchema),
    maxLength: limitSchema,
    minSentences: limitSchema,
  }),
});

export type Drill = z.infer<typeof drillSchema>;

/** Returns the model answer followed by the alternative answers. */
export function getReferenceAnswers(drill: Drill): string[] {
  return [drill.modelAnswer, ...drill.alternativeAnswers];
}
