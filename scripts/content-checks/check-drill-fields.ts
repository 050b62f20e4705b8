import { splitForms, splitTerms } from '@/domain/drills/check-entry';
import { getReferenceAnswers, type Drill } from '@/domain/drills/drill';
import { extractLetters } from '@/domain/drills/extract-words';
import { countCharacters } from '@/domain/text/count-characters';
import { normalizeText } from '@/domain/text/normalize-text';

/** Characters that a more polite ending adds: 했다 → 했습니다. */
const POLITENESS_MARGIN = 2;

/** Text with an optional leading `~`, and a trailing `~` or a `-` after a syllable. */
const VALID_FORM = /^~?[^~+*\\\s-](?:[^~+*\\]*[^~+*\\\s-])?(?:~|(?<=[가-힣])-)?$/;

function checkEntrySyntax({ checks }: Drill): string[] {
  return [...checks.mustContain, ...checks.mustNotContain.flatMap(splitTerms)]
    .flatMap(splitForms)
    .filter((form) => !VALID_FORM.test(form) || /[ㄱ-ㅣ]|- /.test(form))
    .map((form) => `form "${form}" has invalid syntax; see docs/drills.md`);
}

function checkLimits({ technique, modelAnswer, checks }: Drill): string[] {
  const errors: string[] = [];
  if (technique === 'compression' && checks.maxLength === null) {
    errors.push('a compression drill needs maxLength');
  }
  if (technique === 'splitting' && (checks.minSentences ?? 0) < 2) {
    errors.push('a splitting drill needs minSentences of 2 or more');
  }
  const minLimit = countCharacters(modelAnswer) + POLITENESS_MARGIN;
  if (checks.maxLength !== null && checks.maxLength < minLimit) {
    errors.push(`maxLength must be at least ${minLimit} to fit a polite ending`);
  }
  return errors;
}

/** Checks the constraints on one drill that need no grading. */
export function checkDrillFields(drill: Drill): string[] {
  const errors = [...checkEntrySyntax(drill), ...checkLimits(drill)];
  const answers = getReferenceAnswers(drill);
  if (new Set(answers.map(extractLetters)).size < answers.length) {
    errors.push('modelAnswer and alternativeAnswers must differ in wording');
  }
  if (drill.explanation.includes('\n')) errors.push('explanation must be one line');
  const json = JSON.stringify(drill);
  if (normalizeText(json) !== json) errors.push('text must be NFC with plain spaces');
  return errors;
}
