import type { PlatformAdapters } from '@/platform/platform-adapters';
import type { Database } from '@/storage/database';

/** The dependencies of a stateless use case. */
export interface ServiceContext extends PlatformAdapters {
  database: Database;
}
