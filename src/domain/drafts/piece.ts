import type { Genre } from '../genre';
import type { SlotKey } from '../skeleton';

export const PIECE_STATUSES = ['draft', 'finished'] as const;

type PieceStatus = (typeof PIECE_STATUSES)[number];

/** Values derived from a piece's text and stored beside it, so that lists never load the text. */
export interface PieceSummary {
  /** The title, or the first line of an untitled piece. Empty for a blank piece. */
  displayTitle: string;
  excerpt: string;
  characterCount: number;
  filledSlotCount: number;
}

export interface Piece extends PieceSummary {
  id: string;
  workId: string | null;
  genre: Genre;
  title: string;
  status: PieceStatus;
  orderIndex: number;
  /** The daily prompt or literary technique that the piece was started from. */
  guide: string | null;
  lastSlotKey: SlotKey | null;
  createdAt: string;
  updatedAt: string;
  /** Stays set while an open finished piece has an empty slot, so refilling it restores `status`. */
  finishedAt: string | null;
}
