import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSettings } from '@/services/settings/change-settings';

import { useServices } from './services-context';
import { useAction } from './use-action';
import { useSettings } from './use-settings';

const PERMISSION_QUERY_KEY = ['reminder-permission'];

/** `blocked`: the writer asked for the reminder, and the system denies notifications. */
type ReminderStatus = 'off' | 'checking' | 'on' | 'blocked';

/** Combines the stored choice with the system permission, which is read again on foreground. */
export function useReminderStatus(): ReminderStatus {
  const { appLifecycle, reminders } = useServices();
  const { isReminderEnabled } = useSettings();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminders.getPermission(),
    enabled: isReminderEnabled,
  });

  useEffect(
    () =>
      appLifecycle.subscribe((isActive) => {
        if (isActive && isReminderEnabled) void refetch();
      }),
    [appLifecycle, isReminderEnabled, refetch],
  );

  if (!isReminderEnabled) return 'off';
  if (permission === undefined) return 'checking';
  return permission === 'granted' ? 'on' : 'blocked';
}

/** Stores the choice after a denial too, so that a later grant in the system turns the reminder on. */
export function useEnableReminder(): () => void {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  return useAction(
    async () => {
      const permission = await services.reminders.requestPermission(t('settings.reminder.label'));
      queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
      await changeSettings(services, { isReminderEnabled: true });
    },
    { errorMessage: t('settings.reminder.failed') },
  ).run;
}
