import { and, desc, eq, isNotNull, isNull, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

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

function selectSearchText(slots: Record<'searchText' | 'text', SQLWrapper>): SQL {
  return sql`coalesce(${slots.searchText}, ${slots.text})`;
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

/** A subquery for the key of the first slot of the outer query's piece that contains `searchTerm`. */
function selectFirstMatchingSlotKey(connection: Connection, searchTerm: string): SQLWrapper {
  const slots = alias(slotTexts, 'candidate_slots');
  const slotIndexCases = SLOT_KEYS.map((slotKey, index) => sql`when ${slotKey} then ${index}`);
  return connection
    .select({ slotKey: slots.slotKey })
    .from(slots)
    .where(and(eq(slots.pieceId, pieces.id), containsTerm(selectSearchText(slots), searchTerm)))
    .orderBy(sql`case ${slots.slotKey} ${sql.join(slotIndexCases, sql` `)} end`)
    .limit(1);
}

/** Lists the pieces outside the trash that contain `searchTerm`: title matches, then the newest. */
export function searchPieces(connection: Connection, searchTerm: string): Promise<PieceHit[]> {
  const firstSlotKey = selectFirstMatchingSlotKey(connection, searchTerm);
  const { before, after } = CONTEXT_LENGTHS;
  const excerptStart = sql`max(1, instr(${selectSearchText(slotTexts)}, ${searchTerm}) - ${before})`;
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
      searchExcerpt: selectExcerpt(selectSearchText(slotTexts), excerptLength),
      storedExcerpt: selectExcerpt(slotTexts.text, excerptLength + STORED_EXCERPT_MARGIN),
    })
    .from(pieces)
    .leftJoin(slotTexts, and(eq(slotTexts.pieceId, pieces.id), eq(slotTexts.slotKey, firstSlotKey)))
    .leftJoin(works, eq(works.id, pieces.workId))
    .where(and(IS_LISTED_PIECE, or(matchesTitle, isNotNull(slotTexts.slotKey))))
    .orderBy(desc(matchesTitle), desc(pieces.updatedAt));
}
