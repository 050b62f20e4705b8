import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { diffAnswer } from '@/domain/drills/diff-answer';
import type { Drill } from '@/domain/drills/drill';
import type { Grade } from '@/domain/drills/grade-answer';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { DiffText } from '@/ui/diff-text';
import { Text } from '@/ui/text';
import { RADII, SCREEN_MARGIN, SHADOWS } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';

import { DrillPrompt } from './drill-prompt';
import { ResultFeedback } from './result-feedback';
import { StepFooter } from './step-footer';

/** The view scrolls until at most this share of the window's height precedes the feedback. */
const MAX_FEEDBACK_OFFSET_RATIO = 0.42;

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
  const windowHeight = useWindowDimensions().height;
  const scrollViewRef = useRef<ScrollView>(null);
  const tryAgainAction = { label: t('drill.result.tryAgain'), onPress: onTryAgain };
  const nextAction = { label: t('drill.result.next'), onPress: onNext };

  function revealFeedback({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const offset = layout.y - windowHeight * MAX_FEEDBACK_OFFSET_RATIO;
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
            <DiffText parts={diffAnswer(drill.source, answer)} label={answer} />
          </Card>
        </View>
        <View onLayout={revealFeedback} style={styles.panel}>
          <ResultFeedback drill={drill} grade={grade} />
        </View>
      </ScrollView>
      <StepFooter style={styles.footer}>
        <Button
          variant="secondary"
          {...(grade.passed ? tryAgainAction : nextAction)}
          style={styles.secondaryButton}
        />
        <Button {...(grade.passed ? nextAction : tryAgainAction)} style={styles.mainButton} />
      </StepFooter>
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
  secondaryButton: { minWidth: 88 },
  mainButton: { flexGrow: 1 },
}));
