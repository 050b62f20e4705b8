import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStartDraft } from '@/providers/use-start-draft';
import type { WorkDetail } from '@/services/works/load-work-detail';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN } from '@/ui/theme';

import { CoverWithText } from '../cover/cover-with-text';
import { useCaptionFormat } from '../use-caption-format';
import { getWorkReaderRoute } from '../work-routes';
import { ExportButton } from './export-button';
import { FinishSeal } from './finish-seal';

const MAX_LARGE_TITLE_LENGTH = 16;

export function WorkHeader({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const { joinParts, formatTextLength } = useCaptionFormat();
  const startDraft = useStartDraft();
  const { finishedPieceId } = useLocalSearchParams<{ finishedPieceId?: string }>();
  const isStampRequested = finishedPieceId !== undefined;
  const [wasOpenedByFinish] = useState(isStampRequested);
  const hasFinishedPiece = work.finishedPieceCount > 0;
  const titleVariant = work.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';

  useEffect(() => {
    // Consumes the parameter, so that a remount of the route does not stamp the seal again.
    if (isStampRequested && hasFinishedPiece) router.setParams({ finishedPieceId: undefined });
  }, [isStampRequested, hasFinishedPiece]);

  return (
    <View style={styles.header}>
      <CoverWithText genre={work.genre} title={work.title} width={112}>
        <View style={styles.seal}>
          {hasFinishedPiece && <FinishSeal stampsOnMount={isStampRequested} />}
        </View>
        <Text role="heading" variant={titleVariant} numberOfLines={5}>
          {work.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinParts([
            t(`common.genre.${work.genre}`),
            t('common.pieceCount', { count: work.finishedPieceCount }),
          ])}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTextLength(work.characterCount)}
        </Text>
      </CoverWithText>
      {wasOpenedByFinish && hasFinishedPiece && (
        <Notice tone="success" message={t('works.finished')} />
      )}
      <View style={styles.actions}>
        {work.genre === 'poem' ? (
          <Button
            icon={BookOpen}
            label={t('works.read')}
            disabled={!hasFinishedPiece}
            onPress={() => router.navigate(getWorkReaderRoute(work.id))}
            style={styles.action}
          />
        ) : (
          <Button
            icon={PenLine}
            label={t('works.continue')}
            onPress={() => startDraft({ genre: work.genre, workId: work.id })}
            style={styles.action}
          />
        )}
        <ExportButton work={work} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, paddingTop: 6, paddingHorizontal: SCREEN_MARGIN },
  seal: { flexGrow: 1, alignItems: 'flex-end', padding: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minWidth: '48%' },
});
