import { getSpanContext } from './get-span-context';

test('returns a short paragraph whole', () => {
  expect(getSpanContext('길이 다소 희다.', { start: 3, end: 5 })).toEqual({
    before: '길이 ',
    text: '다소',
    after: ' 희다.',
  });
});

test('marks the omitted words on each side with an ellipsis', () => {
  const text = '눈 온 길이 다소 희고 멀고 조용하다.';

  expect(getSpanContext(text, { start: 7, end: 9 })).toEqual({
    before: '…온 길이 ',
    text: '다소',
    after: ' 희고 멀고…',
  });
});
