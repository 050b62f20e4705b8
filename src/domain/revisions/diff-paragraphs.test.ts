import fc from 'fast-check';

import { diffParagraphs } from './diff-paragraphs';

const createLines = (count, createLine) =>
  Array.from({ length: count }, (_, index) => createLine(index));
const getKinds = (changes) => changes.map((change) => change.kind);

test.each([
  ['an insertion', '봄\n가을', '봄\n여름\n가을', ['unchanged', 'added', 'unchanged']],
  ['a deletion', '봄\n여름\n가을', '봄\n가을', ['unchanged', 'removed', 'unchanged']],
  ['a small edit', '어제 비가 많이 왔다.', '어제 눈이 많이 왔다.', ['edited']],
  ['a rewrite, new text first', '어제 비가 왔다.', '편지를 부쳤다.', ['added', 'removed']],
  ['an edit after a deletion', '봄\n어제 비가 왔다.', '어제 눈이 왔다.', ['removed', 'edited']],
  [
    'NFD, CRLF and blank lines',
    '봄\n여름',
    '봄\r\n\r\n여름'.normalize('NFD'),
    ['unchanged', 'unchanged'],
  ],
  ['two empty texts', '', ' \n', []],
])('classifies %s', (_, oldText, newText, expectedKinds) => {
  expect(getKinds(diffParagraphs(oldText, newText))).toEqual(expectedKinds);
});

test('finds the one new sentence in a very long paragraph', () => {
  const oldText = createLines(2000, (index) => `${index}번째 문장이다.`).join(' ');

  const changes = diffParagraphs(oldText, `비가 왔다. ${oldText}`);

  expect(changes.filter(({ kind }) => kind !== 'unchanged')).toEqual([
    { kind: 'added', text: '비가 왔다.' },
  ]);
});

test('divides 20,000 characters without a space into bounded rows', () => {
  const lengths = diffParagraphs('', '가'.repeat(20_000)).map(({ text }) => text.length);

  expect(lengths).toEqual([...Array(33).fill(600), 200]);
});

test('keeps the paragraphs around 1,000 deleted ones unchanged', () => {
  const oldText = ['처음', ...createLines(1000, String), '끝'].join('\n');

  const changes = diffParagraphs(oldText, '처음\n끝');

  expect(getKinds(changes)).toEqual(['unchanged', ...Array(1000).fill('removed'), 'unchanged']);
});

test('accounts for every paragraph of both texts in order, also beyond the edit limit', () => {
  const paragraph = fc
    .array(fc.constantFrom('봄', '비', '눈', '길', '밤'), { minLength: 1, maxLength: 3 })
    .map((words) => words.join(' '));
  const paragraphs = fc.array(paragraph, { maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(paragraphs, paragraphs, (oldTexts, newTexts) => {
      const changes = diffParagraphs(oldTexts.join('\n'), newTexts.join('\n'));

      const oldSide = changes.filter(({ kind }) => kind !== 'added');
      const newSide = changes.filter(({ kind }) => kind !== 'removed');
      expect(oldSide.map(({ oldText, text }) => oldText ?? text)).toEqual(oldTexts);
      expect(newSide.map(({ text }) => text)).toEqual(newTexts);
    }),
    { seed: 7, numRuns: 40 },
  );
});
