import type { SlotText } from '@/domain/drafts/piece-content';
import { hashSentences } from '@/domain/progress/hash-sentences';
import type { Connection } from '@/storage/database';
import {
  findSentenceBaseline,
  type SentenceBaseline,
  upsertSentenceBaseline,
} from '@/storage/sentence-baseline-repository';

import { recordDailyActivity } from './record-daily-activity';

interface TextChange {
  pieceId: string;
  /** The local date of the change. */
  date: string;
  previousSlots: readonly SlotText[];
  slots: readonly SlotText[];
}

/** On the first change of a day, stores the text from before that change as the baseline. */
async function ensureBaseline(
  connection: Connection,
  { pieceId, date, previousSlots }: TextChange,
): Promise<SentenceBaseline> {
  const storedBaseline = await findSentenceBaseline(connection, pieceId, date);
  if (storedBaseline) return storedBaseline;
  const baseline = {
    pieceId,
    date,
    creditedCount: 0,
    sentenceHashes: hashSentences(previousSlots),
  };
  await upsertSentenceBaseline(connection, baseline);
  return baseline;
}

/** Credits typed sentences beyond the most that the piece has already earned on that date. */
export async function creditSentences(connection: Connection, change: TextChange): Promise<void> {
  const baseline = await ensureBaseline(connection, change);
  const baselineHashes = new Set(baseline.sentenceHashes);
  const newCount = hashSentences(change.slots).filter((hash) => !baselineHashes.has(hash)).length;
  const sentencesWritten = newCount - baseline.creditedCount;
  if (sentencesWritten <= 0) return;

  await upsertSentenceBaseline(connection, { ...baseline, creditedCount: newCount });
  await recordDailyActivity(connection, change.date, { sentencesWritten });
}

/** Adds imported or restored text to the baseline of that date, so that it earns no credit. */
export async function exemptSentences(connection: Connection, change: TextChange): Promise<void> {
  const baseline = await ensureBaseline(connection, change);
  const exemptHashes = hashSentences([...change.previousSlots, ...change.slots]);
  // The sentences credited so far join the baseline too, so the count starts again from 0.
  await upsertSentenceBaseline(connection, {
    ...baseline,
    creditedCount: 0,
    sentenceHashes: [...new Set([...baseline.sentenceHashes, ...exemptHashes])],
  });
}
