import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { escapeInlineMarkdown, escapeMarkdown } from './escape-markdown';

/** CommonMark with raw HTML, and GFM tables and strikethrough. */
const parser = new MarkdownIt({ html: true });
const { escapeHtml } = parser.utils;

const SYNTAX_TOKENS = [...'!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~ 1a가', '&amp;', '---', '```', '1. '];

const lineArbitrary = fc
  .string({ unit: fc.constantFrom(...SYNTAX_TOKENS) })
  .map((line) => line.trim())
  .filter(Boolean);

function renderLiteralParagraph(text: string) {
  return `<p>${escapeHtml(text).replaceAll('\n', '<br>\n')}</p>\n`;
}

test.each([
  '3~4일, 5~6명',
  '좋아~~ 정말~~',
  '- 가자.',
  '+ 하나 더',
  '# 해시태그',
  '*별*과 __밑줄__',
  '* * *',
  '제목\n===',
  '장면\n---',
  '2027. 3. 10.',
  '1) 첫째',
  '> 인용',
  '<어린 왕자>와 <b>굵게</b>',
  '<!-- 숨은 말 -->',
  '[단편](1부)과 ![그림](a)',
  '[주]: 설명',
  '`따옴표`\n```',
  '&amp; &#44032; &copy;',
  '가 | 나\n--- | ---\n다 | 라',
  '끝\\\n다음 줄',
])('renders %j literally', (text) => {
  expect(parser.render(escapeMarkdown(text))).toBe(renderLiteralParagraph(text));
});

test('renders any lines of Markdown syntax literally', () => {
  fc.assert(
    fc.property(fc.array(lineArbitrary, { minLength: 1 }), (lines) => {
      const text = lines.join('\n');

      expect(parser.render(escapeMarkdown(text))).toBe(renderLiteralParagraph(text));
    }),
    { numRuns: 1000 },
  );
});

test('renders any heading literally', () => {
  fc.assert(
    fc.property(lineArbitrary, (title) => {
      expect(parser.render(`# ${escapeInlineMarkdown(title)}`)).toBe(
        `<h1>${escapeHtml(title)}</h1>\n`,
      );
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['    들여 쓴 줄', '\u00A0\u00A0\u00A0\u00A0들여 쓴 줄'],
  ['\t들여 쓴 줄', '\u2003들여 쓴 줄'],
  ['\u3000들여 쓴 줄', '\u3000들여 쓴 줄'],
  [' - 가자.', '\u00A0- 가자.'],
])('keeps the indentation of %j in a paragraph', (text, expectedText) => {
  expect(parser.render(escapeMarkdown(text))).toBe(renderLiteralParagraph(expectedText));
});

test.each([
  ['single-tilde strikethrough', '3~4일, 5~6명', '3\\~4일, 5\\~6명'],
  ['math', '$5와 $6', '\\$5와 \\$6'],
  ['a bare URL', 'https://www.example.com/a_b', 'https\\://www\\.example.com/a\\_b'],
  ['a one-column table', '가\n:-:', '가  \n\\:-:'],
])('escapes %s, which GitHub interprets', (_, text, expectedMarkdown) => {
  expect(escapeMarkdown(text)).toBe(expectedMarkdown);
});

test('treats CRLF as a line break and an invisible line as blank', () => {
  expect(escapeMarkdown('하나 \r\n둘\r\n\u200B\r\n셋')).toBe('하나  \n둘\n\n셋');
});

test('leaves ordinary prose unchanged', () => {
  const text = '3.5킬로미터를 걸었다. “정말?” 그가 (작게) 물었다! 10:30, 1-2반.';

  expect(escapeMarkdown(text)).toBe(text);
});
