import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { toTimestamp } from '@/domain/time';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { type ReadingPosition, saveReadingPosition } from '@/storage/reading-state-repository';

/** Also discards the positions that the list reports from estimated row heights while it mounts. */
const DEBOUNCE_DELAY_MS = 500;

/**
 * Returns a debounced function that saves a changed position, so a visit that stays at
 * `initialIndex` keeps the stored one. A pending save outlives the screen.
 */
export function useSavePosition(
  textId: string,
  initialIndex: number,
): (position: ReadingPosition) => void {
  const { t } = useTranslation();
  const { database, clock } = useServices();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastPositionRef = useRef({ paragraphIndex: initialIndex, isEndVisible: false });
  const saveAction = useAction(
    (position: ReadingPosition) =>
      database.write((connection) =>
        saveReadingPosition(connection, textId, position, toTimestamp(clock.getNow())),
      ),
    { allowsOverlap: true, errorMessage: t('read.reader.saveFailed') },
  );

  function saveIfChanged(position: ReadingPosition): void {
    if (shallow(position, lastPositionRef.current)) return;
    lastPositionRef.current = position;
    saveAction.run(position);
  }

  return (position) => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => saveIfChanged(position), DEBOUNCE_DELAY_MS);
  };
}
