import { type SelectedDrill, selectDrills } from '@/domain/drills/select-drills';
import type { TechniqueProgress } from '@/domain/drills/technique-progress';
import { getDailyLog } from '@/storage/daily-log-repository';
import type { Connection } from '@/storage/database';
import { sumFlagCountsByTechnique } from '@/storage/flag-count-repository';

import { loadDrillHistories } from './load-drill-histories';
import { loadTechniqueProgress } from './load-technique-progress';

interface DrillHomeData {
  techniques: TechniqueProgress[];
  dailyDrills: SelectedDrill[];
  passedTodayCount: number;
}

export async function loadDrillHome(
  connection: Connection,
  today: string,
  skippedDrillIds: readonly string[],
): Promise<DrillHomeData> {
  const histories = await loadDrillHistories(connection);
  const passedHistories = histories.filter(({ lastPassedAt }) => lastPassedAt !== null);
  const passedDrillIds = new Set(passedHistories.map(({ drill }) => drill.id));
  const flagCounts = await sumFlagCountsByTechnique(connection);
  return {
    techniques: await loadTechniqueProgress(connection, passedDrillIds),
    dailyDrills: selectDrills({ histories, flagCounts, skippedDrillIds }),
    passedTodayCount: (await getDailyLog(connection, today)).drillsDone,
  };
}
