import { splitForms } from './check-entry';
import { getReferenceAnswers, type Drill } from './drill';
import { extractLetters, extractWords } from './extract-words';

/** Conjoining and compatibility jamo, except U+318D, which serves as a middle dot. */
const JAMO = /[\u1100-\u11FF\u3131-\u318C]/;

const BARE_ENDINGS = /^(?:이?다|요)*$/;
const LIGHT_PREDICATES = /^(?:[이한했있]?다|[입합]니다|했습니다|이에요|[예해]요|했어요)*$/;

/** Bare keywords plus a predicate are a sentence from this share of a reference answer's length. */
const MIN_TERSE_ANSWER_RATIO = 0.75;

/** Words of 2 or more characters twice in a row, or one syllable four times in a row. */
const REPETITION = /(?<!\S)(\S.+?) \1(?!\S)|([가-힣])\2{3}/g;

export function hasStrayJamo(answer: string): boolean {
  return JAMO.test(answer);
}

function removeKeywords({ checks }: Drill, letters: string): string {
  return checks.mustContain
    .flatMap(splitForms)
    .map(extractLetters)
    .sort((first, second) => second.length - first.length)
    .reduce((remainder, keyword) => remainder.replaceAll(keyword, ''), letters);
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

/** Tests for an immediate repetition that no text of `drill` has, unlike 한 장 한 장. */
export function hasRepetition(drill: Drill, answer: string): boolean {
  const drillTexts = [drill.source, ...getReferenceAnswers(drill)].map(extractLetters);
  const repetitions = extractWords(answer).join(' ').match(REPETITION) ?? [];
  return repetitions
    .map(extractLetters)
    .some((repetition) => !drillTexts.some((text) => text.includes(repetition)));
}
