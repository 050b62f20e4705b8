import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Connection } from './database';
import { readingStates } from './schema';

export interface ReadingPosition {
  /** An index into the result of `listScrollAnchors`. */
  paragraphIndex: number;
  isEndVisible: boolean;
}

export async function listReadTextIds(connection: Connection): Promise<string[]> {
  const rows = await connection
    .select({ textId: readingStates.textId })
    .from(readingStates)
    .where(isNotNull(readingStates.readAt));
  return rows.map((row) => row.textId);
}

/** Returns the `paragraphIndex` at which `textId` opens. */
export async function getResumeIndex(connection: Connection, textId: string): Promise<number> {
  const [row] = await connection
    .select({ paragraphIndex: readingStates.paragraphIndex })
    .from(readingStates)
    .where(eq(readingStates.textId, textId));
  return row?.paragraphIndex ?? 0;
}

/** A position at the end sets `readAt` once, and makes the text reopen at its start. */
export async function saveReadingPosition(
  connection: Connection,
  textId: string,
  { paragraphIndex, isEndVisible }: ReadingPosition,
  updatedAt: string,
): Promise<void> {
  // The backup format has no negative index, so storing one would make every backup fail.
  const changes = { paragraphIndex: isEndVisible ? 0 : Math.max(0, paragraphIndex), updatedAt };
  await connection
    .insert(readingStates)
    .values({ textId, ...changes })
    .onConflictDoUpdate({ target: readingStates.textId, set: changes });
  if (!isEndVisible) return;
  await connection
    .update(readingStates)
    .set({ readAt: updatedAt })
    .where(and(eq(readingStates.textId, textId), isNull(readingStates.readAt)));
}
