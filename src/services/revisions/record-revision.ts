import type { DateTime } from 'luxon';

import { isSameContent } from '@/domain/drafts/piece-content';
import type { Revision } from '@/domain/revisions/revision';
import { selectExpiredRevisions } from '@/domain/revisions/select-expired-revisions';
import { isBlank } from '@/domain/text/blank-text';
import { toTimestamp } from '@/domain/time';
import type { Connection } from '@/storage/database';
import {
  deleteRevisions,
  findRevision,
  insertRevision,
  listRevisions,
} from '@/storage/revision-repository';

type NewRevision = Pick<Revision, 'pieceId' | 'reason' | 'content'>;

function isRedundant(revision: NewRevision, latestRevision: Revision): boolean {
  const addsReason = revision.reason !== 'pause' && revision.reason !== latestRevision.reason;
  return !addsReason && isSameContent(revision.content, latestRevision.content);
}

/** Stores a snapshot unless its slots are empty or it repeats the latest, and thins older ones. */
export async function recordRevision(
  connection: Connection,
  revision: NewRevision,
  now: DateTime<true>,
): Promise<void> {
  if (revision.content.slots.every((slot) => isBlank(slot.text))) return;

  const summaries = await listRevisions(connection, revision.pieceId);
  const latestRevision = summaries[0] && (await findRevision(connection, summaries[0].id));
  if (latestRevision && isRedundant(revision, latestRevision)) return;

  await insertRevision(connection, { ...revision, createdAt: toTimestamp(now) });
  const expiredIds = selectExpiredRevisions(summaries, now).map(({ id }) => id);
  await deleteRevisions(connection, expiredIds);
}
