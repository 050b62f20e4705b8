import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { getSlotKeys, type SlotKey } from '@/domain/skeleton';
import type { PieceSession } from '@/services/pieces/piece-session';
import { TextInput, type TextInputHandle } from '@/ui/text-input';

import { useInputBinding } from './use-input-binding';

interface SlotInputProps {
  ref: Ref<TextInputHandle>;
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

  return (
    <TextInput
      key={binding.key}
      ref={ref}
      aria-label={label}
      variant="manuscript"
      multiline
      scrollEnabled={false}
      defaultValue={binding.defaultValue}
      placeholder={isFirstSlot ? t('editor.placeholder') : undefined}
      onBlur={() => void session.flush()}
      onChangeText={binding.changeText}
      onFocus={onFocus}
      style={{ minHeight }}
    />
  );
}
