import type { PieceContent } from '../drafts/piece-content';

/** The event that a revision was taken before (or, for `finish`, at). */
export const REVISION_REASONS = [
  'pause',
  'large-deletion',
  'finish',
  'revision-restore',
  'backup-restore',
] as const;

export type RevisionReason = (typeof REVISION_REASONS)[number];

export interface RevisionSummary {
  id: number;
  reason: RevisionReason;
  characterCount: number;
  createdAt: string;
}

export interface Revision extends RevisionSummary {
  pieceId: string;
  content: PieceContent;
}
