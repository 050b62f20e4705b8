import { assemble, combineCharacter, disassemble, disassembleCompleteCharacter } from 'es-hangul';

import { listInfinitives } from '@/domain/text/stem-forms';

/** The written 아/어 forms that are not the last of `listInfinitives`, by the end of the stem. */
const INFINITIVE_EXCEPTIONS = Object.entries({
  되: '되어',
  두: '두어',
  놓: '놓아',
  걷: '걷어',
  따르: '따라',
  이르: '이르러',
});
const PAST_FORM = /^(?:하였|되었|[했됐졌켰웠])/;
const INFINITIVE_FORM = /^(?:하여|되어|[해돼져켜워])/;
const PRESENT_DECLARATIVE_ENDING = /^[다단답대]/;
/** The endings that take 으 after a consonant: 받으면, 받으세요. */
const EU_ENDING = /^(?:[면며니려러라므시세셔셨십신실]|나(?!요))/;
/** The endings before which a stem loses its ㄹ: 여는, 여세요. */
const RIEUL_DROPPING_ENDING = /^[는니나네냐느시세셔셨십신실]/;

function splitLastSyllable(text: string): {
  choseong: string;
  jungseong: string;
  jongseong: string;
} {
  const jamo = disassembleCompleteCharacter(text.slice(-1));
  if (jamo === undefined) throw new RangeError(`text must end in a Hangul syllable, got "${text}"`);
  return jamo;
}

function setFinalConsonant(text: string, jongseong: string): string {
  const { choseong, jungseong } = splitLastSyllable(text);
  return text.slice(0, -1) + combineCharacter(choseong, jungseong, jongseong);
}

function getInfinitive(stem: string): string {
  for (const [stemEnd, infinitive] of INFINITIVE_EXCEPTIONS) {
    if (stem.endsWith(stemEnd)) return stem.slice(0, -stemEnd.length) + infinitive;
  }
  // Conjugation changes at most the last two syllables: 다르 → 달라.
  return stem.replace(/[가-힣]{1,2}$/, (stemEnd) => {
    const stemJamo = disassemble(stemEnd);
    return assemble([...(listInfinitives(stemJamo).at(-1) ?? stemJamo)]);
  });
}

/** Returns the form of `stem` that ends in a vowel: 받 → 받으, 열 → 여, 쉽 → 쉬우. */
function getOpenStem(stem: string): string {
  const { jongseong } = splitLastSyllable(stem);
  if (jongseong === '' || jongseong === 'ㄹ') return setFinalConsonant(stem, '');
  return stem.endsWith('쉽') ? `${setFinalConsonant(stem, '')}우` : `${stem}으`;
}

/** Attaches an ending whose first consonant, `jongseong`, merges into the stem: -ㄴ다, -ㅂ니다. */
function attachMergedEnding(stem: string, jongseong: string, rest: string): string {
  const stemJongseong = splitLastSyllable(stem).jongseong;
  if (stemJongseong === 'ㄹ' && jongseong === 'ㅁ') return setFinalConsonant(stem, 'ㄹㅁ') + rest;
  if (stemJongseong !== '' && stemJongseong !== 'ㄹ') {
    if (jongseong === 'ㅂ' && rest.startsWith('니')) return `${stem}습${rest}`;
    if (jongseong === 'ㄴ' && PRESENT_DECLARATIVE_ENDING.test(rest)) return `${stem}는${rest}`;
  }
  return setFinalConsonant(getOpenStem(stem), jongseong) + rest;
}

/**
 * Conjugates `stem` with the tense, politeness and ending of `modelForm`.
 *
 * `modelForm` is a form of a verb in 하다, 되다, 지다, 키다 or 우다, from the last syllable of its
 * stem on: `conjugateVerb('받', '하였습니다')` is 받았습니다. `stem` is regular, or ends in ㄹ,
 * 르 or 쉽.
 */
export function conjugateVerb(stem: string, modelForm: string): string {
  if (PAST_FORM.test(modelForm)) {
    return setFinalConsonant(getInfinitive(stem), 'ㅆ') + modelForm.replace(PAST_FORM, '');
  }
  if (INFINITIVE_FORM.test(modelForm)) {
    const form = getInfinitive(stem) + modelForm.replace(INFINITIVE_FORM, '');
    return form.replace(/되어요$/, '돼요');
  }

  const { jongseong } = splitLastSyllable(modelForm.charAt(0));
  const rest = modelForm.slice(1);
  if (jongseong !== '') return attachMergedEnding(stem, jongseong, rest);
  const isRieulStem = splitLastSyllable(stem).jongseong === 'ㄹ';
  const needsOpenStem = (isRieulStem ? RIEUL_DROPPING_ENDING : EU_ENDING).test(rest);
  return (needsOpenStem ? getOpenStem(stem) : stem) + rest;
}
