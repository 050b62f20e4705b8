import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { getSkeletonSlot } from '@/catalog/skeletons';
import type { CheckedParagraph } from '@/domain/revise/create-piece-checker';
import { getHintId, type Hint } from '@/domain/revise/hint';
import { getParagraphId, type Paragraph } from '@/domain/revise/paragraph';
import { useLanguage } from '@/providers/use-language';
import type { ParagraphEdit } from '@/services/revise/paragraph-edit';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

import { buildRows, findRowKey, type Row } from './build-rows';
import { EDIT_BAR_HEIGHT } from './edit-bar';
import { HighlightedText } from './highlighted-text';
import { ParagraphInput } from './paragraph-input';
import { type SpanLayout, SpanMeasurer } from './span-measurer';

/** The space above the bottom of a flag's first line. It holds one line of the largest text. */
const TOP_MARGIN = 80;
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
  const [hintLayout, setHintLayout] = useState<SpanLayout & { hintId: string; index: number }>();
  const rows = buildRows(paragraphs);
  const activeParagraph = edit?.paragraph ?? selectedHint?.paragraph;
  const activeRowKey = activeParagraph && findRowKey(rows, activeParagraph);
  const selectedHintId = selectedHint && getHintId(selectedHint);

  useEffect(() => {
    if (hintLayout?.hintId !== selectedHintId) return;
    void listRef.current?.scrollIndexIntoView({
      index: hintLayout.index,
      itemOffset: hintLayout.firstLineBottom,
      itemLength: hintLayout.lastLineBottom - hintLayout.firstLineBottom,
      viewportMargin: { start: TOP_MARGIN, end: sheetHeight + BOTTOM_MARGIN },
    });
  }, [hintLayout, selectedHintId, sheetHeight]);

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
            onMeasure={(layout) => setHintLayout({ ...layout, index, hintId: getHintId(hint) })}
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
      <View style={row.paragraph.precedesBlankLine ? styles.spacedParagraph : styles.paragraph}>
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
      bottomSpace={sheetHeight + BOTTOM_MARGIN}
      renderItem={renderRow}
      renderScrollComponent={renderScrollView}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 10, paddingBottom: 4 },
  paragraph: { paddingBottom: 6 },
  spacedParagraph: { paddingBottom: 24 },
});
