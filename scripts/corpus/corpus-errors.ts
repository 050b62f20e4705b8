/** A source file is neither mirrored nor downloadable. The committed content may still be valid. */
export class CorpusUnavailableError extends Error {
  override name = 'CorpusUnavailableError';
}

/** The manifest, a source file or an annotation file is invalid. */
export class CorpusContentError extends Error {
  override name = 'CorpusContentError';

  /** `subject` is the text id or file path that `problems` apply to. */
  constructor(subject: string, ...problems: string[]) {
    super(problems.map((problem) => `${subject}: ${problem}`).join('\n'));
  }
}
