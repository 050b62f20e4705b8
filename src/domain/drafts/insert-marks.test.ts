import { insertMarks } from './insert-marks';

const QUOTES = { opening: '“', closing: '”' };

test('puts the caret between an empty pair', () => {
  expect(insertMarks('가나', { start: 1, end: 1 }, QUOTES)).toEqual({
    text: '가“”나',
    caretIndex: 2,
  });
});

test('puts the caret after a pair that wraps a selection', () => {
  expect(insertMarks('가나', { start: 0, end: 1 }, QUOTES)).toEqual({
    text: '“가”나',
    caretIndex: 3,
  });
});

test('puts the caret after a single mark', () => {
  expect(insertMarks('가', { start: 1, end: 1 }, { opening: '', closing: '…' })).toEqual({
    text: '가…',
    caretIndex: 2,
  });
});

test('skips the closing mark that follows the caret', () => {
  expect(insertMarks('“가자”', { start: 3, end: 3 }, QUOTES)).toEqual({
    text: '“가자”',
    caretIndex: 4,
  });
});
