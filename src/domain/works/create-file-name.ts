import { normalizeText } from '../text/normalize-text';

/** A name has at most 255 bytes. The rest is for the extension and a receiver's ` (2)` suffix. */
const MAX_BASE_NAME_BYTES = 240;

const FALLBACK_BASE_NAME = 'untitled';

/** Path and URI syntax, characters that FAT and Windows reject, and invisible code points. */
const UNSAFE_CHARACTERS = /[\s/\\:*?"<>|%#[\]{}^`\p{Cc}\p{Cf}\p{Cs}]+/gu;

/** A leading dot hides a file, and Windows drops a trailing one. */
const LEADING_DOTS_AND_SPACES = /^[. ]+/;
const TRAILING_DOTS_AND_SPACES = /[. ]+$/;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Measures the decomposed form, which iOS passes to the file system and which is the longer one. */
function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character.normalize('NFD')).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}

/** Returns a name for `title` that is valid on Android, iOS and the computers it may be sent to. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = normalizeText(title)
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(LEADING_DOTS_AND_SPACES, '');
  const baseName = truncateToBytes(safeTitle, MAX_BASE_NAME_BYTES)
    .replace(TRAILING_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$&_');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
