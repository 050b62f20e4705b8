import { normalizeText } from './normalize-text';

/** Returns the form in which text and queries are compared. Its indexes equal `normalizeText`'s. */
export function toSearchText(text: string): string {
  // U+0130 is the only character whose lower case is longer than itself.
  return normalizeText(text).replaceAll('\u0130', 'I').toLowerCase();
}
