import { countCharacters } from '../text/count-characters';
import { normalizeText } from '../text/normalize-text';

const MAX_DRAFT_CHARACTERS = 100_000;

/** The C0 controls that are not whitespace, and DEL. */
export const CONTROL_CHARACTER = /[\x00-\x08\x0E-\x1F\x7F]/g;

/** Pasted rich text has U+FFFC for each image. */
const OBJECT_REPLACEMENT = '\uFFFC';
const EMOJI_JOINER = /\u200D(?=\p{S})/u;
const LEADING_HEADING = /^\s*# +(.+)/;
const CLOSING_HASHES = / #+$/;

export interface ImportedDraft {
  title: string;
  /** The blocks between blank lines, or the lines of a text that has no blank line. */
  paragraphs: string[];
  paragraphSeparator: '\n' | '\n\n';
}

export type DraftTextFailure = 'empty' | 'too-long';

export type DraftParseResult<Failure> =
  ({ ok: true } & ImportedDraft) | { ok: false; reason: Failure };

/** Normalizes `text`, except for the joiners of emoji sequences, and trims the end of each line. */
function cleanText(text: string): string {
  return text
    .replace(CONTROL_CHARACTER, '')
    .replaceAll(OBJECT_REPLACEMENT, '')
    .split(EMOJI_JOINER)
    .map(normalizeText)
    .join('\u200D')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n');
}

/** Splits `text` into its paragraphs and the title that a leading `# heading` gives. */
export function parseDraftText(text: string): DraftParseResult<DraftTextFailure> {
  const cleanedText = cleanText(text);
  const [headingLine = '', heading = ''] = LEADING_HEADING.exec(cleanedText) ?? [];
  const title = heading.replace(CLOSING_HASHES, '').trim();
  const body = cleanedText.slice(headingLine.length).replace(/^\n+/, '').trimEnd();
  if (body === '') return { ok: false, reason: 'empty' };
  if (countCharacters(title + body) > MAX_DRAFT_CHARACTERS) {
    return { ok: false, reason: 'too-long' };
  }

  return body.includes('\n\n')
    ? { ok: true, title, paragraphs: body.split(/\n{2,}/), paragraphSeparator: '\n\n' }
    : { ok: true, title, paragraphs: body.split('\n'), paragraphSeparator: '\n' };
}
