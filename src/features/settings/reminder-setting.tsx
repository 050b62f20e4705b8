import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { useEnableReminder, useReminderStatus } from '@/providers/use-reminder-status';
import { useChangeSettings, useSettings } from '@/providers/use-settings';
import { Divider } from '@/ui/divider';
import { Notice } from '@/ui/notice';
import { SwitchRow } from '@/ui/switch-row';

import { DisclosureRow } from './disclosure-row';
import { ReminderTimeSheet } from './reminder-time-sheet';
import { formatTimeOfDay, type TimeOfDay, toHour24, toTimeOfDay } from './time-of-day';

export function ReminderSetting(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const status = useReminderStatus();
  const enableReminder = useEnableReminder();
  const changeSettings = useChangeSettings();
  const openSystemSettings = useAction(() => reminders.openSystemSettings(), {
    errorMessage: t('settings.openFailed'),
  });
  const disableReminder = (): void => changeSettings({ isReminderEnabled: false });
  const isOn = status === 'on' || status === 'checking';

  return (
    <>
      <SwitchRow
        icon={Bell}
        label={t('settings.reminder.label')}
        description={t('settings.reminder.description')}
        value={isOn}
        onChange={(isEnabled) => (isEnabled ? enableReminder() : disableReminder())}
      />
      {isOn && <ReminderTimeRow />}
      {status === 'blocked' && (
        <Notice
          tone="error"
          message={t('settings.reminder.blocked')}
          actions={[
            { label: t('settings.reminder.keepOff'), onPress: disableReminder },
            { label: t('settings.reminder.openSystemSettings'), onPress: openSystemSettings.run },
          ]}
        />
      )}
    </>
  );
}

function ReminderTimeRow(): ReactNode {
  const { t } = useTranslation();
  const { reminderHour, reminderMinute } = useSettings();
  const changeSettings = useChangeSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const time = toTimeOfDay(reminderHour, reminderMinute);

  function saveTime(selectedTime: TimeOfDay): void {
    changeSettings({ reminderHour: toHour24(selectedTime), reminderMinute: selectedTime.minute });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Divider />
      <DisclosureRow
        icon={Clock}
        label={t('settings.reminder.time')}
        value={formatTimeOfDay(time, t)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReminderTimeSheet
          initialTime={time}
          onSave={saveTime}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
