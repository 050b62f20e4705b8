import { MAX_DRAFT_FILE_BYTES, parseDraftFile } from './parse-draft-file';

const CLEAN_TEXT = '# 봄 편지\n\n눈이 녹았다.\n길이 젖었다.\n\n편지를 부쳤다.\n';

const parseText = (text) => parseDraftFile(Buffer.from(text));

test.each([
  ['no variation', CLEAN_TEXT],
  ['a BOM', `\uFEFF${CLEAN_TEXT}`],
  ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['NFD', CLEAN_TEXT.normalize('NFD')],
  ['extra blank lines', `\n \n${CLEAN_TEXT.replaceAll('\n\n', '\n\n\t\n\u3000\n')}\n\n`],
  ['trailing spaces', CLEAN_TEXT.replaceAll('\n', '  \n')],
  ['no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00A0')],
  ['zero-width spaces', CLEAN_TEXT.replaceAll('\n', '\n\u200B')],
  ['a DOS end-of-file mark', `${CLEAN_TEXT}\x1A`],
  ['a stray backspace', CLEAN_TEXT.replace('눈', '\b눈')],
  ['closing hashes', CLEAN_TEXT.replace('편지\n', '편지 #\n')],
  ['no blank line after the heading', CLEAN_TEXT.replace('\n\n', '\n')],
])('reads a file with %s as the clean draft', (_, text) => {
  expect(parseText(text)).toEqual({
    ok: true,
    title: '봄 편지',
    paragraphs: ['눈이 녹았다.\n길이 젖었다.', '편지를 부쳤다.'],
    paragraphSeparator: '\n\n',
  });
});

test.each([
  ['one paragraph per line', '하나.\n둘.\n셋.', ['하나.', '둘.', '셋.']],
  ['the lines, stanzas and indentation of a poem', '  밤\n    눈\n\n길', ['  밤\n    눈', '길']],
  ['a leading hashtag', '#일상 #기록\n\n비가 왔다.', ['#일상 #기록', '비가 왔다.']],
  ['a later heading', '비가 왔다.\n\n# 2장', ['비가 왔다.', '# 2장']],
  ['an emoji sequence', '우리 👨‍👩‍👧', ['우리 👨‍👩‍👧']],
])('keeps %s in the body', (_, text, paragraphs) => {
  expect(parseText(text)).toMatchObject({ ok: true, title: '', paragraphs });
});

test.each([
  ['an empty file', Buffer.from(''), 'empty'],
  ['a blank file', Buffer.from('\uFEFF \r\n\u3164\n'), 'empty'],
  ['a heading without a body', Buffer.from('# 제목\n'), 'empty'],
  ['UTF-16LE with a BOM', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le'), 'not-utf8'],
  ['UTF-16LE without a BOM', Buffer.from('비가 가끔 온다', 'utf16le'), 'not-utf8'],
  ['UTF-16BE without a BOM', Buffer.from(CLEAN_TEXT, 'utf16le').swap16(), 'not-utf8'],
  ['UTF-16 that is also valid UTF-8', Buffer.from('Spring rain', 'utf16le'), 'not-utf8'],
  ['CP949', Buffer.from('bec8b3e7c7cfbcbcbfe4', 'hex'), 'not-utf8'],
  ['ISO-2022-KR', Buffer.from('\x1B$)C\x0E>H3gGO<<?d\x0F'), 'not-utf8'],
  ['truncated UTF-8', Buffer.from('봄비').subarray(0, 5), 'not-utf8'],
  ['RTF', Buffer.from('{\\rtf1\\ansi Spring}'), 'formatted-document'],
  ['PDF', Buffer.from('%PDF-1.7\n1 0 obj'), 'formatted-document'],
  ['HTML', Buffer.from('\uFEFF<!DOCTYPE html><p>봄</p>'), 'formatted-document'],
  ['DOCX', Buffer.from('504b03041400000008', 'hex'), 'formatted-document'],
  ['HWP', Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), 'formatted-document'],
  ['PNG', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 'binary'],
  ['100,001 characters', Buffer.from('가'.repeat(100_001)), 'too-long'],
  ['a file over 1 MB', Buffer.alloc(MAX_DRAFT_FILE_BYTES + 1, 'a'), 'too-large'],
])('refuses %s', (_, bytes, reason) => {
  expect(parseDraftFile(bytes)).toEqual({ ok: false, reason });
});

test('accepts 100,000 characters in NFD with CRLF', () => {
  const text = `${'강'.repeat(100)}\r\n`.repeat(1000).normalize('NFD');

  expect(parseText(text).ok).toBe(true);
});
