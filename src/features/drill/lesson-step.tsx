import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { DrillTechnique } from '@/domain/drills/drill-technique';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN } from '@/ui/theme';

import { LessonContent } from './lesson-content';
import { StepFooter } from './step-footer';

interface LessonStepProps {
  technique: DrillTechnique;
  onStart: () => void;
}

export function LessonStep({ technique, onStart }: LessonStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="captionStrong" color="accent">
          {t('drill.lesson.eyebrow')}
        </Text>
        <Text role="heading" variant="display" style={styles.title}>
          {t(`common.drillTechnique.${technique}`)}
        </Text>
        <LessonContent technique={technique} cardVariant="outlined" />
      </ScrollView>
      <StepFooter primaryAction={{ label: t('drill.lesson.start'), onPress: onStart }} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 13 },
  title: { marginTop: 6, marginBottom: 10 },
});
