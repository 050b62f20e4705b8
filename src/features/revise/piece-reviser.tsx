import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterHints } from '@/domain/revise/filter-hints';
import { type FlagDismissal, getCaretIndex, type Hint } from '@/domain/revise/hint';
import type { Paragraph } from '@/domain/revise/paragraph';
import type { StyleCategory } from '@/domain/style/style-category';
import { SaveFailureNotice } from '@/providers/save-failure-notice';
import type { PieceSession } from '@/services/pieces/piece-session';
import { useDoubleTapGuard } from '@/ui/use-double-tap-guard';

import { CategoryFilter } from './category-filter';
import { EditBar } from './edit-bar';
import { HintList } from './hint-list';
import { HintSheet } from './hint-sheet';
import { NoTextState } from './no-text-state';
import { ParagraphList } from './paragraph-list';
import { ReviewBar } from './review-bar';
import { ReviseHeader } from './revise-header';
import { useDismissals } from './use-dismissals';
import { useHintActions } from './use-hint-actions';
import { useHintSelection } from './use-hint-selection';
import { useParagraphEditor } from './use-paragraph-editor';
import { usePieceChecker } from './use-piece-checker';

interface PieceReviserProps {
  session: PieceSession;
  storedDismissals: readonly FlagDismissal[];
}

export function PieceReviser({ session, storedDismissals }: PieceReviserProps): ReactNode {
  const checkPiece = usePieceChecker();
  const editor = useParagraphEditor(session);
  const { dismissals, setDismissed } = useDismissals(session.piece.id, storedDismissals);
  const actions = useHintActions(session, setDismissed);
  const tapGuard = useDoubleTapGuard();
  const [category, setCategory] = useState<StyleCategory | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { paragraphs, activeHints, dismissedHints } = filterHints(
    checkPiece(editor.slots, dismissals),
    category,
  );
  const selection = useHintSelection(activeHints);
  const { selectedHint } = selection;
  const hasText = paragraphs.length > 0;

  function openHint(hint: Hint): void {
    selection.selectHint({ ...hint, paragraph: editor.relocateParagraph(hint.paragraph) });
    editor.stopEdit();
  }

  function resolveHint(removeHint: () => void): void {
    tapGuard.runAction(() => {
      if (isListOpen) selection.clearSelection();
      else selection.advanceOnRemoval();
      removeHint();
    });
  }

  function editHint(hint: Hint): void {
    setIsListOpen(false);
    editor.startEdit(hint.paragraph, getCaretIndex(hint));
  }

  function handleTextPress(paragraph: Paragraph, caretIndex: number): void {
    if (selectedHint) selection.clearSelection();
    else if (!tapGuard.isLocked) editor.startEdit(paragraph, caretIndex);
  }

  function toggleList(): void {
    editor.stopEdit();
    selection.clearSelection();
    setIsListOpen(!isListOpen);
  }

  return (
    <>
      <ReviseHeader pieceId={session.piece.id} isListOpen={isListOpen} onToggleList={toggleList} />
      <SaveFailureNotice session={session} />
      <CategoryFilter
        session={session}
        checkPiece={checkPiece}
        dismissals={dismissals}
        isHidden={!hasText}
        selectedCategory={category}
        onSelect={setCategory}
      />
      <View style={styles.fill}>
        <View aria-hidden={isListOpen} collapsable={false} style={styles.fill}>
          {hasText ? (
            <ParagraphList
              paragraphs={paragraphs}
              selectedHint={selectedHint}
              sheetHeight={sheetHeight}
              edit={editor.edit}
              onPressHint={openHint}
              onPressText={handleTextPress}
              onInputBlur={() => void session.flush()}
            />
          ) : (
            <NoTextState />
          )}
          {editor.edit && <EditBar onDone={editor.stopEdit} />}
          {hasText && !editor.edit && !selectedHint && (
            <ReviewBar
              hasHints={activeHints.length > 0}
              ignoresPresses={tapGuard.isLocked}
              isFiltered={category !== null}
              onReview={selection.resumeSelection}
              onClearFilter={() => setCategory(null)}
            />
          )}
        </View>
        {isListOpen && (
          <HintList
            hintsByStatus={{ active: activeHints, dismissed: dismissedHints }}
            onSelect={selection.selectHint}
            onRestore={(hint) => tapGuard.runAction(() => setDismissed(hint, false))}
            onClose={toggleList}
          />
        )}
      </View>
      {selectedHint && (
        <HintSheet
          hint={selectedHint}
          actions={actions}
          isModal={isListOpen}
          hasOtherHints={activeHints.length > 1}
          onMove={selection.moveSelection}
          onResolve={resolveHint}
          onEdit={() => editHint(selectedHint)}
          onClose={selection.clearSelection}
          onHeightChange={setSheetHeight}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
