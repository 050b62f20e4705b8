import { router, useLocalSearchParams } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitChapterLines } from '@/domain/works/split-book-blocks';
import { getEditorRoute } from '@/providers/routes';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { type ChapterPage, loadChapterPage } from '@/services/works/load-chapter-page';
import type { ContentsEntry } from '@/storage/work-repository';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useBackOnDeletion } from '../use-back-on-deletion';
import { BookHeading } from './book-heading';
import { BookText } from './book-text';

export function ChapterScreen(): ReactNode {
  const { t } = useTranslation();
  const { workId, pieceId } = useLocalSearchParams<{ workId: string; pieceId: string }>();
  const pageQuery = useBackOnDeletion(
    useDatabaseQuery(['chapter-page', workId, pieceId], (connection) =>
      loadChapterPage(connection, workId, pieceId),
    ),
  );

  return (
    <Screen>
      <StackHeader>
        {pageQuery.data && (
          <Button
            variant="text"
            icon={PenLine}
            label={t('works.piece.edit')}
            onPress={() => router.navigate(getEditorRoute(pieceId))}
          />
        )}
      </StackHeader>
      <QueryContent query={pageQuery}>
        {(page) => <ChapterText key={pieceId} page={page} />}
      </QueryContent>
    </Screen>
  );
}

function ChapterText({ page: { work, chapter, nextPiece } }: { page: ChapterPage }): ReactNode {
  const { t } = useTranslation();
  return (
    <BookText
      blocks={splitChapterLines(chapter)}
      genre={work.genre}
      header={
        <BookHeading
          variant="display"
          overline={work.title === chapter.title ? t(`common.genre.${work.genre}`) : work.title}
          title={chapter.title || t('common.untitled')}
        />
      }
      footer={nextPiece && <NextPieceLink piece={nextPiece} />}
    />
  );
}

function NextPieceLink({ piece }: { piece: ContentsEntry }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.setParams({ pieceId: piece.id })}>
      <Card style={styles.link}>
        <View style={styles.linkText}>
          <Text variant="captionStrong" color="accent">
            {t('works.reader.next')}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {piece.displayTitle}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  linkText: { flex: 1, gap: 2 },
});
