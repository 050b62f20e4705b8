/** Returns the runs of letters and digits in `text`. */
export function extractWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns `text` without spaces, punctuation and symbols. */
export function extractLetters(text: string): string {
  return extractWords(text).join('');
}
