import { createTestServices } from '../../test/support/test-services';
import { getResumeIndex, listReadTextIds, saveReadingPosition } from './reading-state-repository';

async function savePositions(positions) {
  const { database } = await createTestServices();
  for (const position of positions) {
    await database.write((connection) =>
      saveReadingPosition(connection, 'text-1', position, '2027-03-10T00:00:00.000Z'),
    );
  }
  return database.read(async (connection) => ({
    resumeIndex: await getResumeIndex(connection, 'text-1'),
    readTextIds: await listReadTextIds(connection),
  }));
}

test('opens an unopened text at its start', async () => {
  expect(await savePositions([])).toEqual({ resumeIndex: 0, readTextIds: [] });
});

test('resumes at the latest position', async () => {
  const state = await savePositions([
    { paragraphIndex: 9, isEndVisible: false },
    { paragraphIndex: 4, isEndVisible: false },
  ]);

  expect(state).toEqual({ resumeIndex: 4, readTextIds: [] });
});

test('stores a negative index as 0', async () => {
  const state = await savePositions([{ paragraphIndex: -1, isEndVisible: false }]);

  expect(state.resumeIndex).toBe(0);
});

test('marks a text as read at its end and reopens it at its start', async () => {
  const state = await savePositions([{ paragraphIndex: 9, isEndVisible: true }]);

  expect(state).toEqual({ resumeIndex: 0, readTextIds: ['text-1'] });
});

test('keeps the read mark during a second reading', async () => {
  const state = await savePositions([
    { paragraphIndex: 9, isEndVisible: true },
    { paragraphIndex: 2, isEndVisible: false },
  ]);

  expect(state).toEqual({ resumeIndex: 2, readTextIds: ['text-1'] });
});
