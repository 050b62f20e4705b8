import type { Href } from 'expo-router';

import type { DrillTechnique } from '@/domain/drills/drill-technique';
import type { SlotKey } from '@/domain/skeleton';
import type { Span } from '@/domain/text/span';

/** A span of a slot's text as it is stored. */
export interface SlotSelection extends Span {
  slotKey: SlotKey;
}

export function getEditorRoute(pieceId: string, selection?: SlotSelection): Href {
  return { pathname: '/piece/[pieceId]', params: { pieceId, ...selection } };
}

export function getPieceRoute(pieceId: string, screen: 'revise' | 'finish' | 'history'): Href {
  return { pathname: `/piece/[pieceId]/${screen}`, params: { pieceId } };
}

/** `finishedPieceId` makes Work detail stamp the seal. */
export function getWorkRoute(workId: string, params?: { finishedPieceId: string }): Href {
  return { pathname: '/work/[workId]', params: { workId, ...params } };
}

/** `position: 'start'` makes Reader ignore the stored reading position. */
export function getReaderRoute(textId: string, params?: { position: 'start' }): Href {
  return { pathname: '/text/[textId]', params: { textId, ...params } };
}

/** Without `technique`, the session holds today's five drills. */
export function getDrillSessionRoute(technique?: DrillTechnique): Href {
  return { pathname: '/drill-session', params: technique ? { technique } : {} };
}
