import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDrillLesson } from '@/catalog/drill-lessons';
import type { DrillTechnique } from '@/domain/drills/drill-technique';
import type { TechniqueProgress } from '@/domain/drills/technique-progress';
import { getDrillSessionRoute } from '@/providers/routes';
import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress-bar';
import { Text, TextSpan } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

/** Above this system text scale, a card takes a whole row. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function TechniqueCard({ progress }: { progress: TechniqueProgress }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { technique, passedCount, totalCount, accuracy } = progress;
  const name = t(`common.drillTechnique.${technique}`);
  const progressLabel = t('drill.card.progress', { passedCount, totalCount });
  const accuracyLabel =
    accuracy === null
      ? t('drill.card.notStarted')
      : t('drill.card.accuracy', { percent: Math.round(accuracy * 100) });

  return (
    <Touchable
      aria-label={`${name}, ${progressLabel}, ${accuracyLabel}`}
      onPress={() => router.navigate(getDrillSessionRoute(technique))}
      style={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? styles.fullWidth : styles.halfWidth}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="label">{name}</Text>
          {passedCount === totalCount ? (
            <Text variant="captionStrong" color="success" style={styles.completed}>
              {t('drill.card.completed')}
            </Text>
          ) : (
            <TechniqueSample technique={technique} />
          )}
        </View>
        {/* TalkBack would stop on the bar, whose value the card's label already gives. */}
        <View aria-hidden>
          <ProgressBar label={progressLabel} value={passedCount} maxValue={totalCount} />
        </View>
        <View style={styles.figures}>
          <Text variant="caption" color="textSecondary">
            {passedCount}/{totalCount}
          </Text>
          <Text variant="caption" color="textSecondary">
            {accuracyLabel}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

function TechniqueSample({ technique }: { technique: DrillTechnique }): ReactNode {
  const { struckText, plainText } = getDrillLesson(technique).cardSample;
  return (
    <Text variant="excerpt" scale={0.93} color="textSecondary">
      <TextSpan style={styles.struck}>{struckText}</TextSpan>
      {struckText && plainText ? ` ${plainText}` : plainText}
    </Text>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1, gap: 7, padding: 14 },
  heading: { flexGrow: 1, gap: 2, paddingBottom: 3 },
  completed: { paddingVertical: 2 },
  struck: { textDecorationLine: 'line-through' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 4,
  },
});
