import type { ServiceContext } from '@/services/service-context';
import { listWorkPieces } from '@/storage/piece-repository';
import { listWorks } from '@/storage/work-repository';

import { createWork } from './library-fixtures';
import { createTestServices } from './test-services';

/** Starts the services on a library with one story work, 밤의 정류장. */
export async function createStoryLibrary(pieceTitles: readonly string[] = ['분실물', '막차']) {
  const services = await createTestServices();
  return { services, ...(await createWork(services, 'story', '밤의 정류장', pieceTitles)) };
}

export function readWorks({ database }: ServiceContext) {
  return database.read(listWorks);
}

export function readWorkPieces({ database }: ServiceContext, workId: string) {
  return database.read((connection) => listWorkPieces(connection, workId));
}
