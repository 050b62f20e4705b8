import { addTextHashes } from './add-text-hashes';

const FLAGGED_TEXT = '에 의해';
const ORIGINAL_TEXT = '어제 우리 위원회에 의해 정했다.';

function hashFlag(text: string) {
  const start = text.indexOf(FLAGGED_TEXT);
  const end = start + FLAGGED_TEXT.length;
  return addTextHashes(text, [{ ruleId: 'rule', category: 'translationese', start, end }])[0]!
    .textHash;
}

test.each([
  ['an earlier word', '그저께 우리 위원회에 의해 정했다.'],
  ['the next word', '어제 우리 위원회에 의해 바꿨다.'],
  ['the punctuation after the span', '어제 우리 위원회에 의해, 정했다.'],
  ['the number of spaces', '어제 우리  위원회에 의해 정했다.'],
])('keeps the hash after an edit to %s', (_name, editedText) => {
  expect(hashFlag(editedText)).toBe(hashFlag(ORIGINAL_TEXT));
});

test.each([
  ['the preceding word', '어제 너희 위원회에 의해 정했다.'],
  ['the start of the first word', '어제 우리 이사회에 의해 정했다.'],
  ['the end of the last word', '어제 우리 위원회에 의해서 정했다.'],
])('changes the hash after an edit to %s', (_name, editedText) => {
  expect(hashFlag(editedText)).not.toBe(hashFlag(ORIGINAL_TEXT));
});

test('ignores the preceding sentence', () => {
  expect(hashFlag('비가 왔다. 바람에 의해 꺾였다.')).toBe(hashFlag('바람에 의해 꺾였다.'));
});
