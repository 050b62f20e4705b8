import { and, eq } from 'drizzle-orm';

import type { FlagDismissal } from '@/domain/revise/hint';

import type { Connection } from './database';
import { flagDismissals } from './schema';

export function listFlagDismissals(
  connection: Connection,
  pieceId: string,
): Promise<FlagDismissal[]> {
  return connection
    .select({ ruleId: flagDismissals.ruleId, textHash: flagDismissals.textHash })
    .from(flagDismissals)
    .where(eq(flagDismissals.pieceId, pieceId));
}

export async function insertFlagDismissal(
  connection: Connection,
  pieceId: string,
  { ruleId, textHash }: FlagDismissal,
): Promise<void> {
  await connection
    .insert(flagDismissals)
    .values({ pieceId, ruleId, textHash })
    .onConflictDoNothing();
}

export async function deleteFlagDismissal(
  connection: Connection,
  pieceId: string,
  { ruleId, textHash }: FlagDismissal,
): Promise<void> {
  await connection
    .delete(flagDismissals)
    .where(
      and(
        eq(flagDismissals.pieceId, pieceId),
        eq(flagDismissals.ruleId, ruleId),
        eq(flagDismissals.textHash, textHash),
      ),
    );
}
