import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { DailyReminder } from '@/platform/reminders';
import { useShowToast } from '@/ui/toast';

import { useServices } from './services-context';
import { useReminderStatus } from './use-reminder-status';
import { useSettings } from './use-settings';

/** Keeps the scheduled notification equal to the settings, the language and the permission. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { reminderHour, reminderMinute } = useSettings();
  const status = useReminderStatus();
  const showToast = useShowToast();
  const { mutate: setReminder } = useMutation({
    // Mutations of one scope run serially, so a slow schedule cannot follow a later cancellation.
    scope: { id: 'reminder' },
    mutationFn: (reminder: DailyReminder | null) =>
      reminder ? reminders.scheduleReminder(reminder) : reminders.cancelReminder(),
    onError: () => showToast({ message: t('settings.reminder.failed') }),
  });

  useEffect(() => {
    if (status === 'checking') return;
    const reminder = {
      hour: reminderHour,
      minute: reminderMinute,
      title: t('settings.reminder.notificationTitle'),
      body: t('settings.reminder.notificationBody'),
      channelName: t('settings.reminder.label'),
    };
    setReminder(status === 'on' ? reminder : null);
  }, [status, reminderHour, reminderMinute, t, setReminder]);
}
