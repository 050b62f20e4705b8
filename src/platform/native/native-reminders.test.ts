import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeReminders } from './native-reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

type PermissionStatus = Notifications.NotificationPermissionsStatus;

const notifications = jest.mocked(Notifications);
const REMINDER = {
  hour: 21,
  minute: 30,
  title: '오늘의 한 문장',
  body: '한 줄만 써 봐요.',
  channelName: '매일 알림',
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, ios: { status: 3 } }, 'granted'],
  [{ granted: false }, 'denied'],
])('maps the permission %j to %s', async (status, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(status as PermissionStatus);

  expect(await nativeReminders.getPermission()).toBe(expectedPermission);
});

test('creates the Android channel before it requests the permission', async () => {
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    const hasChannel = notifications.setNotificationChannelAsync.mock.calls.length > 0;
    return { granted: hasChannel } as PermissionStatus;
  });

  expect(await nativeReminders.requestPermission('매일 알림')).toBe('granted');
});

test('schedules a daily trigger on the named channel, under a fixed identifier', async () => {
  await nativeReminders.scheduleReminder(REMINDER);

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'daily-reminder',
    expect.objectContaining({ name: '매일 알림' }),
  );
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'daily-reminder',
    content: expect.objectContaining({ title: REMINDER.title, body: REMINDER.body }),
    trigger: { type: 'daily', hour: 21, minute: 30, channelId: 'daily-reminder' },
  });
});

test('cancels by the fixed identifier', async () => {
  await nativeReminders.cancelReminder();

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
});
