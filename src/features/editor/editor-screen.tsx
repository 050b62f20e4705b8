import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SLOT_KEYS } from '@/domain/skeleton';
import { usePieceSession } from '@/providers/use-piece-session';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';

import { PieceEditor } from './piece-editor';

export function EditorScreen(): ReactNode {
  const params = useLocalSearchParams<{
    pieceId: string;
    slotKey?: string;
    start?: string;
    end?: string;
  }>();
  const sessionQuery = usePieceSession(params.pieceId);
  const slotKey = SLOT_KEYS.find((key) => key === params.slotKey);
  const selection = slotKey
    ? { slotKey, start: Number(params.start) || 0, end: Number(params.end) || 0 }
    : null;

  return (
    <Screen>
      {!sessionQuery.data && <StackHeader />}
      <QueryContent query={sessionQuery}>
        {(session) => <PieceEditor session={session} selection={selection} />}
      </QueryContent>
    </Screen>
  );
}
