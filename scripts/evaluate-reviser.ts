import { getStyleRules } from '@/catalog/style-rules';
import { createStyleChecker } from '@/domain/style/create-style-checker';
import { splitSentences } from '@/domain/text/split-sentences';

import { type EvaluationData, loadEvaluationData } from './evaluation/load-evaluation-data';
import {
  computeFlagRates,
  scoreLabelledCases,
  scoreStylePairs,
  type Share,
} from './evaluation/score-flags';
import { scoreSplitting } from './evaluation/score-splitting';

const LABEL_WIDTH = 60;

function formatShare({ count, total }: Share): string {
  return `${((100 * count) / total).toFixed(1)}% (${count} of ${total})`;
}

function printRow(label: string, value: string | number): void {
  console.log(`${label.padEnd(LABEL_WIDTH)}${value}`);
}

function printWordingScores({ stylePairs, labelledCases, proseTexts }: EvaluationData): void {
  const wordingRules = getStyleRules().filter((rule) => rule.category !== 'long');
  const replacingRules = wordingRules.filter(({ patterns }) =>
    patterns.some(({ replacement }) => replacement !== null),
  );
  printRow('Wording rules', wordingRules.length);
  printRow('Wording rules with a replacement', replacingRules.length);

  const { findFlags } = createStyleChecker(wordingRules);
  const { flaggedBefore, fewerFlagsAfter } = scoreStylePairs(stylePairs, findFlags);
  printRow('Pairs with a wording flag in "before"', formatShare(flaggedBefore));
  printRow('Pairs with fewer wording flags in "after"', formatShare(fewerFlagsAfter));

  const { flaggedPositives, flaggedNegatives } = scoreLabelledCases(labelledCases, findFlags);
  printRow('Positive labelled cases flagged', formatShare(flaggedPositives));
  printRow('Negative labelled cases flagged', formatShare(flaggedNegatives));

  for (const [register, flagRate] of computeFlagRates(proseTexts, findFlags)) {
    printRow(`Wording flags per 1,000 characters, ${register}`, flagRate.toFixed(2));
  }
}

function printSplittingScores({ splitCases }: EvaluationData): void {
  const { exactMatch, f1, normalizedF1 } = scoreSplitting(splitCases, (text) =>
    splitSentences(text).map(({ start, end }) => text.slice(start, end)),
  );
  printRow('Splitting, exact match', exactMatch.toFixed(4));
  printRow('Splitting, F1', f1.toFixed(4));
  printRow('Splitting, normalized F1', normalizedF1.toFixed(4));
}

const [dataDirectory, ...extraArguments] = process.argv.slice(2);
if (dataDirectory === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run evaluate:reviser -- DIRECTORY');
  process.exit(2);
}

try {
  const evaluationData = loadEvaluationData(dataDirectory);
  printWordingScores(evaluationData);
  printSplittingScores(evaluationData);
} catch (error) {
  console.error(`Cannot evaluate ${dataDirectory}: ${String(error)}`);
  process.exitCode = 1;
}
