import { useNavigation } from 'expo-router';
import type { DateTime } from 'luxon';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Drill } from '@/domain/drills/drill';
import { useServices } from '@/providers/services-context';
import { submitAnswer } from '@/services/drills/submit-answer';
import { useShowToast } from '@/ui/toast';

interface Submission {
  drill: Drill;
  answer: string;
  submittedAt: DateTime<true>;
}

interface AttemptWriter {
  failedWriteCount: number;
  writeAttempt: (drill: Drill, answer: string) => void;
  retryFailedWrites: () => void;
}

/** Records attempts in the background, and keeps each one whose write failed for a retry. */
export function useAttemptWriter(): AttemptWriter {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  // A ref, so that the second press of a double tap on Retry finds the queue empty.
  const failedSubmissionsRef = useRef<Submission[]>([]);
  const [failedWriteCount, setFailedWriteCount] = useState(0);

  function writeSubmission(submission: Submission): void {
    const { drill, answer, submittedAt } = submission;
    submitAnswer(services, drill, answer, submittedAt).catch(() => {
      failedSubmissionsRef.current.push(submission);
      setFailedWriteCount(failedSubmissionsRef.current.length);
      if (!navigation.isFocused()) showToast({ message: t('common.actionFailed') });
    });
  }

  return {
    failedWriteCount,
    writeAttempt: (drill, answer) =>
      writeSubmission({ drill, answer, submittedAt: services.clock.getNow() }),
    retryFailedWrites: () => {
      setFailedWriteCount(0);
      failedSubmissionsRef.current.splice(0).forEach(writeSubmission);
    },
  };
}
