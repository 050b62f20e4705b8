import { type ReactNode, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createSessionState, reduceSession, type SessionPlan } from '@/domain/drills/session-state';
import { useAction } from '@/providers/use-action';
import { Notice } from '@/ui/notice';
import { SCREEN_MARGIN } from '@/ui/theme';

import { LeaveConfirmation } from './leave-confirmation';
import { SessionHeader } from './session-header';
import { SessionStep } from './session-step';
import { SessionSummary } from './session-summary';
import { useAttemptWriter } from './use-attempt-writer';

interface DrillSessionProps {
  initialPlan: SessionPlan;
  loadNextPlan: () => Promise<SessionPlan>;
}

export function DrillSession({ initialPlan, loadNextPlan }: DrillSessionProps): ReactNode {
  const { t } = useTranslation();
  const [session, dispatch] = useReducer(reduceSession, initialPlan, createSessionState);
  const { failedWriteCount, writeAttempt, retryFailedWrites } = useAttemptWriter();
  const continueAction = useAction(
    async () => dispatch({ type: 'restart', drills: (await loadNextPlan()).drills }),
    { errorMessage: t('common.loadFailed.title') },
  );
  const { step } = session;

  return (
    <>
      <SessionHeader session={session} />
      {failedWriteCount > 0 && (
        <View style={styles.notice}>
          <Notice
            tone="error"
            message={t('drill.session.saveFailed', { count: failedWriteCount })}
            actions={[{ label: t('common.retry'), onPress: retryFailedWrites }]}
          />
        </View>
      )}
      {step ? (
        <SessionStep
          key={step.drill.id}
          step={step}
          isLessonPending={session.lessonTechniques.includes(step.drill.technique)}
          dispatch={dispatch}
          onAttempt={writeAttempt}
        />
      ) : (
        <SessionSummary results={session.results} onContinue={() => continueAction.run()} />
      )}
      <LeaveConfirmation
        hasEdits={step?.hasEdits ?? false}
        hasUnsavedAttempts={failedWriteCount > 0}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
