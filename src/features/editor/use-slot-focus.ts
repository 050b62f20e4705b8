import { type RefObject, useRef, useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { Marks } from '@/domain/drafts/insert-marks';
import { getSlotText } from '@/domain/drafts/piece-content';
import type { SlotKey } from '@/domain/skeleton';
import type { SlotSelection } from '@/providers/routes';
import type { PieceSession } from '@/services/pieces/piece-session';

import type { SectionedInputHandle } from './sectioned-input';

/** The distance from the top of the scroll view to the caret after opening. */
const INITIAL_CARET_OFFSET = 240;

interface SlotFocus {
  activeSlotKey: SlotKey | null;
  setActiveSlotKey(slotKey: SlotKey | null): void;
  registerInput(slotKey: SlotKey, input: SectionedInputHandle | null): void;
  handleSlotLayout(slotKey: SlotKey, layout: LayoutRectangle): void;
  focusSlot(slotKey: SlotKey): void;
  insertMarks(marks: Marks): void;
}

function getCurrentText(session: PieceSession, slotKey: SlotKey): string {
  return getSlotText(session.store.getState().content.slots, slotKey);
}

function getLastEditSelection(session: PieceSession): SlotSelection | null {
  const { lastSlotKey } = session.store.getState();
  if (lastSlotKey === null) return null;
  const { length } = getCurrentText(session, lastSlotKey);
  return { slotKey: lastSlotKey, start: length, end: length };
}

/** Tracks the slot being edited. Opens at `requestedSelection`, or at the end of the last edited slot. */
export function useSlotFocus(
  session: PieceSession,
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>,
  requestedSelection: SlotSelection | null,
): SlotFocus {
  const [initialSelection] = useState(() => requestedSelection ?? getLastEditSelection(session));
  const [activeSlotKey, setActiveSlotKey] = useState(initialSelection?.slotKey ?? null);
  const inputsRef = useRef(new Map<SlotKey, SectionedInputHandle | null>());
  const hasOpenedRef = useRef(false);

  function handleSlotLayout(slotKey: SlotKey, { y, height }: LayoutRectangle): void {
    if (hasOpenedRef.current || slotKey !== initialSelection?.slotKey) return;
    hasOpenedRef.current = true;
    const { start, end } = initialSelection;
    const { length } = getCurrentText(session, slotKey);
    const estimatedCaretY = y + (height * start) / Math.max(length, 1);
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, estimatedCaretY - INITIAL_CARET_OFFSET),
      animated: false,
    });
    // Keyboard avoidance measures the input when it takes focus, so the scroll comes first.
    inputsRef.current.get(slotKey)?.focus({ start, end });
  }

  return {
    activeSlotKey,
    setActiveSlotKey,
    handleSlotLayout,
    registerInput(slotKey, input) {
      inputsRef.current.set(slotKey, input);
    },
    focusSlot(slotKey) {
      setActiveSlotKey(slotKey);
      const { length } = getCurrentText(session, slotKey);
      inputsRef.current.get(slotKey)?.focus({ start: length, end: length });
    },
    insertMarks(marks) {
      if (activeSlotKey) inputsRef.current.get(activeSlotKey)?.insertMarks(marks);
    },
  };
}
