import type { SqlDriver } from '../sql-driver';
import { openNativeSqlDriver } from './native-sql-driver';

/**
 * Returns a function that opens the database and runs `createServices` on it. Success is cached,
 * because Android remounts the root component when it recreates the activity in a running
 * process. A failure closes the connection, and the next call starts again.
 */
export function createServiceLoader<Services>(
  createServices: (driver: SqlDriver) => Promise<Services>,
): () => Promise<Services> {
  let servicesPromise: Promise<Services> | undefined;

  async function startServices(): Promise<Services> {
    const driver = await openNativeSqlDriver();
    try {
      return await createServices(driver);
    } catch (error) {
      driver.closeConnection();
      throw error;
    }
  }

  return () => {
    servicesPromise ??= startServices().catch((error: unknown) => {
      servicesPromise = undefined;
      throw error;
    });
    return servicesPromise;
  };
}
