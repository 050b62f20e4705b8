import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { ReminderPermission, Reminders } from '../reminders';

/** Identifies the Android channel and the notification. A fixed id makes scheduling a replacement. */
const REMINDER_ID = 'daily-reminder';

function toPermission({
  granted,
  ios,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  const isProvisional = ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return granted || isProvisional ? 'granted' : 'denied';
}

async function upsertChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** No notification handler is set, so a reminder never interrupts a user who has the app open. */
export const nativeReminders: Reminders = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission(channelName) {
    // Android 13 shows the prompt only after a channel exists.
    await upsertChannel(channelName);
    return toPermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },
  async scheduleReminder({ hour, minute, title, body, channelName }) {
    await upsertChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour,
        minute,
        channelId: REMINDER_ID,
      },
    });
  },
  cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  openSystemSettings: () => Linking.openSettings(),
};
