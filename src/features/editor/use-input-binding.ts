import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { getSlotText } from '@/domain/drafts/piece-content';
import type { SlotKey } from '@/domain/skeleton';
import type { PieceSession } from '@/services/pieces/piece-session';

type Field = SlotKey | 'title';

interface InputBinding {
  /** Changes when the text was changed elsewhere, which remounts the input. */
  key: number;
  defaultValue: string;
  changeText(text: string): void;
}

function getFieldText(session: PieceSession, field: Field): string {
  const { content } = session.store.getState();
  return field === 'title' ? content.title : getSlotText(content.slots, field);
}

/** Connects an uncontrolled input to one field of `session`. Typing causes no render. */
export function useInputBinding(session: PieceSession, field: Field): InputBinding {
  const [{ key, defaultValue }, setInputProps] = useState(() => ({
    key: 0,
    defaultValue: getFieldText(session, field),
  }));
  const inputTextRef = useRef(defaultValue);

  useFocusEffect(
    useCallback(() => {
      function remountIfStale(): void {
        const text = getFieldText(session, field);
        if (text === inputTextRef.current) return;
        inputTextRef.current = text;
        setInputProps((current) => ({ key: current.key + 1, defaultValue: text }));
      }
      remountIfStale();
      return session.store.subscribe(remountIfStale);
    }, [session, field]),
  );

  function changeText(text: string): void {
    inputTextRef.current = text;
    if (field === 'title') session.setTitle(text);
    else session.setSlotText(field, text);
  }

  return { key, defaultValue, changeText };
}
