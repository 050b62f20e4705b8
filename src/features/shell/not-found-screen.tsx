import type { ReactNode } from 'react';

import { NotFoundState } from '@/ui/not-found-state';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
