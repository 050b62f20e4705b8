import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type Toast, useHideToast, useShowToast } from '@/ui/toast';

interface ActionOptions {
  /** The toast for a rejection. The default says that saving failed. */
  errorMessage?: string;
  /** By default `run` ignores a call while one is pending, so that a double tap acts once. */
  allowsOverlap?: boolean;
}

export interface Action<Input> {
  run: (input: Input) => void;
  isPending: boolean;
}

/**
 * Runs an asynchronous user action and shows a toast if it rejects, also after unmounting. A retry
 * hides that toast.
 */
export function useAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
  { errorMessage, allowsOverlap = false }: ActionOptions = {},
): Action<Input> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const hideToast = useHideToast();
  const failureToastRef = useRef<Toast | null>(null);
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => performAction(input),
    onError: () => {
      failureToastRef.current = { message: errorMessage ?? t('common.actionFailed') };
      showToast(failureToastRef.current);
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function run(input: Input): void {
    if (isRunningRef.current && !allowsOverlap) return;
    isRunningRef.current = true;
    if (failureToastRef.current) hideToast(failureToastRef.current);
    mutate(input);
  }

  return { run, isPending };
}
