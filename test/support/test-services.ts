import initSqlJs from 'sql.js';

import { type AppServices, createAppServices } from '@/services/app-services';

import { createFakeAdapters, type FakeAdapters } from '../fakes/fake-adapters';
import { attachFakeDisk } from '../fakes/fake-disk';
import { createSqlJsDriver, type SqlJsDriver } from '../fakes/sql-js-driver';

export type TestServices = AppServices & FakeAdapters & { driver: SqlJsDriver };

export async function openTestDriver(fileBytes?: Uint8Array): Promise<SqlJsDriver> {
  return createSqlJsDriver(await initSqlJs(), fileBytes);
}

interface TestServicesOptions {
  fileBytes?: Uint8Array;
  /** Puts the stand-ins into a state before the services start. */
  configureAdapters?: (adapters: FakeAdapters) => void;
}

/** Starts the services on real SQLite and stand-ins, at 2027-03-10 09:00 in Seoul. */
export async function createTestServices({
  fileBytes,
  configureAdapters,
}: TestServicesOptions = {}): Promise<TestServices> {
  const driver = await openTestDriver(fileBytes);
  const adapters = createFakeAdapters();
  adapters.clock.setZone('Asia/Seoul');
  adapters.clock.setTime('2027-03-10T09:00');
  configureAdapters?.(adapters);
  const services = await createAppServices(attachFakeDisk(driver, adapters.disk), adapters);
  return { ...services, ...adapters, driver };
}

/** Starts a new process on what `services` has committed, with the same clock and store account. */
export function restartServices(
  services: TestServices,
  configureAdapters?: TestServicesOptions['configureAdapters'],
): Promise<TestServices> {
  return createTestServices({
    fileBytes: services.driver.exportFile(),
    configureAdapters(adapters) {
      adapters.clock = services.clock;
      adapters.billing.ownership = services.billing.ownership;
      configureAdapters?.(adapters);
    },
  });
}
