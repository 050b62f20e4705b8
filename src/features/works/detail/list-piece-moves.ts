interface PieceMove {
  name: 'top' | 'up' | 'down' | 'bottom';
  toIndex: number;
}

/** Lists the four moves of the piece at `index`. One that has no effect has `index` as `toIndex`. */
export function listPieceMoves(index: number, pieceCount: number): PieceMove[] {
  const lastIndex = pieceCount - 1;
  return [
    { name: 'top', toIndex: 0 },
    { name: 'up', toIndex: Math.max(0, index - 1) },
    { name: 'down', toIndex: Math.min(lastIndex, index + 1) },
    { name: 'bottom', toIndex: lastIndex },
  ];
}
