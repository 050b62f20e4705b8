import { createManifestEntry } from '../../test/support/corpus-fixture';
import { extractBody } from './extract-body';

const { source } = createManifestEntry();

test.each([
  ['composes Hangul', '하루'.normalize('NFD'), '하루'],
  ['drops a byte order mark', '\uFEFF하루', '하루'],
  ['deletes Hanja glosses', '산(山)과 강〔편집자 주〕', '산과 강'],
  ['keeps Hangul in parentheses', '산(뒷산)', '산(뒷산)'],
  ['drops hyphens after a dash', '아―--', '아―'],
  ['collapses whitespace', ' 산과\u00A0\t강 \r\n 들', '산과 강\n들'],
  ['collapses blank lines', '\n산\n \n\n강\n', '산\n\n강'],
])('%s', (_behavior, sourceText, expectedBody) => {
  const entry = createManifestEntry({ characterCount: expectedBody.length });

  expect(extractBody(entry, Buffer.from(sourceText))).toBe(expectedBody);
});

test.each([
  ['a.txt', undefined, '제목\n본문\n끝'],
  ['a.json', '/parts/0/a~1b', '{"parts":[{"a/b":"제목\\n본문\\n끝"}]}'],
  ['a.jsonl', '/1/text', '{"text":""}\r\n{"text":"제목\\n본문\\n끝"}\n'],
])('selects the inclusive line range of %s', (path, jsonPointer, sourceText) => {
  const entry = createManifestEntry({
    source: { ...source, path },
    extraction: { jsonPointer, startLine: 2, endLine: 2 },
    characterCount: 2,
  });

  expect(extractBody(entry, Buffer.from(sourceText))).toBe('본문');
});

test('rejects a jsonPointer that selects no string', () => {
  const entry = createManifestEntry({
    extraction: { jsonPointer: '/a/b', startLine: 1, endLine: 1 },
  });

  expect(() => extractBody(entry, Buffer.from('{}'))).toThrow('/a/b does not select a string');
});

test('rejects a body whose length differs from characterCount', () => {
  const entry = createManifestEntry({ characterCount: 3 });

  expect(() => extractBody(entry, Buffer.from('하루'))).toThrow('expected characterCount 3, got 2');
});
