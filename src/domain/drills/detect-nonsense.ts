import { splitForms } from './check-entry';
import { getReferenceAnswers, type Drill } from './drill';
import { extractLetters, extractWords } from './extract-words';
import { collectBigrams, countSharedBigrams } from './letter-bigrams';

/** Conjoining and compatibility jamo, except U+318D, which serves as a middle dot. */
const JAMO = /[\u1100-\u11FF\u3131-\u318C]/;

const BARE_ENDINGS = /^(?:(?:이?다|요)*|(?:입니다|이에요|예요){2,})$/;
const LIGHT_PREDICATES = /^(?:[이한했있]?다|[입합]니다|했습니다|이에요|[예해]요|했어요)*$/;

/** Bare keywords plus a predicate are a sentence from this share of a reference answer's length. */
const MIN_TERSE_ANSWER_RATIO = 0.75;

/** Words of 2 or more characters twice in a row, or one syllable four times in a row. */
const REPETITION = /(?<!\S)(\S.+?) \1(?!\S)|([가-힣])\2{3}/g;

/** What may follow an item of a list, unlike a case particle. */
const LIST_SEPARATOR = '(?:[와과]|이?랑|하고| ?(?:이?다|입니다|이에요|예요))? ';

/** Bigrams of sentence endings, which unrelated sentences share. */
const ENDING_BIGRAM = /[다요]|[습입합]니/;

const MIN_OVERLAP = 0.1;

/** Below this count a good rewrite can have no overlap, so a low one alone proves nothing. */
const LONG_TEXT_BIGRAM_COUNT = 30;

export function hasStrayJamo(answer: string): boolean {
  return JAMO.test(answer);
}

function listDrillTexts(drill: Drill): string[] {
  return [drill.source, ...getReferenceAnswers(drill)];
}

/** Returns the letters of every `mustContain` form, longest first. */
function listKeywords({ checks }: Drill): string[] {
  return checks.mustContain
    .flatMap(splitForms)
    .map(extractLetters)
    .sort((first, second) => second.length - first.length);
}

function removeKeywords(drill: Drill, text: string): string {
  return listKeywords(drill).reduce(
    (letters, keyword) => letters.replaceAll(keyword, ''),
    extractLetters(text),
  );
}

function collectContentBigrams(drill: Drill, text: string): Set<string> {
  const bigrams = [...collectBigrams(removeKeywords(drill, text))];
  return new Set(bigrams.filter((bigram) => !ENDING_BIGRAM.test(bigram)));
}

/** Tests whether `text` starts with `mustContain.length` keywords that have no case particle. */
function startsWithKeywordRun(drill: Drill, text: string): boolean {
  const keywordPatterns = listKeywords(drill).map((keyword) => [...keyword].join(' ?'));
  const itemPattern = `(?:${keywordPatterns.join('|')})${LIST_SEPARATOR}`;
  const runPattern = new RegExp(`^(?:${itemPattern}){${drill.checks.mustContain.length}}`);
  return runPattern.test(`${extractWords(text).join(' ')} `);
}

/** Tests whether `answer` only lists the `mustContain` words of `drill`. */
export function isKeywordList(drill: Drill, answer: string): boolean {
  const words = extractWords(answer);
  const letters = words.join('');
  const remainder = removeKeywords(drill, letters);
  if (BARE_ENDINGS.test(remainder)) return true;

  const referenceLengths = getReferenceAnswers(drill).map((text) => extractLetters(text).length);
  const isTerse = letters.length < Math.min(...referenceLengths) * MIN_TERSE_ANSWER_RATIO;
  const remainderBeforePredicate = removeKeywords(drill, words.slice(0, -1).join(''));
  return (
    isTerse && (LIGHT_PREDICATES.test(remainder) || BARE_ENDINGS.test(remainderBeforePredicate))
  );
}

/**
 * Tests whether the wording around the keywords of `answer` is unrelated to `drill`. The overlap is
 * the count of bigrams shared with the drill's texts, relative to the longer of `answer` and the
 * shortest of those texts, so both added and omitted content lower it.
 */
export function hasUnrelatedContent(drill: Drill, answer: string): boolean {
  const drillTexts = listDrillTexts(drill);
  const textBigrams = drillTexts.map((text) => collectContentBigrams(drill, text));
  const drillBigrams = new Set(textBigrams.flatMap((bigrams) => [...bigrams]));
  const answerBigrams = collectContentBigrams(drill, answer);
  const shortestTextSize = Math.min(...textBigrams.map(({ size }) => size));
  const bigramCount = Math.max(answerBigrams.size, shortestTextSize, 1);
  const overlap = countSharedBigrams(answerBigrams, drillBigrams) / bigramCount;

  const hasNewKeywordRun =
    startsWithKeywordRun(drill, answer) &&
    !drillTexts.some((text) => startsWithKeywordRun(drill, text));
  return overlap < MIN_OVERLAP && (hasNewKeywordRun || bigramCount >= LONG_TEXT_BIGRAM_COUNT);
}

/** Tests whether `answer` is a text of `drill` cut off in mid-sentence, with no final mark. */
export function isTruncated(drill: Drill, answer: string): boolean {
  return (
    /[가-힣]$/.test(answer) && listDrillTexts(drill).some((text) => text.startsWith(`${answer} `))
  );
}

/** Tests for an immediate repetition that no text of `drill` has, unlike 한 장 한 장. */
export function hasRepetition(drill: Drill, answer: string): boolean {
  const drillTexts = listDrillTexts(drill).map(extractLetters);
  const repetitions = extractWords(answer).join(' ').match(REPETITION) ?? [];
  return repetitions
    .map(extractLetters)
    .some((repetition) => !drillTexts.some((text) => text.includes(repetition)));
}
