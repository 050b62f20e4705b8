import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { RecoveryScreen } from './recovery-screen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function restartAtHome(): void {
    router.replace('/');
    void retry();
  }
  return <RecoveryScreen cause="renderFailed" onRetry={restartAtHome} />;
}
