import { countCharacters } from '@/domain/text/count-characters';
import { normalizeText } from '@/domain/text/normalize-text';
import { splitSentences } from '@/domain/text/split-sentences';

import { getDisplayPhrase, splitForms, splitTerms } from './check-entry';
import type { CheckResult } from './check-result';
import {
  hasRepetition,
  hasStrayJamo,
  hasUnrelatedContent,
  isKeywordList,
  isTruncated,
} from './detect-nonsense';
import type { Drill } from './drill';
import { endsAsSentence } from './ends-as-sentence';
import { extractLetters } from './extract-words';
import { containsTerm, countWordMatches, restoreSpaces } from './match-phrase';

export const MAX_ANSWER_LENGTH = 500;

/** Symbols or line breaks between two syllables, which would hide a phrase: 의.해. */
const SYMBOLS_INSIDE_WORD = /(?<=[가-힣])[^\p{L}\p{N} ]+(?=[가-힣])/gu;

export interface Grade {
  passed: boolean;
  /**
   * The checks to show. A check that the source itself meets, such as `noStrayJamo` or a forbidden
   * phrase that the source lacks, is listed only when it fails. `mustContain` is always listed.
   */
  checkResults: CheckResult[];
}

/** Names `term` by the form that `text` uses. */
function getMatchedPhrase(term: string, text: string): string {
  return getDisplayPhrase(
    splitForms(term).find((form) => countWordMatches(text, form) > 0) ?? term,
  );
}

function checkForbiddenEntry(entry: string, text: string): CheckResult {
  const terms = splitTerms(entry);
  const distinctTerms = [...new Set(terms)];
  if (distinctTerms.length > 1) {
    const passed = distinctTerms.some((term) => countWordMatches(text, term) === 0);
    const phrases = distinctTerms.map((term) => getMatchedPhrase(term, text));
    return { kind: 'mustNotCombine', phrases, passed };
  }

  const [term = entry] = terms;
  const phrase = getMatchedPhrase(term, text);
  const maxCount = terms.length - 1;
  const passed = countWordMatches(text, term) <= maxCount;
  return maxCount === 0
    ? { kind: 'mustNotContain', phrase, passed }
    : { kind: 'mustNotRepeat', phrase, maxCount, passed };
}

function checkForbiddenPhrases({ source, checks }: Drill, answer: string): CheckResult[] {
  const spacedAnswer = restoreSpaces(answer.replace(SYMBOLS_INSIDE_WORD, ' '), source);
  return checks.mustNotContain.flatMap((entry) => {
    const result = checkForbiddenEntry(entry, spacedAnswer);
    if (!result.passed) return [result];
    const sourceResult = checkForbiddenEntry(entry, source);
    return sourceResult.passed ? [] : [{ ...sourceResult, passed: true }];
  });
}

function checkRequiredPhrases({ checks }: Drill, answer: string): CheckResult[] {
  return checks.mustContain.map((entry) => ({
    kind: 'mustContain',
    phrase: getDisplayPhrase(entry),
    passed: containsTerm(answer, entry),
  }));
}

function checkLength(limit: number, answer: string): CheckResult {
  const actual = countCharacters(answer);
  return { kind: 'maxLength', limit, actual, passed: actual <= limit };
}

/** Counts the sentences of `answer` as typed. A period after a connective (비가 왔고.) makes none. */
export function countCompleteSentences(answer: string): number {
  const text = normalizeText(answer);
  const sentences = splitSentences(text).map(({ start, end }) => text.slice(start, end));
  return sentences.filter(endsAsSentence).length;
}

function checkSentenceCount(limit: number, answer: string): CheckResult {
  const actual = countCompleteSentences(answer);
  return { kind: 'minSentences', limit, actual, passed: actual >= limit };
}

function findGeneralFailures(drill: Drill, answer: string): CheckResult[] {
  const containsSource = extractLetters(answer).includes(extractLetters(drill.source));
  const isComplete =
    endsAsSentence(answer) && !isTruncated(drill, answer) && !isKeywordList(drill, answer);
  const results: CheckResult[] = [
    { kind: 'rewritesSource', passed: !containsSource },
    { kind: 'noStrayJamo', passed: !hasStrayJamo(answer) },
    { kind: 'completeSentence', passed: isComplete },
    { kind: 'keepsContent', passed: !hasUnrelatedContent(drill, answer) },
    { kind: 'noRepetition', passed: !hasRepetition(drill, answer) },
  ];
  return results.filter(({ passed }) => !passed);
}

/** Grades `answer` as typed. One over `MAX_ANSWER_LENGTH` fails with that check alone. */
export function gradeAnswer(drill: Drill, answer: string): Grade {
  const text = normalizeText(answer).trim();
  const answerLimitResult = checkLength(MAX_ANSWER_LENGTH, text);
  if (!answerLimitResult.passed) return { passed: false, checkResults: [answerLimitResult] };

  const { maxLength, minSentences } = drill.checks;
  const checkResults = [
    ...findGeneralFailures(drill, text),
    ...checkForbiddenPhrases(drill, text),
    ...checkRequiredPhrases(drill, text),
    ...(maxLength === null ? [] : [checkLength(maxLength, text)]),
    ...(minSentences === null ? [] : [checkSentenceCount(minSentences, text)]),
  ];
  return { passed: checkResults.every(({ passed }) => passed), checkResults };
}
