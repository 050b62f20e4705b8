import fc from 'fast-check';

import { getPiecesById } from '@/storage/backup-repository';
import { listTrashItems } from '@/storage/trash-repository';
import { listWorks } from '@/storage/work-repository';

import { createBackupText, dumpTables, restoreBackupText } from '../support/backup-fixtures';
import { createTestServices } from '../support/test-services';
import { LIBRARY_OPERATIONS } from './library-operations';

const INJECTED_FAILURE = new Error('injected write failure');
const NO_CANDIDATE = new Error('the operation has nothing to act on');

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(
    ...Object.keys(LIBRARY_OPERATIONS),
    'createDraft',
    'continueWork',
    'finishPiece',
  ),
  choices: fc.array(fc.nat(59), { minLength: 3, maxLength: 3 }),
  // An index past the operation's last write injects nothing, which is the usual case.
  failingWriteIndex: fc.nat(25),
});

function readState({ database, driver }) {
  return database.read(async (connection) => {
    const pieces = [...(await getPiecesById(connection)).values()].sort(
      (left, right) => left.orderIndex - right.orderIndex,
    );
    const texts = new Map(pieces.map(({ id }) => [id, []]));
    const slotRows = await driver.executeStatement(
      'SELECT piece_id, text FROM slot_texts ORDER BY rowid',
    );
    slotRows.forEach(([pieceId, text]) => texts.get(pieceId).push(text));
    return {
      pieces,
      texts,
      activePieces: pieces.filter((piece) => piece.deletedAt === null),
      activeWorks: await listWorks(connection),
      trashItems: await listTrashItems(connection),
    };
  });
}

async function runStep(services, model, state, { operationName, choices, failingWriteIndex }) {
  const remainingChoices = [...choices];
  function select(candidates) {
    if (candidates.length === 0) throw NO_CANDIDATE;
    return candidates[remainingChoices.shift() % candidates.length];
  }

  const { executeStatement } = services.driver;
  let writeIndex = 0;
  services.driver.executeStatement = async (statement, parameters) => {
    if (/^(insert|update|delete|commit)/i.test(statement) && writeIndex++ === failingWriteIndex)
      throw INJECTED_FAILURE;
    return executeStatement(statement, parameters);
  };

  try {
    await LIBRARY_OPERATIONS[operationName]({ services, model, state, select });
  } catch (error) {
    if (![INJECTED_FAILURE, NO_CANDIDATE].includes(error.cause ?? error)) throw error;
  }
  services.driver.executeStatement = executeStatement;
}

function expectNoTextLost(state, model) {
  expect(state.texts).toEqual(model.texts);
  const trashItemIds = state.trashItems.map(({ id }) => id);
  for (const piece of state.pieces.filter(({ deletedAt }) => deletedAt !== null)) {
    expect(model.deletedIds).toContain(piece.id);
    expect(trashItemIds).toContain(piece.isDeletedWithWork ? piece.workId : piece.id);
  }
}

function expectValidWorks({ activeWorks, activePieces, texts }) {
  for (const work of activeWorks) {
    const workPieces = activePieces.filter(({ workId }) => workId === work.id);
    expect(workPieces.map(({ orderIndex }) => orderIndex)).toEqual([...workPieces.keys()]);
    expect(new Set(workPieces.map(({ genre }) => genre))).toEqual(new Set([work.genre]));
    if (work.genre === 'poem') expect(workPieces).toMatchObject([{ displayTitle: work.title }]);
  }
  for (const piece of activePieces.filter(
    ({ workId, status }) => workId !== null || status === 'finished',
  )) {
    expect(activeWorks.map(({ id }) => id)).toContain(piece.workId);
    if (piece.status === 'finished') expect(texts.get(piece.id)).not.toContain('');
  }
}

async function runHistory(steps, checkState = () => undefined) {
  const services = await createTestServices();
  const model = { texts: new Map(), deletedIds: new Set(), backups: [], editCount: 0 };
  let state = await readState(services);
  for (const step of steps) {
    services.clock.addTime({ minutes: 7 });
    await runStep(services, model, state, step);
    state = await readState(services);
    checkState(state, model);
  }
  return { services, model };
}

function checkHistories(numRuns, checkHistory) {
  return fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 100, size: 'max' }), checkHistory),
    { seed: 20270310, numRuns, unbiased: true, endOnFailure: true },
  );
}

test('keeps acknowledged text and valid works through random operations and write failures', () =>
  checkHistories(40, async (steps) => {
    await runHistory(steps, (state, model) => {
      expectNoTextLost(state, model);
      expectValidWorks(state);
    });
  }));

test('changes nothing on the second restore of any backup from a random history', () =>
  checkHistories(15, async (steps) => {
    const { services, model } = await runHistory(steps);
    for (const { backupText } of model.backups) {
      await restoreBackupText(services, backupText);
      const expectedTables = await dumpTables(services);

      await restoreBackupText(services, backupText);

      expect(await dumpTables(services)).toEqual(expectedTables);
    }
  }));

test('restores the works and pieces of a random history into an empty database', () =>
  checkHistories(15, async (steps) => {
    const backupText = await createBackupText((await runHistory(steps)).services);
    const emptyServices = await createTestServices();

    await restoreBackupText(emptyServices, backupText);

    const { works, pieces } = JSON.parse(backupText);
    expect(JSON.parse(await createBackupText(emptyServices))).toMatchObject({ works, pieces });
  }));
