import type { Href } from 'expo-router';

export function getWorkReaderRoute(workId: string): Href {
  return { pathname: '/work/[workId]/read', params: { workId } };
}

export function getChapterRoute(workId: string, pieceId: string): Href {
  return { pathname: '/work/[workId]/read/[pieceId]', params: { workId, pieceId } };
}

export function getMovePieceRoute(workId: string, pieceId: string): Href {
  return { pathname: '/work/[workId]/move/[pieceId]', params: { workId, pieceId } };
}

export function getImportRoute(workId: string): Href {
  return { pathname: '/import', params: { workId } };
}
