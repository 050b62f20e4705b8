/** Tests the sticky `pattern` at `index`. A lookbehind pattern tests the text before `index`. */
export function matchesAt(pattern: RegExp, text: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(text);
}

/** Returns the end of the match of the sticky `pattern` at `index`, or `index` if there is none. */
export function skipMatch(pattern: RegExp, text: string, index: number): number {
  return matchesAt(pattern, text, index) ? pattern.lastIndex : index;
}
