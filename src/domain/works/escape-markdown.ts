import { isBlank } from '../text/blank-text';
import { splitLines } from '../text/split-lines';

/** Escapes, code, emphasis, strikethrough, links, HTML, quotes, entities, tables, headings, math. */
const INLINE_SYNTAX = /[\\`*_~[\]<>&|#$]/g;

/** GFM ignores escapes inside a bare URL, and would display their backslashes. */
const AUTOLINK_SYNTAX = /:(?=\/\/)|\.(?<=www\.)/gi;

/** Bullets, thematic breaks, setext underlines and table delimiter rows. */
const BLOCK_MARKER = /^[-+=:]/;

const ORDERED_LIST_MARKER = /^(\d+)([.)])(?=\s|$)/;

const INDENTATION = /^\s+/;

/** HTML collapses a space or a tab even as an entity, so each becomes a fixed-width space. */
const INDENTATION_ENTITIES: Record<string, string> = { ' ': '&nbsp;', '\t': '&emsp;' };

const HARD_LINE_BREAK = '  ';

/** Markdown strips literal indentation, or makes a code block of it. */
function encodeIndentation(indentation: string): string {
  return Array.from(
    indentation,
    (space) => INDENTATION_ENTITIES[space] ?? `&#${space.charCodeAt(0)};`,
  ).join('');
}

/** Escapes the syntax that is active anywhere in a line. That is enough for the text of a heading. */
export function escapeInlineMarkdown(text: string): string {
  return text.replace(INLINE_SYNTAX, '\\$&').replace(AUTOLINK_SYNTAX, '\\$&');
}

function escapeBlockSyntax(line: string): string {
  if (isBlank(line)) return '';
  return line
    .trimEnd()
    .replace(BLOCK_MARKER, '\\$&')
    .replace(ORDERED_LIST_MARKER, '$1\\$2')
    .replace(INDENTATION, encodeIndentation);
}

/** Returns paragraphs that CommonMark and GFM render as `text`, with its line breaks. */
export function escapeMarkdown(text: string): string {
  return splitLines(escapeInlineMarkdown(text))
    .map(escapeBlockSyntax)
    .map((line, index, lines) => (line && lines[index + 1] ? line + HARD_LINE_BREAK : line))
    .join('\n');
}
