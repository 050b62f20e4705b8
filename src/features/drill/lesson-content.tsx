import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDrillLesson } from '@/catalog/drill-lessons';
import type { DrillTechnique } from '@/domain/drills/drill-technique';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

interface LessonContentProps {
  technique: DrillTechnique;
  cardVariant: 'outlined' | 'inset';
}

export function LessonContent({ technique, cardVariant }: LessonContentProps): ReactNode {
  const { t } = useTranslation();
  const { summary, steps, examples } = getDrillLesson(technique);
  return (
    <View style={styles.lesson}>
      <Text color="textSecondary">{summary}</Text>
      <View style={styles.list}>
        {steps.map((step, index) => (
          <View key={step} style={styles.row}>
            <Text variant="label" color="accent" style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text style={styles.fill}>{step}</Text>
          </View>
        ))}
      </View>
      <View style={styles.list}>
        {examples.map(({ before, after }) => (
          <Card
            key={before}
            accessible
            aria-label={t('drill.lesson.example', { before, after })}
            variant={cardVariant}
            style={styles.example}
          >
            <Text variant="excerpt" color="textSecondary">
              {before}
            </Text>
            <View style={styles.row}>
              <View style={styles.arrow}>
                <Icon icon={ArrowRight} size={17} color="success" />
              </View>
              <Text variant="excerpt" scale={1.1} style={styles.fill}>
                {after}
              </Text>
            </View>
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: 20 },
  list: { gap: 10 },
  row: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
  stepNumber: { minWidth: 14, fontVariant: ['tabular-nums'] },
  example: { gap: 4 },
  arrow: { paddingTop: 6 },
});
