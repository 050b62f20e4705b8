import { getStyleRules } from '@/catalog/style-rules';

import { createStyleChecker } from '../style/create-style-checker';
import { createPieceChecker } from './create-piece-checker';

const rules = getStyleRules().filter((rule) => rule.id === 'agent-passive');
const SENTENCE = '그 문은 바람에 의해 열렸다.';

function findHints(text, dismissals = []) {
  const checkPiece = createPieceChecker(createStyleChecker(rules), rules);
  return checkPiece([{ slotKey: 'body', text }], dismissals).flatMap(({ hints }) => hints);
}

test('checks only the edited paragraph of a 20,000-character piece again', () => {
  const findFlags = jest.fn(createStyleChecker(rules).findFlags);
  const checkPiece = createPieceChecker({ findFlags }, rules);
  const lines = Array.from({ length: 1000 }, (_, index) => `${index}번째 날, ${SENTENCE}`);
  checkPiece([{ slotKey: 'body', text: lines.join('\n') }], []);
  findFlags.mockClear();
  lines[500] = '고친 문단이다.';

  checkPiece([{ slotKey: 'body', text: lines.join('\n') }], []);

  expect(findFlags.mock.calls).toEqual([['고친 문단이다.']]);
});

test.each([
  ['the preceding word changes', '그 창은 바람에 의해 열렸다.', false],
  ['the flagged word changes', '그 문은 동생에 의해 열렸다.', false],
  ['an earlier word changes', '저 문은 바람에 의해 열렸다.', true],
  ['the next word changes', '그 문은 바람에 의해 닫혔다.', true],
  ['text is inserted before it', `새 문단이다.\r\n밤이었다. ${SENTENCE}`, true],
  ['the text becomes NFD', SENTENCE.normalize('NFD'), true],
])('when %s (%j), isDismissed is %s', (_change, text, isDismissed) => {
  const dismissals = findHints(SENTENCE);

  expect(findHints(text, dismissals)).toMatchObject([{ isDismissed }]);
});
