import { decodeUtf8 } from '../text/decode-utf8';
import {
  CONTROL_CHARACTER,
  type DraftParseResult,
  type DraftTextFailure,
  parseDraftText,
} from './parse-draft-text';

export const MAX_DRAFT_FILE_BYTES = 1024 * 1024;

export type DraftFileFailure =
  DraftTextFailure | 'too-large' | 'formatted-document' | 'binary' | 'not-utf8';

/** Several of these formats are valid UTF-8, and would otherwise be imported as markup. */
const DOCUMENT_SIGNATURES = [
  /^\{\\rtf/,
  /^%PDF-/,
  /^PK\x03\x04/, // DOCX, HWPX, ODT, Pages
  /^\xD0\xCF\x11\xE0/, // DOC, HWP 5
  /^HWP Document File/,
  /^(?:\xEF\xBB\xBF)?<(?:\?xml|!doctype html|html)/i,
];
const SIGNATURE_BYTE_COUNT = 20;

/** An input method can leave a few control characters in a text. A 7-bit encoding has many. */
const MAX_CONTROL_CHARACTER_RATIO = 0.1;

function isFormattedDocument(bytes: Uint8Array): boolean {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return DOCUMENT_SIGNATURES.some((signature) => signature.test(header));
}

function isPlainText(text: string): boolean {
  const controlCount = text.match(CONTROL_CHARACTER)?.length ?? 0;
  return !text.includes('\0') && controlCount <= text.length * MAX_CONTROL_CHARACTER_RATIO;
}

/** UTF-16 text has at most two consecutive zero bytes, and CP949 text has none. */
function isBinary(bytes: Uint8Array): boolean {
  return bytes.some(
    (byte, index) => byte === 0 && bytes[index + 1] === 0 && bytes[index + 2] === 0,
  );
}

/** Parses a UTF-8 text or Markdown file. Any other encoding is refused, and never guessed. */
export function parseDraftFile(bytes: Uint8Array): DraftParseResult<DraftFileFailure> {
  if (bytes.length > MAX_DRAFT_FILE_BYTES) return { ok: false, reason: 'too-large' };
  if (isFormattedDocument(bytes)) return { ok: false, reason: 'formatted-document' };
  const text = decodeUtf8(bytes);
  if (text !== null && isPlainText(text)) return parseDraftText(text);
  return { ok: false, reason: isBinary(bytes) ? 'binary' : 'not-utf8' };
}
