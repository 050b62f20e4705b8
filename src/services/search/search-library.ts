import { toSearchText } from '@/domain/text/search-text';
import type { Connection } from '@/storage/database';
import {
  type PieceHit,
  searchPieces,
  searchWorks,
  type WorkHit,
} from '@/storage/search-repository';

export interface SearchResults {
  /** The normalized query. It is empty for a blank query, which matches nothing. */
  searchTerm: string;
  works: WorkHit[];
  pieces: PieceHit[];
}

/** Finds `query`, as one literal phrase in any letter case, in titles and manuscripts. */
export async function searchLibrary(connection: Connection, query: string): Promise<SearchResults> {
  const searchTerm = toSearchText(query).trim();
  if (searchTerm === '') return { searchTerm, works: [], pieces: [] };
  return {
    searchTerm,
    works: await searchWorks(connection, searchTerm),
    pieces: await searchPieces(connection, searchTerm),
  };
}
