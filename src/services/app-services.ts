import type { Settings } from '@/domain/settings';
import type { PlatformAdapters } from '@/platform/platform-adapters';
import type { SqlDriver } from '@/platform/sql-driver';
import { openDatabase } from '@/storage/database';
import { getSettings } from '@/storage/settings-repository';

import { type AdStartup, createAdStartup } from './ads/ad-startup';
import { createSkippedDrills, type SkippedDrills } from './drills/skipped-drills';
import { discardUntouchedDrafts } from './pieces/close-piece';
import {
  createPieceSessionRegistry,
  type PieceSessionRegistry,
} from './pieces/piece-session-registry';
import { type AdRemoval, startAdRemoval } from './purchase/ad-removal';
import type { ServiceContext } from './service-context';
import { purgeExpiredTrash } from './trash/purge-trash';

/** Everything that lives as long as the process. */
export interface AppServices extends ServiceContext {
  adRemoval: AdRemoval;
  adStartup: AdStartup;
  pieceSessions: PieceSessionRegistry;
  skippedDrills: SkippedDrills;
  /** The settings at launch, so that the first frame has the right theme and language. */
  initialSettings: Settings;
}

export async function createAppServices(
  driver: SqlDriver,
  adapters: PlatformAdapters,
): Promise<AppServices> {
  const context: ServiceContext = { ...adapters, database: await openDatabase(driver) };
  const pieceSessions = createPieceSessionRegistry(context);

  adapters.appLifecycle.subscribe((isActive) => {
    // A failed save reaches the screen through its session's `saveStatus`.
    if (!isActive) pieceSessions.flushAll().catch(() => undefined);
  });

  // Cleanup runs again at the next launch, so a full disk must not keep the app from opening.
  await Promise.allSettled([discardUntouchedDrafts(context), purgeExpiredTrash(context)]);

  const initialSettings = await context.database.read(getSettings);

  // Starts after the last step that can reject, so that a retried launch has one purchase listener.
  const adRemoval = startAdRemoval(context);

  return {
    ...context,
    adRemoval,
    adStartup: createAdStartup(context),
    pieceSessions,
    skippedDrills: createSkippedDrills(),
    initialSettings,
  };
}
