import { toTimestamp } from '@/domain/time';
import { TRASH_RETENTION_DAYS, type TrashItem } from '@/domain/trash';
import {
  deleteTrashItem,
  deleteUnreferencedWorks,
  listTrashItems,
} from '@/storage/trash-repository';

import type { ServiceContext } from '../service-context';

export function purgeTrashItems(
  { database }: ServiceContext,
  items: readonly TrashItem[],
): Promise<void> {
  return database.write(async (connection) => {
    for (const item of items) await deleteTrashItem(connection, item);
    await deleteUnreferencedWorks(connection);
  });
}

export async function purgeExpiredTrash(context: ServiceContext): Promise<void> {
  const expiryTime = toTimestamp(context.clock.getNow().minus({ days: TRASH_RETENTION_DAYS }));
  const items = await context.database.read(listTrashItems);
  const expiredItems = items.filter((item) => item.deletedAt < expiryTime);
  if (expiredItems.length > 0) await purgeTrashItems(context, expiredItems);
}
