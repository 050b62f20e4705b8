import path from 'node:path';

import * as z from 'zod/mini';

import { readJsonLines } from './read-json-lines';

const splitCaseSchema = z.object({ text: z.string(), sentences: z.array(z.string()) });
const stylePairSchema = z.object({ before: z.string(), after: z.string() });
const proseTextSchema = z.object({ register: z.string(), text: z.string() });
const labelledCaseSchema = z.union([
  z.object({ text: z.string(), category: z.null() }),
  z.object({ text: z.string(), category: z.string(), span: z.string() }),
]);

export type SplitCase = z.infer<typeof splitCaseSchema>;
export type StylePair = z.infer<typeof stylePairSchema>;
export type ProseText = z.infer<typeof proseTextSchema>;
export type LabelledCase = z.infer<typeof labelledCaseSchema>;

export interface EvaluationData {
  splitCases: SplitCase[];
  stylePairs: StylePair[];
  proseTexts: ProseText[];
  labelledCases: LabelledCase[];
}

export function loadEvaluationData(directory: string): EvaluationData {
  return {
    splitCases: readJsonLines(path.join(directory, 'sentence-split.jsonl'), splitCaseSchema),
    stylePairs: readJsonLines(path.join(directory, 'style-pairs.jsonl'), stylePairSchema),
    proseTexts: readJsonLines(path.join(directory, 'prose.jsonl'), proseTextSchema),
    labelledCases: readJsonLines(path.join(directory, 'labelled-cases.jsonl'), labelledCaseSchema),
  };
}
