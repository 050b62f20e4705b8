import { createSlots } from '../../../test/support/library-fixtures';
import { createStoryLibrary } from '../../../test/support/work-fixtures';
import { createDraft } from '../pieces/create-draft';
import { loadWorkDetail } from './load-work-detail';

test('lists a draft but leaves it out of the totals', async () => {
  const { services, workId } = await createStoryLibrary(['막차']);
  await createDraft(services, { genre: 'story', workId, slots: createSlots('story', ['첫차']) });

  const work = await services.database.read((connection) => loadWorkDetail(connection, workId));

  expect(work).toMatchObject({
    pieces: [{ characterCount: 50 }, { characterCount: 2, status: 'draft' }],
    finishedPieceCount: 1,
    characterCount: 50,
  });
});

test('does not list an untouched draft', async () => {
  const { services, workId } = await createStoryLibrary(['막차']);
  await createDraft(services, { genre: 'story', workId });

  const work = await services.database.read((connection) => loadWorkDetail(connection, workId));

  expect(work).toMatchObject({ pieces: [{ displayTitle: '막차' }] });
});
