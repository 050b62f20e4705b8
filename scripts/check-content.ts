import * as z from 'zod/mini';

import { DRILL_TECHNIQUES } from '@/domain/drills/drill-technique';

import { checkModelAnswerStyle } from './content-checks/check-model-answer-style';
import { checkDrillFields } from './content-checks/check-drill-fields';
import { checkDrillGrading } from './content-checks/check-drill-grading';
import { checkDrillSequence } from './content-checks/check-drill-sequence';
import { findNearDuplicates } from './content-checks/find-near-duplicates';
import { loadDrillFile } from './content-checks/load-drill-file';

const parsedArguments = z.array(z.enum(DRILL_TECHNIQUES)).safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error(`Usage: npm run check:content -- [${DRILL_TECHNIQUES.join(' | ')}] ...`);
  process.exit(2);
}

const techniques = parsedArguments.data.length > 0 ? parsedArguments.data : DRILL_TECHNIQUES;
const files = [...new Set(techniques)].map(loadDrillFile);
const drills = files.flatMap((file) => file.drills);
const errors = [
  ...files.flatMap((file) => [...file.errors, ...checkDrillSequence(file.technique, file.drills)]),
  ...drills.flatMap((drill) =>
    [...checkDrillFields(drill), ...checkDrillGrading(drill), ...checkModelAnswerStyle(drill)].map(
      (error) => `${drill.id}: ${error}`,
    ),
  ),
  ...findNearDuplicates(drills),
];

for (const error of errors) console.error(error);
console.log(`Checked ${drills.length} drills: ${errors.length} errors`);
process.exitCode = errors.length === 0 ? 0 : 1;
