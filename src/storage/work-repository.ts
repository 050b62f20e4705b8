import { and, asc, count, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Piece } from '@/domain/drafts/piece';
import type { Genre } from '@/domain/genre';
import { toSearchText } from '@/domain/text/search-text';
import type { Work, WorkSummary } from '@/domain/works/work';

import type { Connection } from './database';
import { IS_LISTED_PIECE } from './piece-repository';
import { pieces, works } from './schema';

/** A row of a work's table of contents. */
export type ContentsEntry = Pick<
  Piece,
  'id' | 'genre' | 'status' | 'displayTitle' | 'characterCount' | 'filledSlotCount' | 'finishedAt'
>;

const WORK_COLUMNS = {
  id: works.id,
  title: works.title,
  genre: works.genre,
  createdAt: works.createdAt,
  updatedAt: works.updatedAt,
};

/** Finds a work outside the trash. */
export async function findActiveWork(connection: Connection, workId: string): Promise<Work | null> {
  const [work] = await connection
    .select(WORK_COLUMNS)
    .from(works)
    .where(and(eq(works.id, workId), isNull(works.deletedAt)));
  return work ?? null;
}

export async function getActiveWork(connection: Connection, workId: string): Promise<Work> {
  const work = await findActiveWork(connection, workId);
  if (!work) throw new Error(`workId ${workId} does not exist or is in the trash`);
  return work;
}

/** Lists the works outside the trash, of `genre` if it is given, most recently changed first. */
export function listWorks(connection: Connection, genre?: Genre): Promise<WorkSummary[]> {
  return connection
    .select({
      ...WORK_COLUMNS,
      finishedPieceCount: count(pieces.id),
      characterCount: sql<number>`coalesce(sum(${pieces.characterCount}), 0)`,
    })
    .from(works)
    .leftJoin(
      pieces,
      and(eq(pieces.workId, works.id), eq(pieces.status, 'finished'), isNull(pieces.deletedAt)),
    )
    .where(and(isNull(works.deletedAt), genre && eq(works.genre, genre)))
    .groupBy(works.id)
    .orderBy(desc(works.updatedAt));
}

/** Lists the pieces of a work that the writer can see, drafts included, by `orderIndex`. */
export function listWorkContents(connection: Connection, workId: string): Promise<ContentsEntry[]> {
  return connection
    .select({
      id: pieces.id,
      genre: pieces.genre,
      status: pieces.status,
      displayTitle: pieces.displayTitle,
      characterCount: pieces.characterCount,
      filledSlotCount: pieces.filledSlotCount,
      finishedAt: pieces.finishedAt,
    })
    .from(pieces)
    .where(and(eq(pieces.workId, workId), IS_LISTED_PIECE))
    .orderBy(asc(pieces.orderIndex));
}

export async function insertWork(connection: Connection, work: Work): Promise<void> {
  await connection.insert(works).values({ ...work, searchTitle: toSearchText(work.title) });
}

export async function updateWork(
  connection: Connection,
  workId: string,
  changes: Partial<Pick<typeof works.$inferSelect, 'title' | 'updatedAt' | 'deletedAt'>>,
): Promise<void> {
  const searchTitle = changes.title === undefined ? undefined : toSearchText(changes.title);
  await connection
    .update(works)
    .set({ ...changes, searchTitle })
    .where(eq(works.id, workId));
}
