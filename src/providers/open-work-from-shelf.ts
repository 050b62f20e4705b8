import { router } from 'expo-router';

import { getWorkRoute } from './routes';

/** Replaces the screens above the tabs with Work detail, so that Back leads to the shelf. */
export function openWorkFromShelf(workId: string, params?: { finishedPieceId: string }): void {
  router.dismissTo('/works');
  router.push(getWorkRoute(workId, params));
}
