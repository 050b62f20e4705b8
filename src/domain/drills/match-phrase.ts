import { splitForms, stripMarkers } from './check-entry';
import { conjugateStem } from './conjugate-stem';

const WORD_START = '(?<![가-힣])';
const WORD_END = '(?![가-힣])';

/** The syllables of endings, particles and the auxiliaries 있다 and 주다. Any other starts a new word. */
const ENDING_SYLLABLES =
  '[가거게겠고과구군기긴길까나냐네는니다답더던데도든라러려로록를만며면므서세셔셨습시신실십아았야어었에였오요으은을음의이인있자잖죠주준줄줍줘줬지진질]*';

const PARTICLE =
  '(?:들|[이가은는을를의에도만과와로나서써요랑께]|으로|에게|한테|부터|까지|마다|보다|처럼|조차|밖에)';
const COPULA_OR_LIGHT_VERB =
  '(?:[이인일임입였예하한할함합해했되된될됨됩돼됐]|시[키킨킬킵켜켰]|드[리린릴립려렸])';
const NOUN_SUFFIX = `(?:다|${PARTICLE}{0,3}|${COPULA_OR_LIGHT_VERB}${ENDING_SYLLABLES})`;

/** Forms that may start inside a word: marked with `~`, several words, or a suffix verb. */
const ATTACHED_FORM = /^~| |^(?:되|시키|당하|드리).*-$/;

function allowSpaces(text: string): string {
  return Array.from(text.replaceAll(' ', ''), (character) =>
    character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'),
  ).join(' *');
}

const inflectionPatterns = new Map<string, string>();

function getInflectionPattern(stem: string): string {
  const pattern = inflectionPatterns.get(stem) ?? conjugateStem(stem).map(allowSpaces).join('|');
  inflectionPatterns.set(stem, pattern);
  return pattern;
}

function buildFormPattern(form: string): string {
  const text = stripMarkers(form);
  if (!form.endsWith('-')) return allowSpaces(text);

  // Conjugation changes at most the last two syllables: 모르 → 몰라.
  const stemIndex = text.search(/[가-힣]{1,2}$/);
  const prefixPattern = stemIndex > 0 ? `${allowSpaces(text.slice(0, stemIndex))} *` : '';
  return `${prefixPattern}(?:${getInflectionPattern(text.slice(stemIndex))})`;
}

function buildSuffixPattern(form: string): string {
  if (!/[가-힣-]$/.test(form)) return '';
  if (form.endsWith('-')) return ENDING_SYLLABLES + WORD_END;
  // One syllable plus a particle is usually another word: 본 and 본인, 각 and 각도.
  return form.length === 1 ? WORD_END : NOUN_SUFFIX + WORD_END;
}

/** Tests whether any form of `term` occurs in `text`, also inside a longer word. */
export function containsTerm(text: string, term: string): boolean {
  return new RegExp(splitForms(term).map(buildFormPattern).join('|'), 'i').test(text);
}

/** Counts the occurrences of any form of `term` in `text` that are not part of another word. */
export function countWordMatches(text: string, term: string): number {
  const formPatterns = splitForms(term).map((form) => {
    const prefixPattern = ATTACHED_FORM.test(form) ? '' : WORD_START;
    return prefixPattern + buildFormPattern(form) + buildSuffixPattern(form);
  });
  return text.match(new RegExp(formPatterns.join('|'), 'gi'))?.length ?? 0;
}

/** A run too long to be one word, in which any syllable may start a word. */
const UNSPACED_RUN = /[가-힣]{11,}/g;

/** Reinserts the spaces of `source` that `answer` omits, so that joined words hide no phrase. */
export function restoreSpaces(answer: string, source: string): string {
  let restoredAnswer = answer.replace(UNSPACED_RUN, (run) => [...run].join(' '));
  for (const [, word, nextCharacter] of source.matchAll(/(\S+) (?=(\S))/g)) {
    restoredAnswer = restoredAnswer
      .split(`${word}${nextCharacter}`)
      .join(`${word} ${nextCharacter}`);
  }
  return restoredAnswer;
}
