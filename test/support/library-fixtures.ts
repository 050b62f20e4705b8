import type { PieceContent, SlotText } from '@/domain/drafts/piece-content';
import type { Genre } from '@/domain/genre';
import { getSlotKeys } from '@/domain/skeleton';
import { createDraft } from '@/services/pieces/create-draft';
import { savePiece } from '@/services/pieces/save-piece';
import type { ServiceContext } from '@/services/service-context';
import { finishPiece } from '@/services/works/finish-piece';
import { getActivePiece } from '@/storage/piece-repository';
import { getPieceContent } from '@/storage/slot-text-repository';

/** Assigns `texts` to the slots of `genre` in order. The remaining slots are empty. */
export function createSlots(genre: Genre, texts: readonly string[]): SlotText[] {
  return getSlotKeys(genre).map((slotKey, index) => ({ slotKey, text: texts[index] ?? '' }));
}

/** Creates a draft with one sentence in every slot. */
export function createCompleteDraft(
  context: ServiceContext,
  genre: Genre,
  title: string,
): Promise<string> {
  const texts = getSlotKeys(genre).map((_, index) => `${title} 문장 ${index + 1}이다.`);
  return createDraft(context, { genre, title, slots: createSlots(genre, texts) });
}

/** Creates a work with one finished piece for each of `pieceTitles`. */
export async function createWork(
  context: ServiceContext,
  genre: Genre,
  title: string,
  pieceTitles: readonly string[] = [title],
): Promise<{ workId: string; pieceIds: string[] }> {
  const pieceIds: string[] = [];
  let workId = '';
  for (const pieceTitle of pieceTitles) {
    const pieceId = await createCompleteDraft(context, genre, pieceTitle);
    workId = await finishPiece(
      context,
      pieceId,
      workId ? { kind: 'existing', workId } : { kind: 'new', title },
    );
    pieceIds.push(pieceId);
  }
  return { workId, pieceIds };
}

export function readContent({ database }: ServiceContext, pieceId: string): Promise<PieceContent> {
  return database.read(async (connection) =>
    getPieceContent(connection, await getActivePiece(connection, pieceId)),
  );
}

export async function readSlotTexts(context: ServiceContext, pieceId: string): Promise<string[]> {
  return (await readContent(context, pieceId)).slots.map((slot) => slot.text);
}

/** Saves `texts` as the piece's slots, as an autosave would. */
export async function saveSlotTexts(
  context: ServiceContext,
  pieceId: string,
  texts: readonly string[],
): Promise<void> {
  const { genre, title } = await context.database.read((connection) =>
    getActivePiece(connection, pieceId),
  );
  const content = { title, slots: createSlots(genre, texts) };
  const lastSlotKey = content.slots[texts.length - 1]?.slotKey ?? null;
  await savePiece(context, { pieceId, content, lastSlotKey, deletionSnapshots: [] });
}
