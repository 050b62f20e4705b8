import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../service-context';
import { type CloseOutcome, closePiece } from './close-piece';
import { loadPieceSession, type PieceSession } from './piece-session';

export interface PieceSessionRegistry {
  /** Returns the piece's shared session, or `null` if it is deleted. Pair each session with `release`. */
  acquire(pieceId: string): Promise<PieceSession | null>;
  /**
   * Saves, and closes the piece when no other screen holds it. If the save fails, this rejects and
   * the session stays registered with its unsaved text.
   */
  release(session: PieceSession): Promise<CloseOutcome>;
  /** The sessions that no screen holds and whose save has failed. */
  unsavedSessions: StoreApi<readonly PieceSession[]>;
  /** Saves every session. Rejects when a save fails. */
  flushAll(): Promise<void>;
  /** Call after a write that bypasses the sessions, or their next save would revert it. */
  reloadAll(): Promise<void>;
  /** Drops every session together with its unsaved text. */
  discardAll(): void;
}

interface RegistryEntry {
  session: PieceSession;
  referenceCount: number;
}

/** An entry that no screen holds and that has nothing to save may be older than the database. */
function isInUse({ session, referenceCount }: RegistryEntry): boolean {
  return referenceCount > 0 || session.store.getState().saveStatus !== 'saved';
}

export function createPieceSessionRegistry(context: ServiceContext): PieceSessionRegistry {
  const entries = new Map<string, RegistryEntry>();
  const unsavedSessions = createStore<readonly PieceSession[]>(() => []);

  function refreshUnsavedSessions(): void {
    const sessions = Array.from(entries.values())
      .filter((entry) => entry.referenceCount === 0 && isInUse(entry))
      .map((entry) => entry.session);
    unsavedSessions.setState(sessions, true);
  }

  function retainSession(pieceId: string): PieceSession | null {
    const entry = entries.get(pieceId);
    if (!entry || !isInUse(entry)) return null;
    entry.referenceCount += 1;
    refreshUnsavedSessions();
    return entry.session;
  }

  function registerSession(session: PieceSession): PieceSession {
    entries.set(session.piece.id, { session, referenceCount: 1 });
    session.store.subscribe(({ saveStatus }, previous) => {
      if (saveStatus !== previous.saveStatus) refreshUnsavedSessions();
    });
    return session;
  }

  return {
    unsavedSessions,
    async acquire(pieceId) {
      const openSession = retainSession(pieceId);
      if (openSession) return openSession;
      const loadedSession = await loadPieceSession(context, pieceId);
      if (!loadedSession) return null;
      // A concurrent call may have registered the piece during the load.
      return retainSession(pieceId) ?? registerSession(loadedSession);
    },
    async release(session) {
      const pieceId = session.piece.id;
      const entry = entries.get(pieceId);
      if (entry?.session !== session) return 'unchanged';
      try {
        await session.flush();
      } finally {
        entry.referenceCount -= 1;
        refreshUnsavedSessions();
      }
      if (isInUse(entry)) return 'unchanged';
      entries.delete(pieceId);
      return closePiece(context, pieceId);
    },
    async flushAll() {
      await Promise.all(Array.from(entries.values(), ({ session }) => session.flush()));
    },
    async reloadAll() {
      await Promise.all(Array.from(entries.values(), ({ session }) => session.reloadContent()));
    },
    discardAll() {
      entries.forEach(({ session }) => session.cancelPendingSave());
      entries.clear();
      refreshUnsavedSessions();
    },
  };
}
