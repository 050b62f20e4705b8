import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACCURACY_ATTEMPT_COUNT, type TechniqueProgress } from '@/domain/drills/technique-progress';
import { findWeakestTechnique } from '@/domain/progress/find-weakest-technique';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { AccuracyBar } from './accuracy-bar';
import { CardHeader } from './card-header';

export function AccuracyChart({
  techniques,
}: {
  techniques: readonly TechniqueProgress[];
}): ReactNode {
  const { t } = useTranslation();
  const weakestTechnique = findWeakestTechnique(techniques);

  return (
    <Card style={styles.card}>
      <CardHeader title={t('growth.accuracy.heading')}>
        <Text variant="caption" color="textSecondary">
          {t('growth.accuracy.window', { attemptCount: ACCURACY_ATTEMPT_COUNT })}
        </Text>
      </CardHeader>
      {techniques.every(({ accuracy }) => accuracy === null) && (
        <Text variant="caption" color="textSecondary">
          {t('growth.accuracy.invitation')}
        </Text>
      )}
      <View>
        {techniques.map((progress) => (
          <AccuracyBar
            key={progress.technique}
            progress={progress}
            isWeakest={progress.technique === weakestTechnique}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingBottom: 12 } });
