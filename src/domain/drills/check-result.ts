/** A condition on an answer. Phrases are in the form that the learner sees. */
type Check =
  /** The answer keeps `phrase`. */
  | { kind: 'mustContain'; phrase: string }
  /** The answer does not use `phrase`. */
  | { kind: 'mustNotContain'; phrase: string }
  /** The answer omits at least one of `phrases`. */
  | { kind: 'mustNotCombine'; phrases: string[] }
  /** The answer uses `phrase` at most `maxCount` times. */
  | { kind: 'mustNotRepeat'; phrase: string; maxCount: number }
  | { kind: 'maxLength'; limit: number; actual: number }
  | { kind: 'minSentences'; limit: number; actual: number }
  /** The answer changes the source by more than spaces, punctuation and words around it. */
  | { kind: 'rewritesSource' }
  | { kind: 'noStrayJamo' }
  /** The answer has a sentence-final ending, and is neither truncated nor a list of keywords. */
  | { kind: 'completeSentence' }
  /** Apart from the keywords, the answer shares wording with the source or a reference answer. */
  | { kind: 'keepsContent' }
  /** No word or phrase occurs twice in a row. */
  | { kind: 'noRepetition' };

export type CheckResult = Check & { passed: boolean };
