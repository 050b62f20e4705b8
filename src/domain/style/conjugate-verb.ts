import { combineCharacter, disassembleCompleteCharacter } from 'es-hangul';

/** The -아/어 forms that the regular rules do not give, by the end of the stem. */
const IRREGULAR_INFINITIVES = Object.entries({
  하: '해',
  되: '되어',
  두: '두어',
  따르: '따라',
  다르: '달라',
  이르: '이르러',
  쉽: '쉬워',
});

const CONTRACTED_VOWELS: Partial<Record<string, string>> = {
  ㅣ: 'ㅕ',
  ㅗ: 'ㅗㅏ',
  ㅜ: 'ㅜㅓ',
  ㅡ: 'ㅓ',
};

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
  for (const [stemEnd, infinitive] of IRREGULAR_INFINITIVES) {
    if (stem.endsWith(stemEnd)) return stem.slice(0, -stemEnd.length) + infinitive;
  }
  const { choseong, jungseong, jongseong } = splitLastSyllable(stem);
  if (jongseong !== '') return stem + (jungseong === 'ㅏ' || jungseong === 'ㅗ' ? '아' : '어');
  // A compound vowel, such as ㅟ in 쉬다, comes as two jamo and does not contract.
  if (jungseong.length > 1) return `${stem}어`;
  return stem.slice(0, -1) + combineCharacter(choseong, CONTRACTED_VOWELS[jungseong] ?? jungseong);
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
 * stem on: `conjugateVerb('받', '하였습니다')` is 받았습니다. `stem` is regular, ends in ㄹ, or is
 * in `IRREGULAR_INFINITIVES`.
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
