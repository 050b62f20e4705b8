import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { diffWords } from '@/domain/text/diff-words';
import type { Drill } from '@/domain/drills/drill';
import type { Grade } from '@/domain/drills/grade-answer';
import { Card } from '@/ui/card';
import { DiffText } from '@/ui/diff-text';
import { Text } from '@/ui/text';
import { RADII, SCREEN_MARGIN, SHADOWS } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';

import { DrillPrompt } from './drill-prompt';
import { ResultFeedback } from './result-feedback';
import { StepFooter } from './step-footer';

/** The view scrolls toward the end of the feedback, but keeps this much of the answer above it. */
const MIN_VISIBLE_ANSWER_HEIGHT = 104;

interface ResultStepProps {
  drill: Drill;
  answer: string;
  grade: Grade;
  onTryAgain: () => void;
  onNext: () => void;
}

export function ResultStep({
  drill,
  answer,
  grade,
  onTryAgain,
  onNext,
}: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const tryAgainAction = { label: t('drill.result.tryAgain'), onPress: onTryAgain };
  const nextAction = { label: t('drill.result.next'), onPress: onNext };

  function revealFeedback({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const offset = layout.y - MIN_VISIBLE_ANSWER_HEIGHT;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
  }

  return (
    <>
      <ScrollView ref={scrollViewRef} bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.submission}>
          <DrillPrompt drill={drill} />
          <Card style={styles.diff}>
            <Text variant="captionStrong" color="textSecondary">
              {t('drill.answer.label')}
            </Text>
            <DiffText parts={diffWords(drill.source, answer)} label={answer} />
          </Card>
        </View>
        <View onLayout={revealFeedback} style={styles.panel}>
          <ResultFeedback drill={drill} grade={grade} />
        </View>
      </ScrollView>
      <StepFooter
        primaryAction={grade.passed ? nextAction : tryAgainAction}
        secondaryAction={grade.passed ? tryAgainAction : nextAction}
        style={styles.footer}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  submission: { flexGrow: 1, gap: 20, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  diff: { gap: 4 },
  panel: {
    padding: SCREEN_MARGIN,
    paddingBottom: 4,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.sheet,
  },
  footer: { backgroundColor: colors.surface },
}));
