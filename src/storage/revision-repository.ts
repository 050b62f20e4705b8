import { desc, eq, inArray } from 'drizzle-orm';

import { countSlotCharacters } from '@/domain/drafts/piece-content';
import type { Revision, RevisionSummary } from '@/domain/revisions/revision';

import type { Connection } from './database';
import { revisions } from './schema';

/** Lists a piece's revisions without their text, newest first. */
export function listRevisions(connection: Connection, pieceId: string): Promise<RevisionSummary[]> {
  return connection
    .select({
      id: revisions.id,
      reason: revisions.reason,
      characterCount: revisions.characterCount,
      createdAt: revisions.createdAt,
    })
    .from(revisions)
    .where(eq(revisions.pieceId, pieceId))
    .orderBy(desc(revisions.id));
}

export async function findRevision(
  connection: Connection,
  revisionId: number,
): Promise<Revision | null> {
  const [revision] = await connection.select().from(revisions).where(eq(revisions.id, revisionId));
  return revision ?? null;
}

export async function insertRevision(
  connection: Connection,
  revision: Omit<Revision, 'id' | 'characterCount'>,
): Promise<void> {
  const characterCount = countSlotCharacters(revision.content.slots);
  await connection.insert(revisions).values({ ...revision, characterCount });
}

export async function deleteRevisions(
  connection: Connection,
  revisionIds: number[],
): Promise<void> {
  await connection.delete(revisions).where(inArray(revisions.id, revisionIds));
}
