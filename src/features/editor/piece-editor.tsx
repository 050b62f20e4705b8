import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { getSlotKeys, type SlotKey } from '@/domain/skeleton';
import { getPieceRoute, type SlotSelection } from '@/providers/routes';
import { SaveFailureNotice } from '@/providers/save-failure-notice';
import { useFinishPiece } from '@/providers/use-finish-piece';
import type { PieceSession } from '@/services/pieces/piece-session';
import { SCREEN_MARGIN } from '@/ui/theme';

import { ACCESSORY_BAR_HEIGHT, AccessoryBar } from './accessory-bar';
import { EditorFooter } from './editor-footer';
import { EditorHeader } from './editor-header';
import { EditorMenu } from './editor-menu';
import { ExampleSheet } from './example-sheet';
import { ModelOpeningsSheet } from './model-openings-sheet';
import { SlotCard } from './slot-card';
import { TitleInput } from './title-input';
import { useSlotFocus } from './use-slot-focus';

const CARET_MARGIN = 40;

type OpenSheet = { name: 'menu' } | { name: 'example' | 'openings'; slotKey: SlotKey };

interface PieceEditorProps {
  session: PieceSession;
  selection: SlotSelection | null;
}

/** Subscribes to no text, so a keystroke renders only the components that show what it changed. */
export function PieceEditor({ session, selection }: PieceEditorProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const slotFocus = useSlotFocus(session, scrollViewRef, selection);
  const finishAction = useFinishPiece(session);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const { id: pieceId, genre } = session.piece;
  const slotKeys = getSlotKeys(genre);
  const closeSheet = (): void => setOpenSheet(null);

  function startFinish(): void {
    if (genre === 'poem') finishAction.run(undefined);
    else router.navigate(getPieceRoute(pieceId, 'finish'));
  }

  return (
    <>
      <EditorHeader
        session={session}
        onFinish={startFinish}
        onOpenMenu={() => setOpenSheet({ name: 'menu' })}
      />
      <SaveFailureNotice session={session} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={ACCESSORY_BAR_HEIGHT + CARET_MARGIN}
        disableScrollOnKeyboardHide
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <TitleInput
          session={session}
          onFocus={() => slotFocus.setActiveSlotKey(null)}
          onSubmit={() => slotFocus.focusSlot(slotKeys[0])}
        />
        {slotKeys.map((slotKey) => (
          <SlotCard
            key={slotKey}
            inputRef={(input) => slotFocus.registerInput(slotKey, input)}
            session={session}
            slotKey={slotKey}
            isActive={slotKey === slotFocus.activeSlotKey}
            onFocus={() => slotFocus.setActiveSlotKey(slotKey)}
            onLayout={(layout) => slotFocus.handleSlotLayout(slotKey, layout)}
            onShowExample={() => setOpenSheet({ name: 'example', slotKey })}
            onShowOpenings={() => setOpenSheet({ name: 'openings', slotKey })}
          />
        ))}
        <EditorFooter
          session={session}
          isFinishing={finishAction.isPending}
          onFinish={startFinish}
        />
      </KeyboardAwareScrollView>
      <AccessoryBar
        session={session}
        activeSlotKey={slotFocus.activeSlotKey}
        onFocusSlot={slotFocus.focusSlot}
        onInsertMarks={slotFocus.insertMarks}
      />
      {openSheet?.name === 'menu' && <EditorMenu session={session} onClose={closeSheet} />}
      {openSheet?.name === 'example' && (
        <ExampleSheet genre={genre} slotKey={openSheet.slotKey} onClose={closeSheet} />
      )}
      {openSheet?.name === 'openings' && (
        <ModelOpeningsSheet genre={genre} slotKey={openSheet.slotKey} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 32 },
});
