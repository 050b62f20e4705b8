import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useId } from 'react';

import { DRILL_TECHNIQUES } from '@/domain/drills/drill-technique';
import type { SessionPlan } from '@/domain/drills/session-state';
import { useServices } from '@/providers/services-context';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { loadSessionPlan } from '@/services/drills/load-session-plan';
import type { Connection } from '@/storage/database';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';

import { DrillSession } from './drill-session';

export function DrillSessionScreen(): ReactNode {
  const params = useLocalSearchParams<{ technique?: string }>();
  const { database, skippedDrills } = useServices();
  const screenId = useId();
  const technique = DRILL_TECHNIQUES.find((candidate) => candidate === params.technique);
  const isUnknownTechnique = technique !== params.technique;

  function loadPlan(connection: Connection): Promise<SessionPlan> {
    return loadSessionPlan(connection, technique, skippedDrills.store.getState().drillIds);
  }

  // Loads once for each visit, because the session's own writes must not change its drills.
  const planQuery = useDatabaseQuery(
    ['drill-session', screenId, params.technique],
    async (connection) => (isUnknownTechnique ? null : loadPlan(connection)),
    { enabled: (query) => query.state.data === undefined },
  );

  return (
    <Screen>
      {!planQuery.data && <StackHeader />}
      <QueryContent query={planQuery}>
        {(plan) => (
          <DrillSession
            key={technique}
            initialPlan={plan}
            loadNextPlan={() => database.read(loadPlan)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
