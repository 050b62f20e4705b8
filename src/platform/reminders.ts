export type ReminderPermission = 'granted' | 'denied';

export interface DailyReminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** The name of the notification channel in Android's system settings. */
  channelName: string;
}

export interface Reminders {
  /** Shows no prompt. A permission that was never requested is `denied`. */
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt if the user can still be asked. */
  requestPermission(channelName: string): Promise<ReminderPermission>;
  /** Replaces the scheduled reminder. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
