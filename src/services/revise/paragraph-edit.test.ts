import { splitParagraphs } from '@/domain/revise/paragraph';

import { createSlots } from '../../../test/support/library-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { createDraft } from '../pieces/create-draft';
import { createParagraphEdit } from './paragraph-edit';

const TEXT_BEFORE = '첫째 문단\r\n\r\n'.normalize('NFD');
const TEXT_AFTER = '\r\n셋째 문단\r\n'.normalize('NFD');

async function editSecondParagraph() {
  const services = await createTestServices();
  const slots = createSlots('free', [`${TEXT_BEFORE}둘째 문단${TEXT_AFTER}`]);
  const pieceId = await createDraft(services, { genre: 'free', slots });
  const session = await services.pieceSessions.acquire(pieceId);
  jest.useFakeTimers();
  const paragraphs = splitParagraphs(slots[0]);
  const getSlot = () => session.store.getState().content.slots[0];
  return { session, paragraphs, getSlot, edit: createParagraphEdit(session, paragraphs[1], 0) };
}

afterEach(() => jest.useRealTimers());

test.each(['', '둘째\n', '붙인 줄\r\n또 한 줄', '$& $1'])(
  'keeps the text around the paragraph as stored when it becomes %j',
  async (text) => {
    const { edit, getSlot } = await editSecondParagraph();
    edit.setText('먼저 친\n두 줄');

    edit.setText(text);

    expect(getSlot().text).toBe(TEXT_BEFORE + text + TEXT_AFTER);
  },
);

test('relocates the other paragraphs to their indexes after the edit', async () => {
  const { edit, paragraphs, getSlot } = await editSecondParagraph();

  edit.setText('더 길어진 문단\n새 줄');

  const currentParagraphs = splitParagraphs(getSlot());
  expect(edit.relocateParagraph(paragraphs[0])).toEqual(currentParagraphs[0]);
  expect(edit.relocateParagraph(paragraphs[2])).toEqual(currentParagraphs[3]);
});

test('ignores a keystroke after the piece has changed elsewhere', async () => {
  const { edit, session, getSlot } = await editSecondParagraph();
  session.setStoredContent({ title: '', slots: createSlots('free', ['되살린 원고']) });

  edit.setText('늦게 온 글자');

  expect(getSlot().text).toBe('되살린 원고');
});
