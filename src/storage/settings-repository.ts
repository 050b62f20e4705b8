import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { Connection } from './database';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;

export async function getSettings(connection: Connection): Promise<Settings> {
  const [row] = await connection.select().from(settings);
  if (!row) return DEFAULT_SETTINGS;
  const { id: _id, ...storedSettings } = row;
  return storedSettings;
}

export async function updateSettings(
  connection: Connection,
  changes: Partial<Settings>,
): Promise<void> {
  const nextSettings = { ...(await getSettings(connection)), ...changes };
  await connection
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...nextSettings })
    .onConflictDoUpdate({ target: settings.id, set: nextSettings });
}
