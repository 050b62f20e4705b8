import {
  and,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  min,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import type { Piece } from '@/domain/drafts/piece';
import { CONTEXT_LENGTHS, type MatchExcerpts } from '@/domain/search/create-snippet';
import { SLOT_KEYS, type SlotKey } from '@/domain/skeleton';
import type { Work } from '@/domain/works/work';

import type { Connection } from './database';
import { IS_LISTED_PIECE } from './piece-repository';
import { pieces, slotTexts, works } from './schema';

/** The extra length of `storedExcerpt`, for the CRs and other characters that normalization drops. */
const STORED_EXCERPT_MARGIN = 200;

export type WorkHit = Pick<Work, 'id' | 'title' | 'genre'>;

export interface PieceHit
  extends MatchExcerpts, Pick<Piece, 'id' | 'genre' | 'status' | 'displayTitle' | 'excerpt'> {
  workTitle: string | null;
  /** The first slot with a match. It is `null`, with empty excerpts, when only the title matches. */
  slotKey: SlotKey | null;
}

/** Unlike `LIKE`, `instr` has no wildcard to escape. */
function containsTerm(column: SQLWrapper, searchTerm: string): SQL {
  return sql`instr(${column}, ${searchTerm}) > 0`;
}

/** Lists the works outside the trash whose title contains `searchTerm`, newest first. */
export function searchWorks(connection: Connection, searchTerm: string): Promise<WorkHit[]> {
  return connection
    .select({ id: works.id, title: works.title, genre: works.genre })
    .from(works)
    .where(and(isNull(works.deletedAt), containsTerm(works.searchTitle, searchTerm)))
    .orderBy(desc(works.updatedAt));
}

/** Lists the pieces outside the trash that contain `searchTerm`: title matches, then the newest. */
export function searchPieces(connection: Connection, searchTerm: string): Promise<PieceHit[]> {
  const scannedSlots = connection
    .select({
      pieceId: slotTexts.pieceId,
      slotKey: slotTexts.slotKey,
      position: sql`instr(${slotTexts.searchText}, ${searchTerm})`.as('position'),
    })
    .from(slotTexts)
    // Without a limit, SQLite inlines this subquery and scans the text for each use of `position`.
    .limit(Number.MAX_SAFE_INTEGER)
    .as('scanned_slots');
  // With a single `min`, SQLite takes the other columns from the row that has the minimum.
  const firstMatches = connection
    .select({
      pieceId: scannedSlots.pieceId,
      slotKey: scannedSlots.slotKey,
      position: scannedSlots.position,
      slotOrder: min(
        sql`instr(${JSON.stringify(SLOT_KEYS)}, json_quote(${scannedSlots.slotKey}))`,
      ).as('slot_order'),
    })
    .from(scannedSlots)
    .where(gt(scannedSlots.position, 0))
    .groupBy(scannedSlots.pieceId)
    .as('first_matches');

  const { before, after } = CONTEXT_LENGTHS;
  const excerptStart = sql`max(1, ${firstMatches.position} - ${before})`;
  const excerptLength = before + Array.from(searchTerm).length + after;
  const selectExcerpt = (column: SQLWrapper, length: number): SQL<string> =>
    sql`coalesce(substr(${column}, ${excerptStart}, ${length}), '')`;
  const matchesTitle = containsTerm(pieces.searchTitle, searchTerm);

  return connection
    .select({
      id: pieces.id,
      genre: pieces.genre,
      status: pieces.status,
      displayTitle: pieces.displayTitle,
      excerpt: pieces.excerpt,
      workTitle: works.title,
      slotKey: slotTexts.slotKey,
      searchExcerpt: selectExcerpt(slotTexts.searchText, excerptLength),
      storedExcerpt: selectExcerpt(slotTexts.text, excerptLength + STORED_EXCERPT_MARGIN),
    })
    .from(pieces)
    .leftJoin(firstMatches, eq(firstMatches.pieceId, pieces.id))
    .leftJoin(
      slotTexts,
      and(eq(slotTexts.pieceId, pieces.id), eq(slotTexts.slotKey, firstMatches.slotKey)),
    )
    .leftJoin(works, eq(works.id, pieces.workId))
    .where(and(IS_LISTED_PIECE, or(matchesTitle, isNotNull(slotTexts.slotKey))))
    .orderBy(desc(matchesTitle), desc(pieces.updatedAt));
}
