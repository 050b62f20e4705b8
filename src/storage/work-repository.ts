import { and, count, desc, eq, isNull, sql } from 'drizzle-orm';

import { toSearchText } from '@/domain/text/search-text';
import type { Work, WorkSummary } from '@/domain/works/work';

import type { Connection } from './database';
import { pieces, works } from './schema';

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

/** Lists the works outside the trash, most recently changed first. */
export function listWorks(connection: Connection): Promise<WorkSummary[]> {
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
    .where(isNull(works.deletedAt))
    .groupBy(works.id)
    .orderBy(desc(works.updatedAt));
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
