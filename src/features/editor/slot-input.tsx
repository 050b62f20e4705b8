import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { insertMarks, type Marks } from '@/domain/drafts/insert-marks';
import { getSlotText } from '@/domain/drafts/piece-content';
import { getSlotKeys, type SlotKey } from '@/domain/skeleton';
import type { Span } from '@/domain/text/span';
import type { PieceSession } from '@/services/pieces/piece-session';
import { TextInput, type TextInputHandle } from '@/ui/text-input';

import { useInputBinding } from './use-input-binding';

export interface SlotInputHandle {
  /** Focuses the input at `selection`, or at the end of its text. */
  focus(selection?: Span): void;
  insertMarks(marks: Marks): void;
}

interface SlotInputProps {
  ref: Ref<SlotInputHandle>;
  session: PieceSession;
  slotKey: SlotKey;
  label: string;
  minHeight: number;
  onFocus: () => void;
}

export function SlotInput({
  ref,
  session,
  slotKey,
  label,
  minHeight,
  onFocus,
}: SlotInputProps): ReactNode {
  const { t } = useTranslation();
  const binding = useInputBinding(session, slotKey);
  const isFirstSlot = slotKey === getSlotKeys(session.piece.genre)[0];
  const inputRef = useRef<TextInputHandle>(null);
  const selectionRef = useRef<Span | null>(null);
  // Controls the input for one commit. Remounting it would close and reopen the keyboard.
  const [override, setOverride] = useState<{ selection: Span; value?: string } | null>(null);

  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The input has applied the override.
    if (override) setOverride(null);
  }, [override]);

  useImperativeHandle(ref, () => {
    const getText = (): string => getSlotText(session.store.getState().content.slots, slotKey);
    const getEndSelection = (): Span => ({ start: getText().length, end: getText().length });

    function applyOverride(selection: Span, value?: string): void {
      inputRef.current?.focus();
      selectionRef.current = selection;
      setOverride({ selection, value });
    }

    return {
      focus: (selection) => applyOverride(selection ?? getEndSelection()),
      insertMarks(marks) {
        const { text, caretIndex } = insertMarks(
          getText(),
          selectionRef.current ?? getEndSelection(),
          marks,
        );
        binding.replaceText(text);
        applyOverride({ start: caretIndex, end: caretIndex }, text);
      },
    };
  });

  return (
    <TextInput
      key={binding.key}
      ref={inputRef}
      aria-label={label}
      variant="manuscript"
      multiline
      scrollEnabled={false}
      defaultValue={override?.value === undefined ? binding.defaultValue : undefined}
      value={override?.value}
      selection={override?.selection}
      placeholder={isFirstSlot ? t('editor.placeholder') : undefined}
      onBlur={() => void session.flush()}
      onChangeText={binding.changeText}
      onFocus={onFocus}
      onSelectionChange={(event) => {
        selectionRef.current = event.nativeEvent.selection;
      }}
      style={{ minHeight }}
    />
  );
}
