import { createDeletionDetector } from './create-deletion-detector';

/** Applies each text in turn to one slot, and returns the text of every snapshot. */
function collectSnapshots(initialText, ...nextTexts) {
  const detectLargeDeletion = createDeletionDetector();
  const texts = [initialText, ...nextTexts];
  return nextTexts
    .map((nextText, index) =>
      detectLargeDeletion(
        { title: '', slots: [{ slotKey: 'body', text: texts[index] }] },
        'body',
        nextText,
      ),
    )
    .filter(Boolean)
    .map((content) => content.slots[0].text);
}

const LONG_TEXT = '가'.repeat(1000);

test.each([
  [99, 0],
  [100, 1],
])(
  'after %i characters are deleted from a long slot, takes %i snapshot',
  (deletedCount, expectedCount) => {
    expect(collectSnapshots(LONG_TEXT, LONG_TEXT.slice(deletedCount))).toHaveLength(expectedCount);
  },
);

test('takes a snapshot when a short slot is cleared', () => {
  expect(collectSnapshots('밤새 골목이 흰 종이를 폈다', '')).toEqual([
    '밤새 골목이 흰 종이를 폈다',
  ]);
});

test('takes a snapshot when longer text is pasted over a slot', () => {
  expect(collectSnapshots(LONG_TEXT, '나'.repeat(2000))).toEqual([LONG_TEXT]);
});

test('takes a snapshot of the text from before a held backspace key', () => {
  const nextTexts = Array.from({ length: 120 }, (_, index) => LONG_TEXT.slice(index + 1));

  expect(collectSnapshots(LONG_TEXT, ...nextTexts)).toEqual([LONG_TEXT]);
});

test('takes no snapshot for composition and corrections', () => {
  const nextTexts = Array(50).fill(['ㅎ', '하', '한', '하', 'ㅎ', '']).flat();

  expect(collectSnapshots('', ...nextTexts)).toEqual([]);
});
