import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { getSkeletonSlot } from '@/catalog/skeletons';
import type { CheckedParagraph } from '@/domain/revise/create-piece-checker';
import { getHintId, type Hint } from '@/domain/revise/hint';
import { getParagraphId, type Paragraph } from '@/domain/revise/paragraph';
import { useLanguage } from '@/providers/use-language';
import type { ParagraphEdit } from '@/services/revise/paragraph-edit';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';

import { buildRows, findRowKey, type Row } from './build-rows';
import { EDIT_BAR_HEIGHT } from './edit-bar';
import { HighlightedText } from './highlighted-text';
import { ParagraphInput } from './paragraph-input';
import { SpanMeasurer } from './span-measurer';
import { useScrollToHint } from './use-scroll-to-hint';

/** The space between a flag and the sheet, or between the caret and the edit bar. */
const BOTTOM_MARGIN = 40;

interface ParagraphListProps {
  paragraphs: readonly CheckedParagraph[];
  selectedHint: Hint | null;
  /** The latest height of the hint sheet. It outlasts the sheet, so closing it moves no text. */
  sheetHeight: number;
  edit: ParagraphEdit | null;
  onPressHint: (hint: Hint) => void;
  onPressText: (paragraph: Paragraph, caretIndex: number) => void;
  onInputBlur: () => void;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={EDIT_BAR_HEIGHT + BOTTOM_MARGIN}
      disableScrollOnKeyboardHide
    />
  );
}

/** The highlighted text under its slot labels. Keeps the selected hint in view above the sheet. */
export function ParagraphList({
  paragraphs,
  selectedHint,
  sheetHeight,
  edit,
  onPressHint,
  onPressText,
  onInputBlur,
}: ParagraphListProps): ReactNode {
  const language = useLanguage();
  const listRef = useRef<LegendListRef>(null);
  const rows = buildRows(paragraphs);
  const activeParagraph = edit?.paragraph ?? selectedHint?.paragraph;
  const activeRowKey = activeParagraph && findRowKey(rows, activeParagraph);
  const selectedHintId = selectedHint && getHintId(selectedHint);
  const bottomMargin = sheetHeight + BOTTOM_MARGIN;
  const reportHintLayout = useScrollToHint(listRef, selectedHintId, bottomMargin);

  function renderParagraph(paragraph: CheckedParagraph, index: number): ReactNode {
    if (edit && getParagraphId(paragraph) === getParagraphId(edit.paragraph)) {
      return <ParagraphInput key={getParagraphId(paragraph)} edit={edit} onBlur={onInputBlur} />;
    }
    const hint = paragraph.hints.find((candidate) => getHintId(candidate) === selectedHintId);
    return (
      <>
        <HighlightedText
          text={paragraph.text}
          hints={paragraph.hints}
          selectedHint={hint ?? null}
          onPressHint={onPressHint}
          onPressText={(caretIndex) => onPressText(paragraph, caretIndex)}
        />
        {hint && (
          <SpanMeasurer
            key={selectedHintId}
            text={paragraph.text}
            span={hint}
            onMeasure={(layout) =>
              reportHintLayout({ ...layout, rowIndex: index, hintId: getHintId(hint) })
            }
          />
        )}
      </>
    );
  }

  function renderRow({ item: row, index }: { item: Row; index: number }): ReactNode {
    return row.kind === 'label' ? (
      <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.label}>
        {getSkeletonSlot(row.slotKey, language).label}
      </Text>
    ) : (
      <View style={[styles.paragraph, row.paragraph.precedesBlankLine && styles.spacedParagraph]}>
        {renderParagraph(row.paragraph, index)}
      </View>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      extraData={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      estimatedItemSize={70}
      alwaysRender={{ keys: activeRowKey ? [activeRowKey] : [] }}
      bottomSpace={bottomMargin}
      // Anchoring to a later row would push the caret out of view when the input grows.
      maintainVisibleContentPosition={{ size: edit === null }}
      contentContainerStyle={styles.content}
      renderItem={renderRow}
      renderScrollComponent={renderScrollView}
    />
  );
}

const styles = StyleSheet.create({
  // The rows hold the side margins, so that the list does not clip the input's frame.
  content: { paddingLeft: 0, paddingRight: 0 },
  label: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 4 },
  paragraph: { marginHorizontal: SCREEN_MARGIN, paddingBottom: 6 },
  spacedParagraph: { paddingBottom: 24 },
});
