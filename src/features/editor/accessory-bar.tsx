import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Marks } from '@/domain/drafts/insert-marks';
import { getSlotKeys, type SlotKey } from '@/domain/skeleton';
import type { PieceSession } from '@/services/pieces/piece-session';
import { IconButton } from '@/ui/icon-button';
import { KeyboardBar } from '@/ui/keyboard-bar';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { LiveCounts } from './live-counts';

export const ACCESSORY_BAR_HEIGHT = 48;

const MARK_BUTTONS = [
  { labelKey: 'editor.bar.doubleQuotes', symbol: '“ ”', marks: { opening: '“', closing: '”' } },
  { labelKey: 'editor.bar.singleQuotes', symbol: '‘ ’', marks: { opening: '‘', closing: '’' } },
  { labelKey: 'editor.bar.ellipsis', symbol: '…', marks: { opening: '', closing: '…' } },
] as const;

interface AccessoryBarProps {
  session: PieceSession;
  activeSlotKey: SlotKey | null;
  onFocusSlot: (slotKey: SlotKey) => void;
  onInsertMarks: (marks: Marks) => void;
}

/** Sits at the bottom of the Editor, and rises with the keyboard. */
export function AccessoryBar({
  session,
  activeSlotKey,
  onFocusSlot,
  onInsertMarks,
}: AccessoryBarProps): ReactNode {
  const { t } = useTranslation();
  const slotKeys = getSlotKeys(session.piece.genre);
  const activeIndex = activeSlotKey ? slotKeys.indexOf(activeSlotKey) : -1;
  const previousSlotKey = slotKeys[activeIndex - 1];
  const nextSlotKey = slotKeys[activeIndex + 1];

  return (
    <KeyboardBar style={styles.bar}>
      {slotKeys.length > 1 && (
        <>
          <IconButton
            icon={ChevronUp}
            label={t('editor.bar.previousSlot')}
            disabled={!previousSlotKey}
            onPress={() => previousSlotKey && onFocusSlot(previousSlotKey)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('editor.bar.nextSlot')}
            disabled={!nextSlotKey}
            onPress={() => nextSlotKey && onFocusSlot(nextSlotKey)}
          />
        </>
      )}
      {MARK_BUTTONS.map(({ labelKey, symbol, marks }) => (
        <Touchable
          key={labelKey}
          aria-label={t(labelKey)}
          disabled={!activeSlotKey}
          onPress={() => onInsertMarks(marks)}
          style={styles.markButton}
        >
          <Text variant="title" allowFontScaling={false}>
            {symbol}
          </Text>
        </Touchable>
      ))}
      <LiveCounts session={session} />
    </KeyboardBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: ACCESSORY_BAR_HEIGHT, paddingLeft: 2, paddingRight: 12 },
  markButton: { alignItems: 'center', justifyContent: 'center' },
});
