import { createDraft } from '@/services/pieces/create-draft';
import { acknowledgeMilestone, findMilestone } from '@/services/progress/milestones';
import type { ServiceContext } from '@/services/service-context';
import { finishPiece, type WorkTarget } from '@/services/works/finish-piece';
import { findPiece } from '@/storage/piece-repository';

import { createFakeClock } from '../../test/fakes/fake-clock';
import { saveSlotTexts } from '../../test/support/library-fixtures';
import { recordSampleAttempts } from './record-sample-attempts';
import { SAMPLE_LIBRARIES, type SampleLibrary } from './sample-libraries';

/** Writes a sample library through the app's services, one piece a day up to today, at most once. */
export async function loadSampleData(
  services: ServiceContext,
  name: keyof typeof SAMPLE_LIBRARIES,
): Promise<void> {
  const { works, drafts }: SampleLibrary = SAMPLE_LIBRARIES[name];
  const pieces = [...works.flatMap((work) => work.pieces), ...drafts];
  for (const { id } of pieces) {
    if (await services.database.read((connection) => findPiece(connection, id))) return;
  }

  const clock = createFakeClock();
  clock.addTime({ days: -pieces.length });
  const getContext = (nextId: string): ServiceContext => ({
    ...services,
    clock,
    generateId: () => nextId,
  });

  async function writePiece({
    id,
    texts,
    ...draft
  }: SampleLibrary['drafts'][number]): Promise<void> {
    const context = getContext(id);
    clock.addTime({ hours: 23, minutes: 30 });
    await createDraft(context, draft);
    await saveSlotTexts(context, id, texts.slice(0, 1));
    clock.addTime({ minutes: 30 });
    await saveSlotTexts(context, id, texts);
  }

  for (const work of works) {
    for (const [index, piece] of work.pieces.entries()) {
      await writePiece(piece);
      const target: WorkTarget =
        index === 0 ? { kind: 'new', title: work.title } : { kind: 'existing', workId: work.id };
      await finishPiece(getContext(work.id), piece.id, target);
    }
  }
  for (const draft of drafts) await writePiece(draft);
  await recordSampleAttempts(services);

  // Otherwise the milestone toast would cover the first screen of every sample library.
  await services.database.write(async (connection) => {
    const milestone = await findMilestone(connection, services.clock.getNow().toISODate());
    if (milestone) await acknowledgeMilestone(connection, milestone);
  });
}
