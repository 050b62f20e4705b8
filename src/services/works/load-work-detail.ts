import type { WorkSummary } from '@/domain/works/work';
import type { Connection } from '@/storage/database';
import { type ContentsEntry, findActiveWork, listWorkContents } from '@/storage/work-repository';

export interface WorkDetail extends WorkSummary {
  pieces: ContentsEntry[];
}

export async function loadWorkDetail(
  connection: Connection,
  workId: string,
): Promise<WorkDetail | null> {
  const work = await findActiveWork(connection, workId);
  if (!work) return null;
  const pieces = await listWorkContents(connection, workId);
  const finishedPieces = pieces.filter((piece) => piece.status === 'finished');
  return {
    ...work,
    pieces,
    finishedPieceCount: finishedPieces.length,
    characterCount: finishedPieces.reduce((total, piece) => total + piece.characterCount, 0),
  };
}
