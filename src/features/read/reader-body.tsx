import type { LegendListRef, OnViewableItemsChangedInfo } from '@legendapp/list/react-native';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LiteraryText } from '@/domain/literature/literary-text';
import {
  type ReaderParagraph,
  splitReaderParagraphs,
  type TextMark,
} from '@/domain/literature/reader-paragraphs';
import { findAnchorIndex, listScrollAnchors } from '@/domain/literature/scroll-anchors';
import { ProgressBar } from '@/ui/progress-bar';
import { VirtualList } from '@/ui/virtual-list';

import { EndBlock } from './end-block';
import { type ParagraphAppearance, ParagraphView } from './paragraph-view';
import { SkeletonBar } from './skeleton-bar';
import { TitleBlock } from './title-block';
import { useReaderScroll } from './use-reader-scroll';
import { useSavePosition } from './use-save-position';

const PAGE_MARGIN = 26;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 1 };

/** The end block is a row, so that the list reports when it becomes visible. */
type ReaderRow = ReaderParagraph | 'end';

interface ReaderBodyProps {
  text: LiteraryText;
  /** Only the value at mount is used. */
  resumeIndex: number;
  appearance: ParagraphAppearance;
  /** The height of the sheet of the selected mark, once it is known. */
  sheetHeight: number | undefined;
  onSelectMark: (mark: TextMark) => void;
  onShowMarkList: () => void;
}

export function ReaderBody({
  text,
  resumeIndex,
  appearance,
  sheetHeight,
  onSelectMark,
  onShowMarkList,
}: ReaderBodyProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<LegendListRef>(null);
  const [paragraphs] = useState(() => splitReaderParagraphs(text));
  const [rows] = useState<ReaderRow[]>(() => [...paragraphs, 'end']);
  const [anchors] = useState(() => listScrollAnchors(paragraphs));
  // The first anchor would skip the title.
  const [initialAnchor] = useState(resumeIndex > 0 ? anchors[resumeIndex] : undefined);
  const isEndVisibleRef = useRef(false);
  const [progressPercent, setProgressPercent] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const readerScroll = useReaderScroll(listRef, paragraphs);
  const savePosition = useSavePosition(text.id, resumeIndex);
  const { selectedMark, isSkeletonVisible } = appearance;

  const revealSpan = useEffectEvent(readerScroll.revealSpan);
  useEffect(() => {
    if (selectedMark && sheetHeight) revealSpan(selectedMark, listHeight - sheetHeight);
  }, [selectedMark, listHeight, sheetHeight]);

  function updatePosition(): void {
    setProgressPercent(readerScroll.getProgressPercent());
    savePosition({
      paragraphIndex: findAnchorIndex(anchors, readerScroll.getPosition()),
      isEndVisible: isEndVisibleRef.current,
    });
  }

  function handleViewableRows({ viewableItems }: OnViewableItemsChangedInfo<ReaderRow>): void {
    if (viewableItems.length === 0) return;
    isEndVisibleRef.current = viewableItems.some(({ item }) => item === 'end');
    updatePosition();
  }

  return (
    <>
      <ProgressBar
        label={t('read.reader.progress')}
        value={progressPercent}
        maxValue={100}
        style={styles.progressLine}
      />
      {isSkeletonVisible && (
        <SkeletonBar
          slotStarts={text.slotStarts}
          onSelect={({ start }) => readerScroll.scrollToParagraph(start)}
        />
      )}
      <VirtualList
        ref={listRef}
        data={rows}
        extraData={appearance}
        keyExtractor={(_, index) => String(index)}
        estimatedItemSize={text.genre === 'poem' ? 50 : 140}
        initialScrollIndex={initialAnchor}
        bottomSpace={sheetHeight}
        contentContainerStyle={styles.page}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableRows}
        onMetricsChange={readerScroll.handleMetricsChange}
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        onScroll={updatePosition}
        ListHeaderComponent={<TitleBlock text={text} />}
        renderItem={({ item }) =>
          item === 'end' ? (
            <EndBlock onShowMarkList={onShowMarkList} />
          ) : (
            <ParagraphView
              text={text}
              paragraph={item}
              appearance={appearance}
              onSelectMark={onSelectMark}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressLine: { height: 2, borderRadius: 0 },
  page: { paddingLeft: PAGE_MARGIN, paddingRight: PAGE_MARGIN },
});
