import { getDrills } from '@/catalog/drills';
import { submitAnswer } from '@/services/drills/submit-answer';
import { loadGrowth } from '@/services/progress/load-growth';
import type { ServiceContext } from '@/services/service-context';

/** Passes the first `drillCount` drills of the catalog. */
export async function passDrills(context: ServiceContext, drillCount: number) {
  for (const drill of getDrills().slice(0, drillCount)) {
    await submitAnswer(context, drill, drill.modelAnswer);
  }
}

export function readGrowth({ database, clock }: ServiceContext) {
  return database.read((connection) => loadGrowth(connection, clock.getNow().toISODate()));
}
