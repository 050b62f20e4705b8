import { assemble, disassemble } from 'es-hangul';

import {
  applyRules,
  type JamoRule,
  listInfinitives,
  listStemVariants,
} from '@/domain/text/stem-forms';

/** Forms that only 이다, 아니다 and the honorific 시 have: 것이에요, 상태예요, 상태다, 오세요. */
const COPULA_AND_HONORIFIC_RULES: readonly JamoRule[] = [
  [/[ㅇㄴ]ㅣ$/, '$&ㅇㅔㅇㅛ'],
  [/[ㅇㄴ]ㅣ$/, '$&ㅇㅑ'],
  [/[ㅇㄴ]ㅣ$/, '$&ㄹㅏ'],
  [/ㅇㅣ$/, 'ㅇㅖㅇㅛ'],
  // The passives 보이다, 쓰이다, 모이다, 짜이다 and 차이다 do not shorten to their active verbs.
  [/(?<=[ㅏ-ㅣ])(?<![ㅂㅁ]ㅗ|ㅆㅡ|[ㅉㅊ]ㅏ)ㅇㅣ$/, 'ㄷㅏ'],
  [/ㅅㅣ$/, 'ㅅㅔㅇㅛ'],
];

/** Endings that fuse with a stem that ends in a vowel: 쓰 → 쓴, 쓸, 씀, 씁니다. */
const FUSED_ENDINGS = ['ㄴ', 'ㄹ', 'ㅁ', 'ㅂ니', 'ㅂ시'];

/** Endings that replace the final ㄹ of a stem: 만들 → 만든, 만듭니다, 만드는. */
const RIEUL_DELETION_RULES = ['ㄴ', 'ㄹ', 'ㄻ', 'ㅂ니', 'ㅂ시', ...'는니네세시셨셔신실십'].map(
  (ending): JamoRule => [/ㄹ$/, disassemble(ending)],
);

/** First syllables of the endings that follow a stem, by the kind of stem. */
const ENDINGS_OF_ANY_STEM = '다답고지진질게기긴길겠는던더도자죠네니나냐거든잖구군느듯';
const ENDINGS_OF_VOWEL_STEM = '며면므려러니는네세시셨셔신실십';
const ENDINGS_OF_CONSONANT_STEM = '습으은을음며면므려러';

function appendEndings(stemJamo: string, endings: Iterable<string>): string[] {
  return Array.from(endings, (ending) => stemJamo + disassemble(ending));
}

function listEndings(stemJamo: string): Iterable<string> {
  return /[ㅏ-ㅣ]$/.test(stemJamo)
    ? [...FUSED_ENDINGS, ...ENDINGS_OF_VOWEL_STEM]
    : ENDINGS_OF_CONSONANT_STEM;
}

/**
 * Returns the prefixes with which the inflected forms of `stem` (Hangul syllables) start:
 * 쓰 → 쓰고, 쓴, 씁니, 써, 썼, .... There is no dictionary, so a few of them are not words.
 */
export function conjugateStem(stem: string): string[] {
  const stemJamo = disassemble(stem);
  const prefixes = [
    ...appendEndings(stemJamo, ENDINGS_OF_ANY_STEM),
    ...listStemVariants(stemJamo).flatMap((variant) =>
      appendEndings(variant, listEndings(variant)),
    ),
    ...applyRules(stemJamo, RIEUL_DELETION_RULES),
    ...applyRules(stemJamo, COPULA_AND_HONORIFIC_RULES),
    ...listInfinitives(stemJamo).flatMap((infinitive) => [infinitive, `${infinitive}ㅆ`]),
  ];
  return [...new Set(prefixes)].map((prefix) => assemble([...prefix]));
}
