/** Splits a `mustNotContain` entry into the terms that are forbidden only together. */
export function splitTerms(entry: string): string[] {
  return entry.split('+').map((term) => term.trim());
}

/** Splits a term, or a `mustContain` entry, into its alternative forms. */
export function splitForms(term: string): string[] {
  return term.split('|').map((form) => form.trim());
}

/** Removes the leading `~` and the trailing `~` or `-` of `form`. */
export function stripMarkers(form: string): string {
  return form.replace(/^~|[~-]$/g, '');
}

/** Returns the first form of `term` as the learner sees it: a stem becomes its dictionary form. */
export function getDisplayPhrase(term: string): string {
  const [firstForm = ''] = splitForms(term);
  return firstForm.replace(/-$/, '다').replace(/~$/, '');
}
