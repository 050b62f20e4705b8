import type { DailyReminder, ReminderPermission, Reminders } from '@/platform/reminders';

export interface FakeReminders extends Reminders {
  permission: ReminderPermission;
  scheduledReminder: DailyReminder | null;
  systemSettingsOpenCount: number;
}

export function createFakeReminders(): FakeReminders {
  const reminders: FakeReminders = {
    permission: 'granted',
    scheduledReminder: null,
    systemSettingsOpenCount: 0,
    getPermission: async () => reminders.permission,
    requestPermission: async () => reminders.permission,
    async scheduleReminder(reminder) {
      reminders.scheduledReminder = reminder;
    },
    async cancelReminder() {
      reminders.scheduledReminder = null;
    },
    async openSystemSettings() {
      reminders.systemSettingsOpenCount += 1;
    },
  };
  return reminders;
}
