import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Piece } from '@/domain/drafts/piece';
import { type PieceContent, replaceSlotText } from '@/domain/drafts/piece-content';
import { createDeletionDetector } from '@/domain/revisions/create-deletion-detector';
import type { SlotKey } from '@/domain/skeleton';
import { findActivePiece } from '@/storage/piece-repository';
import { getPieceContent } from '@/storage/slot-text-repository';

import type { ServiceContext } from '../service-context';
import { createAutosave, type SaveStatus } from './create-autosave';
import { savePiece } from './save-piece';

interface PieceSessionState {
  content: PieceContent;
  lastSlotKey: SlotKey | null;
  saveStatus: SaveStatus;
}

/** The one in-memory copy of an open piece. Every screen that shows the piece shares it. */
export interface PieceSession {
  /** The piece as it was when the session opened. */
  piece: Piece;
  store: StoreApi<PieceSessionState>;
  setTitle(title: string): void;
  setSlotText(slotKey: SlotKey, text: string): void;
  /** Shows `content`, which the caller has already stored. It schedules no save. */
  setStoredContent(content: PieceContent): void;
  /** Reads the content from the database again, unless there are unsaved changes. */
  reloadContent(): Promise<void>;
  /** Saves at once. A failure rejects and sets `saveStatus`, so the promise may be ignored. */
  flush(): Promise<void>;
  cancelPendingSave(): void;
}

function createPieceSession(
  context: ServiceContext,
  piece: Piece,
  initialContent: PieceContent,
): PieceSession {
  const store = createStore<PieceSessionState>(() => ({
    content: initialContent,
    lastSlotKey: piece.lastSlotKey,
    saveStatus: 'saved',
  }));
  const detectLargeDeletion = createDeletionDetector();
  const unsavedSnapshots: PieceContent[] = [];

  async function saveCurrentState(): Promise<void> {
    const { content, lastSlotKey } = store.getState();
    const deletionSnapshots = [...unsavedSnapshots];
    await savePiece(context, { pieceId: piece.id, content, lastSlotKey, deletionSnapshots });
    unsavedSnapshots.splice(0, deletionSnapshots.length);
  }

  const autosave = createAutosave(saveCurrentState, (saveStatus) => {
    if (saveStatus !== store.getState().saveStatus) store.setState({ saveStatus });
  });

  return {
    piece,
    store,
    setTitle(title) {
      store.setState(({ content }) => ({ content: { ...content, title } }));
      autosave.markDirty();
    },
    setSlotText(slotKey, text) {
      const { content } = store.getState();
      const snapshot = detectLargeDeletion(content, slotKey, text);
      if (snapshot) unsavedSnapshots.push(snapshot);
      store.setState({ content: replaceSlotText(content, slotKey, text), lastSlotKey: slotKey });
      autosave.markDirty();
    },
    setStoredContent: (content) => store.setState({ content }),
    reloadContent: () =>
      context.database.read(async (connection) => {
        const storedPiece = await findActivePiece(connection, piece.id);
        if (!storedPiece) return;
        const content = await getPieceContent(connection, storedPiece);
        if (store.getState().saveStatus === 'saved') store.setState({ content });
      }),
    flush: autosave.flush,
    cancelPendingSave: autosave.cancel,
  };
}

/** Resolves with `null` when the piece does not exist or is in the trash. */
export function loadPieceSession(
  context: ServiceContext,
  pieceId: string,
): Promise<PieceSession | null> {
  return context.database.read(async (connection) => {
    const piece = await findActivePiece(connection, pieceId);
    return piece && createPieceSession(context, piece, await getPieceContent(connection, piece));
  });
}
