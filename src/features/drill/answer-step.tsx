import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findAnswerError } from '@/domain/drills/find-answer-error';
import { MAX_ANSWER_LENGTH } from '@/domain/drills/grade-answer';
import type { DrillStep } from '@/domain/drills/session-state';
import { Dialog } from '@/ui/dialog';
import { Notice } from '@/ui/notice';
import { SCREEN_MARGIN } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';

import { AnswerInput } from './answer-input';
import { AnswerLimits } from './answer-limits';
import { CheckList } from './check-list';
import { describeChecks } from './describe-checks';
import { DrillPrompt } from './drill-prompt';
import { StepFooter } from './step-footer';

const CARET_MARGIN = 24;

interface AnswerStepProps {
  step: DrillStep;
  onChangeAnswer: (answer: string) => void;
  onSkip: () => void;
  onSubmit: () => void;
}

export function AnswerStep({ step, onChangeAnswer, onSkip, onSubmit }: AnswerStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(bottom);
  const [isSkipDialogOpen, setIsSkipDialogOpen] = useState(false);
  const hasSubmittedRef = useRef(false);
  const { drill, answer, grade, hasEdits } = step;
  const answerError = findAnswerError(answer);

  /** A second press can arrive before the render that unmounts this step. */
  function submitOnce(): void {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    onSubmit();
  }

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={barHeight - bottom + CARET_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <DrillPrompt drill={drill} />
        {/* Above the input, where the keyboard does not cover them. */}
        {grade && !grade.passed && (
          <CheckList
            checks={describeChecks(t, grade.checkResults).filter(({ passed }) => !passed)}
          />
        )}
        <AnswerInput step={step} onChangeAnswer={onChangeAnswer} />
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
        style={styles.bar}
      >
        <View style={styles.status}>
          {answerError === 'too-long' ? (
            <Notice
              tone="error"
              message={t('drill.answer.tooLong', { limit: MAX_ANSWER_LENGTH })}
            />
          ) : (
            <AnswerLimits drill={drill} answer={answer} />
          )}
        </View>
        <StepFooter
          primaryAction={{
            label: t('drill.answer.submit'),
            disabled: answerError !== null,
            onPress: submitOnce,
          }}
          secondaryAction={{
            label: t('drill.answer.skip'),
            onPress: hasEdits ? () => setIsSkipDialogOpen(true) : onSkip,
          }}
        />
      </KeyboardStickyView>
      {isSkipDialogOpen && (
        <Dialog
          title={t('drill.answer.skipTitle')}
          message={t('drill.answer.skipMessage')}
          confirmLabel={t('drill.answer.skip')}
          onConfirm={onSkip}
          onClose={() => setIsSkipDialogOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 20, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16 },
  bar: { backgroundColor: colors.background },
  status: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
}));
