/**
 * Returns `pieces` with those named by `orderedIds` in that order. Any other piece keeps its index,
 * and an unknown id is ignored, so an order stays valid after a piece is added or removed.
 */
export function applyPieceOrder<Item extends { id: string }>(
  pieces: readonly Item[],
  orderedIds: readonly string[],
): Item[] {
  const piecesById = new Map(pieces.map((piece) => [piece.id, piece]));
  const uniqueIds = new Set(orderedIds);
  const orderedPieces = [...uniqueIds].flatMap((id) => piecesById.get(id) ?? []);
  return pieces.map((piece) =>
    uniqueIds.has(piece.id) ? (orderedPieces.shift() ?? piece) : piece,
  );
}
