/** A substitution on a stem that is spelled out in jamo. */
export type JamoRule = readonly [pattern: RegExp, replacement: string];

/** Stems that irregular verbs use before a vowel: 어렵 → 어려우, 듣 → 들으, 짓 → 지으. */
const IRREGULAR_STEM_RULES: readonly JamoRule[] = [
  [/(?<!ㅈㅏ|ㅇㅣ|ㅈㅓ|ㅈㅗ|ㅃㅗ|ㅆㅣ|ㅇㅓ|ㅈㅣ|ㄹ)ㅂ$/, 'ㅇㅜ'],
  [/(?<=ㄷㅡ|ㄱㅓ|ㅁㅜ|ㅅㅣ|ㄲㅐㄷㅏ)ㄷ$/, 'ㄹㅇㅡ'],
  [/(?<=ㅈㅣ|ㄴㅏ|ㅇㅣ|ㅂㅜ|ㄱㅡ|ㅈㅓ)ㅅ$/, 'ㅇㅡ'],
  [/(?<=[ㄹㄸㅁㄱ][ㅏㅓ]|ㅑ)ㅎ$/, ''],
];

/** The 아/어 forms of a stem. Every rule that matches applies: 되 → 되어 and 돼. */
const INFINITIVE_RULES: readonly JamoRule[] = [
  [/ㅎㅏ$/, 'ㅎㅏㅇㅕ'],
  [/ㅎㅏ$/, 'ㅎㅐ'],
  [/(?:[ㅏㅑ][ㄱ-ㅎ]+|ㅗ[ㄱ-ㅎ]*)$/, '$&ㅇㅏ'],
  [/(?:[ㅓㅕㅡ][ㄱ-ㅎ]+|[ㅐㅔㅜㅣ][ㄱ-ㅎ]*)$/, '$&ㅇㅓ'],
  [/(?:(?<!ㅎ)ㅏ|[ㅓㅐㅔㅕ])$/, '$&'],
  [/ㅗ$|(?<=ㄴ)ㅗㅎ$/, 'ㅗㅏ'],
  [/ㅜ$/, 'ㅜㅓ'],
  [/ㅗㅣ$/, 'ㅗㅐ'],
  [/(?<=[ㄱ-ㅎ])ㅣ$/, 'ㅕ'],
  [/(?<=[ㅏㅗ][ㄱ-ㅎ]+)ㅡ$/, 'ㅏ'],
  [/(?<![ㅏㅗ][ㄱ-ㅎ]+)ㅡ$|(?<=ㅆ)ㅡ$/, 'ㅓ'],
  [/(?<=[ㅏㅗ])ㄹㅡ$/, 'ㄹㄹㅏ'],
  [/(?<=[ㅓㅜㅡㅣ])ㄹㅡ$/, 'ㄹㄹㅓ'],
  [/(?<=[ㄷㄱ]ㅗ)ㅂ$/, 'ㅇㅗㅏ'],
  [/(?<=[ㄹㄸㅁㄱ])[ㅏㅓ]ㅎ$/, 'ㅐ'],
];

export function applyRules(stemJamo: string, rules: readonly JamoRule[]): string[] {
  return rules
    .filter(([pattern]) => pattern.test(stemJamo))
    .map(([pattern, replacement]) => stemJamo.replace(pattern, replacement));
}

/** Returns `stemJamo`, followed by the stem that it has before a vowel if it may be irregular. */
export function listStemVariants(stemJamo: string): string[] {
  return [stemJamo, ...applyRules(stemJamo, IRREGULAR_STEM_RULES)];
}

/** Returns the possible 아/어 forms of `stemJamo`, in jamo. A contracted or irregular one is last. */
export function listInfinitives(stemJamo: string): string[] {
  return listStemVariants(stemJamo).flatMap((variant) => applyRules(variant, INFINITIVE_RULES));
}
