import {
  createCompleteDraft,
  createSlots,
  createWork,
} from '../../../test/support/library-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { createStoryLibrary, readWorkPieces, readWorks } from '../../../test/support/work-fixtures';
import { createDraft } from '../pieces/create-draft';
import { trashWork } from '../trash/move-to-trash';
import { finishPiece, movePieceToWork } from './finish-piece';

describe('finishPiece', () => {
  test('creates a work with the trimmed title', async () => {
    const services = await createTestServices();
    const pieceId = await createCompleteDraft(services, 'essay', '봄동');

    await finishPiece(services, pieceId, { kind: 'new', title: ' 부엌의 계절\n' });

    expect(await readWorks(services)).toMatchObject([
      { title: '부엌의 계절', genre: 'essay', finishedPieceCount: 1 },
    ]);
  });

  test('appends the piece to an existing work', async () => {
    const { services, workId } = await createStoryLibrary(['분실물']);
    const pieceId = await createCompleteDraft(services, 'story', '첫차');

    await finishPiece(services, pieceId, { kind: 'existing', workId });

    expect(await readWorkPieces(services, workId)).toMatchObject([
      { title: '분실물', orderIndex: 0 },
      { title: '첫차', orderIndex: 1, status: 'finished' },
    ]);
  });

  test('keeps the index of a draft that is already in the work', async () => {
    const { services, workId } = await createStoryLibrary(['분실물']);
    const target = { kind: 'existing', workId } as const;
    const slots = createSlots('story', ['가', '나', '다', '라', '마']);
    const draftId = await createDraft(services, { genre: 'story', workId, slots });
    await finishPiece(services, await createCompleteDraft(services, 'story', '첫차'), target);

    await finishPiece(services, draftId, target);

    expect((await readWorkPieces(services, workId))[1]).toMatchObject({
      id: draftId,
      status: 'finished',
    });
  });

  test.each([
    ['its title', '첫눈', '첫눈'],
    ['its first line when it is untitled', '', '밤새 골목이'],
  ])('names the work of a poem after %s', async (_, title, expectedTitle) => {
    const services = await createTestServices();
    const slots = createSlots('poem', ['밤새 골목이\n하얗다', '발자국', '하나']);
    const pieceId = await createDraft(services, { genre: 'poem', title, slots });

    await finishPiece(services, pieceId);

    expect(await readWorks(services)).toMatchObject([{ title: expectedTitle, genre: 'poem' }]);
  });

  test('records a revision', async () => {
    const services = await createTestServices();

    await finishPiece(services, await createCompleteDraft(services, 'poem', '첫눈'));

    expect(await services.driver.executeStatement('SELECT reason FROM revisions')).toEqual([
      ['finish'],
    ]);
  });

  test('rejects a piece with a blank slot', async () => {
    const services = await createTestServices();
    const slots = createSlots('poem', ['눈', ' \u200B\u3164', '끝']);
    const pieceId = await createDraft(services, { genre: 'poem', slots });

    await expect(finishPiece(services, pieceId)).rejects.toThrow('has empty slots: turn');
  });

  test('rejects a blank work title', async () => {
    const services = await createTestServices();
    const pieceId = await createCompleteDraft(services, 'essay', '봄동');

    await expect(finishPiece(services, pieceId, { kind: 'new', title: '\u3164' })).rejects.toThrow(
      'title must not be blank',
    );
  });

  test.each([
    ['a work of another genre', 'story', 'essay', 'has genre story, not essay'],
    ['a second poem in one work', 'poem', 'poem', 'already has its one poem'],
  ] as const)('rejects %s', async (_, workGenre, pieceGenre, expectedMessage) => {
    const services = await createTestServices();
    const { workId } = await createWork(services, workGenre, '겨울');
    const pieceId = await createCompleteDraft(services, pieceGenre, '봄');

    await expect(finishPiece(services, pieceId, { kind: 'existing', workId })).rejects.toThrow(
      expectedMessage,
    );
  });

  test('rejects a work in the trash', async () => {
    const { services, workId } = await createStoryLibrary();
    await trashWork(services, workId, 'delete-pieces');
    const pieceId = await createCompleteDraft(services, 'story', '첫차');

    await expect(finishPiece(services, pieceId, { kind: 'existing', workId })).rejects.toThrow(
      'is in the trash',
    );
  });

  test('creates no work when the write fails', async () => {
    const services = await createTestServices();
    const pieceId = await createCompleteDraft(services, 'poem', '첫눈');
    services.disk.state = 'full';

    await expect(finishPiece(services, pieceId)).rejects.toThrow('disk is full');

    expect(await readWorks(services)).toEqual([]);
  });
});

describe('movePieceToWork', () => {
  test('appends the piece to the target and renumbers its former work', async () => {
    const { services, workId, pieceIds } = await createStoryLibrary(['분실물', '막차']);
    const target = await createWork(services, 'story', '새벽', ['첫차']);

    await movePieceToWork(services, pieceIds[0], { kind: 'existing', workId: target.workId });

    expect(await readWorkPieces(services, workId)).toMatchObject([
      { title: '막차', orderIndex: 0 },
    ]);
    expect(await readWorkPieces(services, target.workId)).toMatchObject([
      { title: '첫차', orderIndex: 0 },
      { title: '분실물', orderIndex: 1, status: 'finished' },
    ]);
  });

  test('deletes a work that loses its last piece', async () => {
    const { services, pieceIds } = await createStoryLibrary(['분실물']);

    await movePieceToWork(services, pieceIds[0], { kind: 'new', title: '새벽' });

    expect(await services.driver.executeStatement('SELECT title FROM works')).toEqual([['새벽']]);
  });
});
