import { and, eq } from 'drizzle-orm';

import type { Connection } from './database';
import { sentenceBaselines } from './schema';

export type SentenceBaseline = typeof sentenceBaselines.$inferSelect;

export async function findSentenceBaseline(
  connection: Connection,
  pieceId: string,
  date: string,
): Promise<SentenceBaseline | null> {
  const [baseline] = await connection
    .select()
    .from(sentenceBaselines)
    .where(and(eq(sentenceBaselines.pieceId, pieceId), eq(sentenceBaselines.date, date)));
  return baseline ?? null;
}

export async function upsertSentenceBaseline(
  connection: Connection,
  baseline: SentenceBaseline,
): Promise<void> {
  await connection
    .insert(sentenceBaselines)
    .values(baseline)
    .onConflictDoUpdate({ target: sentenceBaselines.pieceId, set: baseline });
}
