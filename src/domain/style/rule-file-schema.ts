import * as z from 'zod/mini';

import { DRILL_TECHNIQUES } from '@/domain/drills/drill-technique';

const textSchema = z.string().check(z.minLength(1));

/** Maps each word to its replacement, or to null if the rule gives only a direction. */
const wordListSchema = z.optional(z.record(textSchema, z.nullable(textSchema)));

const descriptionShape = {
  id: z.string().check(z.regex(/^[a-z]+(-[a-z]+)*$/)),
  title: textSchema,
  explanation: textSchema,
  hint: textSchema,
  example: z.strictObject({ before: textSchema, after: textSchema }),
  technique: z.enum(DRILL_TECHNIQUES),
};

const ruleDefinitionSchema = z.strictObject({
  ...descriptionShape,
  minOccurrences: z.optional(z.int().check(z.minimum(2))),
  patterns: z.optional(
    z.array(z.strictObject({ source: textSchema, replacement: z.optional(textSchema) })),
  ),
  nouns: wordListSchema,
  verbs: wordListSchema,
  phrases: wordListSchema,
  /** Maps each text that the rule flags to the text after its replacement, or to null. */
  matches: z
    .record(textSchema, z.nullable(textSchema))
    .check(z.refine((matches) => Object.keys(matches).length > 0, 'matches must not be empty')),
  nonMatches: z.array(textSchema).check(z.minLength(1)),
});

export const ruleFileSchema = z.strictObject({
  category: z.enum(['translationese', 'bureaucratic', 'hedge']),
  rules: z.array(ruleDefinitionSchema),
});

export const longSentenceRuleSchema = z.strictObject({
  ...descriptionShape,
  category: z.literal('long'),
  maxLength: z.int().check(z.positive()),
});

/** Maps each fragment name to a regular expression, or to a list of alternatives. */
export const fragmentsSchema = z.record(textSchema, z.union([textSchema, z.array(textSchema)]));

export type RuleDefinition = z.infer<typeof ruleDefinitionSchema>;
export type RuleFile = z.infer<typeof ruleFileSchema>;
export type Fragments = z.infer<typeof fragmentsSchema>;
