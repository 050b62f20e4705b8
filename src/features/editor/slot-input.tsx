import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { getSlotKeys, type SlotKey } from '@/domain/skeleton';
import type { PieceSession } from '@/services/pieces/piece-session';

import { SectionedInput, type SectionedInputHandle } from './sectioned-input';
import { useInputBinding } from './use-input-binding';

interface SlotInputProps {
  ref: Ref<SectionedInputHandle>;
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
    <SectionedInput
      key={binding.key}
      ref={ref}
      label={label}
      defaultValue={binding.defaultValue}
      placeholder={isFirstSlot ? t('editor.placeholder') : undefined}
      minHeight={minHeight}
      onBlur={() => void session.flush()}
      onChangeText={binding.changeText}
      onFocus={onFocus}
    />
  );
}
