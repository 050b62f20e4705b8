/** Every line break other than a lone LF. */
export const LINE_BREAK_VARIANT = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

export function splitLines(text: string): string[] {
  return text.replace(LINE_BREAK_VARIANT, '\n').split('\n');
}
