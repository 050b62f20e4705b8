import { splitBodyBlocks } from './split-body-blocks';

const BODY = '하나\n둘\n\n셋';

test('keeps the lines of a stanza together', () => {
  const blocks = splitBodyBlocks(BODY, 'poem');

  expect(blocks.map(({ start, end }) => BODY.slice(start, end))).toEqual(['하나\n둘', '셋']);
});

test('ends a prose paragraph at one line feed or two', () => {
  const blocks = splitBodyBlocks(BODY, 'story');

  expect(blocks.map(({ start, end }) => BODY.slice(start, end))).toEqual(['하나', '둘', '셋']);
});
