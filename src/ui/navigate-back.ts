import { router } from 'expo-router';

/** Pops the current screen. A screen that a link opened has no history, and goes to Write home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
