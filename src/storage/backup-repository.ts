import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Backup } from '@/domain/backup/backup-format';
import { fillSkeleton, type PieceContent } from '@/domain/drafts/piece-content';

import type { Connection } from './database';
import { IS_LISTED_PIECE, type PieceRow } from './piece-repository';
import {
  dailyLogs,
  drillAttempts,
  flagCounts,
  flagDismissals,
  pieces,
  readingStates,
  revisions,
  slotTexts,
  works,
} from './schema';
import { createSlotTextRows, getSlotsByPieceId } from './slot-text-repository';

const PIECE_BATCH_SIZE = 25;

type LearningRecords = Pick<
  Backup,
  'flagDismissals' | 'flagCounts' | 'drillAttempts' | 'dailyLogs' | 'readingStates'
>;

/** Reads the works and listed pieces outside the trash. */
export async function readLibrary(
  connection: Connection,
): Promise<Pick<Backup, 'works' | 'pieces'>> {
  const slotsByPieceId = await getSlotsByPieceId(connection);
  const pieceRows = await connection
    .select()
    .from(pieces)
    .where(IS_LISTED_PIECE)
    .orderBy(pieces.id);
  return {
    works: await connection.select().from(works).where(isNull(works.deletedAt)).orderBy(works.id),
    pieces: pieceRows.map((piece) => ({
      ...piece,
      slots: fillSkeleton(piece.genre, slotsByPieceId.get(piece.id) ?? []),
    })),
  };
}

export async function readLearningRecords(connection: Connection): Promise<LearningRecords> {
  return {
    flagDismissals: await connection
      .select(getTableColumns(flagDismissals))
      .from(flagDismissals)
      .innerJoin(pieces, and(eq(pieces.id, flagDismissals.pieceId), IS_LISTED_PIECE)),
    flagCounts: await connection
      .select(getTableColumns(flagCounts))
      .from(flagCounts)
      .innerJoin(pieces, and(eq(pieces.id, flagCounts.pieceId), IS_LISTED_PIECE)),
    drillAttempts: await connection.select().from(drillAttempts),
    dailyLogs: await connection.select().from(dailyLogs),
    readingStates: await connection.select().from(readingStates),
  };
}

/** Passes `rows` as one JSON parameter, which avoids SQLite's limit on the parameter count. */
function selectRows<Table extends SQLiteTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][],
): SQL {
  const keys = Object.keys(getTableColumns(table));
  // Arrays, unlike objects, do not repeat the keys in each row.
  const json = JSON.stringify(rows.map((row) => keys.map((key) => row[key])));
  const columns = keys.map((_, index) => sql`value ->> ${`$[${index}]`}`);
  // SQLite needs a WHERE clause to parse an ON CONFLICT after a SELECT.
  return sql`select ${sql.join(columns, sql`, `)} from jsonb_each(${json}) where true`;
}

/** Inserts `newPieces` with their text, in batches that bound the size of the JSON parameter. */
export async function insertPieces(
  connection: Connection,
  newPieces: readonly (PieceRow & PieceContent)[],
): Promise<void> {
  for (let index = 0; index < newPieces.length; index += PIECE_BATCH_SIZE) {
    const batch = newPieces.slice(index, index + PIECE_BATCH_SIZE);
    const slotRows = batch.flatMap(({ id, slots }) => createSlotTextRows(id, slots));
    await connection.insert(pieces).select(selectRows(pieces, batch));
    await connection.insert(slotTexts).select(selectRows(slotTexts, slotRows));
  }
}

/** Adds `records` to those stored. No count decreases, and no met day or read mark is lost. */
export async function mergeLearningRecords(
  connection: Connection,
  records: LearningRecords,
): Promise<void> {
  await connection
    .insert(flagDismissals)
    .select(selectRows(flagDismissals, records.flagDismissals))
    .onConflictDoNothing();
  await connection
    .insert(flagCounts)
    .select(selectRows(flagCounts, records.flagCounts))
    .onConflictDoNothing();
  await connection
    .insert(drillAttempts)
    .select(selectRows(drillAttempts, records.drillAttempts))
    .onConflictDoNothing();
  await connection
    .insert(dailyLogs)
    .select(selectRows(dailyLogs, records.dailyLogs))
    .onConflictDoUpdate({
      target: dailyLogs.date,
      set: {
        drillsDone: sql`max(drills_done, excluded.drills_done)`,
        sentencesWritten: sql`max(sentences_written, excluded.sentences_written)`,
        goalMet: sql`max(goal_met, excluded.goal_met)`,
      },
    });
  await connection
    .insert(readingStates)
    .select(selectRows(readingStates, records.readingStates))
    .onConflictDoUpdate({
      target: readingStates.textId,
      set: { readAt: sql`coalesce(read_at, excluded.read_at)` },
    });
}

/** Includes the pieces in the trash. */
export async function getPiecesById(connection: Connection): Promise<Map<string, PieceRow>> {
  return new Map((await connection.select().from(pieces)).map((piece) => [piece.id, piece]));
}

/** Includes the works in the trash. */
export async function getWorksById(
  connection: Connection,
): Promise<Map<string, typeof works.$inferSelect>> {
  return new Map((await connection.select().from(works)).map((work) => [work.id, work]));
}

export async function hasBackupRevision(
  connection: Connection,
  pieceId: string,
  content: PieceContent,
): Promise<boolean> {
  const matches = await connection
    .select({ id: revisions.id })
    .from(revisions)
    .where(
      and(
        eq(revisions.pieceId, pieceId),
        eq(revisions.reason, 'backup-restore'),
        eq(revisions.content, content),
      ),
    );
  return matches.length > 0;
}
