import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findNextWriterTitle,
  getWriterTitle,
  type WriterTitle,
} from '@/domain/progress/writer-title';
import type { GrowthData } from '@/services/progress/load-growth';
import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress-bar';
import { Seal } from '@/ui/seal';
import { Text } from '@/ui/text';

import { CardHeader } from './card-header';

/** A seal is Hangul in either interface language. */
const SEAL_TEXTS: Record<WriterTitle['id'], string> = {
  novice: '초심',
  apprentice: '문하',
  craftsman: '장인',
  stylist: '문장',
  master: '대가',
};

export function TitleCard({ growth }: { growth: GrowthData }): ReactNode {
  const { t } = useTranslation();
  const { pointCount, finishedPieceCount, passedDrillCount } = growth;
  const title = getWriterTitle(pointCount);
  const nextTitle = findNextWriterTitle(pointCount);
  const pointSources = [
    t('growth.title.finishedPieces', { count: finishedPieceCount }),
    t('growth.title.passedDrills', { count: passedDrillCount }),
  ];

  return (
    <Card style={styles.card}>
      <Seal text={SEAL_TEXTS[title.id]} />
      <View style={styles.details}>
        <CardHeader title={t(`growth.title.names.${title.id}`)}>
          <Text variant="caption" color="textSecondary">
            {nextTitle
              ? t('growth.title.remaining', {
                  title: t(`growth.title.names.${nextTitle.id}`),
                  remainingCount: nextTitle.threshold - pointCount,
                })
              : t('growth.title.highest')}
          </Text>
        </CardHeader>
        {nextTitle && (
          <ProgressBar
            label={t('growth.title.progressLabel')}
            value={pointCount - title.threshold}
            maxValue={nextTitle.threshold - title.threshold}
          />
        )}
        <Text variant="caption" color="textSecondary">
          {pointCount > 0 ? pointSources.join(' + ') : t('growth.title.invitation')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  details: { flex: 1, gap: 7 },
});
