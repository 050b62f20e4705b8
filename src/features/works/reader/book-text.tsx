import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Genre } from '@/domain/genre';
import { TEXT_SCALES } from '@/domain/settings';
import { trimBlank } from '@/domain/text/blank-text';
import type { BookBlock, HeadingBlock, LineBlock } from '@/domain/works/split-book-blocks';
import { useSettings } from '@/providers/use-settings';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

import { BookHeading } from './book-heading';

/** An em space, because React Native has no `textIndent`. */
const PARAGRAPH_INDENT = '\u2003';

interface BookTextProps {
  blocks: BookBlock[];
  genre: Genre;
  header: ReactElement;
  /** Replaces the end mark. */
  footer?: ReactNode;
}

/** The writer's text in book typography, as a virtualized list. */
export function BookText({ blocks, genre, header, footer }: BookTextProps): ReactNode {
  const scale = TEXT_SCALES[useSettings().readerTextSize];
  return (
    <VirtualList
      data={blocks}
      extraData={scale}
      keyExtractor={(block) => block.key}
      getItemType={(block) => block.kind}
      estimatedItemSize={110}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={styles.footer}>{footer ?? <EndMark />}</View>}
      renderItem={({ item: block }) =>
        block.kind === 'heading' ? (
          <ChapterHeading block={block} />
        ) : (
          <BookLine block={block} genre={genre} scale={scale} />
        )
      }
    />
  );
}

function ChapterHeading({ block: { chapterNumber, title } }: { block: HeadingBlock }): ReactNode {
  return (
    <View style={chapterNumber > 1 && styles.chapterBreak}>
      <BookHeading variant="title" overline={String(chapterNumber)} title={title} />
    </View>
  );
}

interface BookLineProps {
  block: LineBlock;
  genre: Genre;
  scale: number;
}

function BookLine({ block: { text, followsBlankLine }, genre, scale }: BookLineProps): ReactNode {
  return (
    <View style={[styles.line, followsBlankLine && styles.sectionBreak]}>
      <Text selectable variant="literature" scale={scale}>
        {genre === 'poem' ? text : PARAGRAPH_INDENT + trimBlank(text)}
      </Text>
    </View>
  );
}

function EndMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="excerpt" color="textSecondary" align="center">
      {t('works.reader.end')}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 6 },
  sectionBreak: { paddingTop: 24 },
  chapterBreak: { paddingTop: 56 },
  footer: { paddingTop: 48, paddingBottom: 24 },
});
