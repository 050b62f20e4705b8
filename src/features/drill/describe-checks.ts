import { josa } from 'es-hangul';
import type { TFunction } from 'i18next';

import type { CheckResult } from '@/domain/drills/check-result';

export interface CheckMessage {
  message: string;
  passed: boolean;
}

/** Returns the quoted `phrases`, and the Korean object particle that fits the last of them. */
function getPhraseValues(phrases: readonly string[]): Record<'phrases' | 'objectParticle', string> {
  return {
    phrases: phrases.map((phrase) => `‘${phrase}’`).join(', '),
    objectParticle: josa.pick(phrases.at(-1) ?? '', '을/를'),
  };
}

function describeCheck(
  t: TFunction,
  result: Exclude<CheckResult, { kind: 'mustContain' }>,
): string {
  const outcome = result.passed ? 'passed' : 'failed';
  switch (result.kind) {
    case 'mustNotContain':
      return t(`drill.check.mustNotContain.${outcome}`, getPhraseValues([result.phrase]));
    case 'mustNotCombine':
      return t(`drill.check.mustNotCombine.${outcome}`, getPhraseValues(result.phrases));
    case 'mustNotRepeat': {
      const { phrase, maxCount } = result;
      const key = !result.passed && maxCount === 1 ? 'failedOnce' : outcome;
      return t(`drill.check.mustNotRepeat.${key}`, { ...getPhraseValues([phrase]), maxCount });
    }
    case 'maxLength':
    case 'minSentences':
      return t(`drill.check.${result.kind}.${outcome}`, {
        limit: result.limit,
        actual: result.actual,
      });
    default:
      return t(`drill.check.${result.kind}`);
  }
}

/** All `mustContain` results share one message. */
function describeKeywords(t: TFunction, results: readonly CheckResult[]): CheckMessage {
  const missingPhrases = results.flatMap((result) =>
    result.kind === 'mustContain' && !result.passed ? [result.phrase] : [],
  );
  const passed = missingPhrases.length === 0;
  const message = passed
    ? t('drill.check.mustContain.passed')
    : t('drill.check.mustContain.failed', getPhraseValues(missingPhrases));
  return { message, passed };
}

/** Converts the `results` of one grade to the learner's messages, failures first. */
export function describeChecks(t: TFunction, results: readonly CheckResult[]): CheckMessage[] {
  const messages = results
    .filter((result) => result.kind !== 'mustContain')
    .map((result) => ({ message: describeCheck(t, result), passed: result.passed }));
  return [...messages, describeKeywords(t, results)].sort(
    (first, second) => Number(first.passed) - Number(second.passed),
  );
}
