import { GENRES } from '@/domain/genre';
import { getSlotKeys } from '@/domain/skeleton';
import { closePiece } from '@/services/pieces/close-piece';
import { createDraft } from '@/services/pieces/create-draft';
import { trashPiece, trashWork } from '@/services/trash/move-to-trash';
import { purgeTrashItems } from '@/services/trash/purge-trash';
import { restorePiece, restoreWork } from '@/services/trash/restore-from-trash';
import { finishPiece, movePieceToWork } from '@/services/works/finish-piece';
import { reorderPieces } from '@/services/works/reorder-pieces';

import { createBackupText, restoreBackupText } from '../support/backup-fixtures';
import { createSlots, saveSlotTexts } from '../support/library-fixtures';

// An operation calls one use case and, only if that resolves, updates the model:
// `model.texts` maps each piece to its acknowledged slot texts, and `model.deletedIds` holds the
// pieces that the writer deleted. `select` picks an element, and skips the operation if none exists.

function createTexts({ model, select }, genre) {
  model.editCount += 1;
  const hasEmptySlot = select([false, false, false, true]);
  return getSlotKeys(genre).map((_, index) =>
    hasEmptySlot && index === 1 ? '' : `${model.editCount}번째 글이다.`,
  );
}

async function addDraft(step, genre, workId) {
  const texts = createTexts(step, genre);
  const pieceId = await createDraft(step.services, {
    genre,
    workId,
    slots: createSlots(genre, texts),
  });
  step.model.texts.set(pieceId, texts);
}

function selectTarget({ state, select }, piece) {
  const existingTargets = state.activeWorks
    .filter((work) => work.genre === piece.genre && piece.genre !== 'poem')
    .map((work) => ({ kind: 'existing', workId: work.id }));
  return select([{ kind: 'new', title: '새 작품' }, ...existingTargets, ...existingTargets]);
}

function getPieceIdsOfTrashItem({ pieces }, item) {
  if (item.kind === 'piece') return [item.id];
  return pieces
    .filter((piece) => piece.workId === item.id && piece.isDeletedWithWork)
    .map(({ id }) => id);
}

export const LIBRARY_OPERATIONS = {
  createDraft: (step) => addDraft(step, step.select(GENRES)),

  continueWork(step) {
    const work = step.select(step.state.activeWorks.filter(({ genre }) => genre !== 'poem'));
    return addDraft(step, work.genre, work.id);
  },

  async editPiece(step) {
    const piece = step.select(step.state.activePieces);
    const texts = createTexts(step, piece.genre);
    await saveSlotTexts(step.services, piece.id, texts);
    step.model.texts.set(piece.id, texts);
  },

  closePiece: ({ services, state, select }) => closePiece(services, select(state.activePieces).id),

  finishPiece(step) {
    const piece = step.select(
      step.state.activePieces.filter(({ id }) => !step.model.texts.get(id).includes('')),
    );
    return finishPiece(step.services, piece.id, selectTarget(step, piece));
  },

  movePiece(step) {
    const piece = step.select(step.state.activePieces.filter(({ workId }) => workId !== null));
    return movePieceToWork(step.services, piece.id, selectTarget(step, piece));
  },

  reorderPieces({ services, state, select }) {
    const work = select(state.activeWorks);
    const pieceIds = state.activePieces
      .filter(({ workId }) => workId === work.id)
      .map(({ id }) => id);
    const movedId = select(pieceIds);
    return reorderPieces(services, work.id, [movedId, ...pieceIds.filter((id) => id !== movedId)]);
  },

  async trashPiece({ services, model, state, select }) {
    const { id } = select(state.activePieces);
    await trashPiece(services, id);
    model.deletedIds.add(id);
  },

  async trashWork({ services, model, state, select }) {
    const work = select(state.activeWorks);
    const mode = select(['delete-pieces', 'return-to-drafts']);
    await trashWork(services, work.id, mode);
    if (mode === 'return-to-drafts') return;
    state.activePieces
      .filter(({ workId }) => workId === work.id)
      .forEach(({ id }) => model.deletedIds.add(id));
  },

  async restoreTrashItem({ services, model, state, select }) {
    const item = select(state.trashItems);
    await (item.kind === 'work' ? restoreWork : restorePiece)(services, item.id);
    getPieceIdsOfTrashItem(state, item).forEach((id) => model.deletedIds.delete(id));
  },

  async purgeTrashItem({ services, model, state, select }) {
    const item = select(state.trashItems);
    await purgeTrashItems(services, [item]);
    getPieceIdsOfTrashItem(state, item).forEach((id) => model.texts.delete(id));
  },

  async createBackup({ services, model, state }) {
    const texts = new Map(state.activePieces.map(({ id }) => [id, model.texts.get(id)]));
    model.backups.push({ backupText: await createBackupText(services), texts });
  },

  async restoreBackup({ services, model, select }) {
    const { backupText, texts } = select(model.backups);
    await restoreBackupText(services, backupText);
    for (const [id, backupTexts] of texts) {
      const isBackupNewer = parseInt(backupTexts[0]) > parseInt(model.texts.get(id)?.[0] ?? '0');
      if (isBackupNewer) model.texts.set(id, backupTexts);
      model.deletedIds.delete(id);
    }
  },
};
