import { act, screen } from 'expo-router/testing-library';

import {
  advanceTime,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
} from '../support/render-app';
import { createTestServices } from '../support/test-services';

const BLOCKED_MESSAGE = /^Notifications are off/;

async function enableReminder(permission = 'granted') {
  const services = await createTestServices();
  services.reminders.permission = permission;
  await renderApp(services, '/settings');
  await pressByRole('switch', /^Daily reminder/);
  return services;
}

async function changeSystemPermission(services, permission) {
  act(() => services.appLifecycle.setActive(false));
  services.reminders.permission = permission;
  act(() => services.appLifecycle.setActive(true));
  await advanceTime();
}

test('neither asks for permission nor schedules before the writer opts in', async () => {
  const services = await createTestServices();
  const requestPermission = jest.spyOn(services.reminders, 'requestPermission');

  await renderApp(services, '/settings');

  expect(requestPermission).not.toHaveBeenCalled();
  expect(services.reminders.scheduledReminder).toBeNull();
});

test('schedules the reminder for 21:00 by default', async () => {
  const { reminders } = await enableReminder();

  expect(reminders.scheduledReminder).toMatchObject({ hour: 21, minute: 0 });
});

test('reschedules the reminder for the selected time', async () => {
  const { reminders } = await enableReminder();
  await pressButton(/^Reminder time/);
  for (const name of ['AM', '7', '30']) await pressByRole('radio', name);

  await pressButton('Remind me at 7:30 AM');

  expect(reminders.scheduledReminder).toMatchObject({ hour: 7, minute: 30 });
});

test('reschedules the reminder in a new language', async () => {
  const { reminders } = await enableReminder();

  await pressByRole('radio', '한국어');

  expect(reminders.scheduledReminder.title).toBe('한 문장 쓸 시간이에요');
});

test('schedules a stored reminder at launch', async () => {
  const { reminders } = await relaunchApp(await enableReminder());

  expect(reminders.scheduledReminder).toMatchObject({ hour: 21 });
});

test('cancels the reminder when the switch is turned off', async () => {
  const { reminders } = await enableReminder();

  await pressByRole('switch', /^Daily reminder/);

  expect(reminders.scheduledReminder).toBeNull();
});

test('reports a reminder that could not be scheduled', async () => {
  const services = await createTestServices();
  jest.spyOn(services.reminders, 'scheduleReminder').mockRejectedValue(new Error('Alarm limit'));
  await renderApp(services, '/settings');

  await pressByRole('switch', /^Daily reminder/);

  expect(screen.getByRole('alert')).toHaveTextContent(/reminder could not be changed/);
});

test('offers the system settings after a denial', async () => {
  const { reminders } = await enableReminder('denied');

  await pressButton('Open settings');

  expect(reminders).toMatchObject({ systemSettingsOpenCount: 1, scheduledReminder: null });
});

test('removes the denial notice on Keep off', async () => {
  await enableReminder('denied');

  await pressButton('Keep off');

  expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();
});

test('turns the reminder on when a denied permission is granted in the system', async () => {
  const services = await enableReminder('denied');

  await changeSystemPermission(services, 'granted');

  expect(screen.getByRole('switch')).toBeChecked();
  expect(services.reminders.scheduledReminder).toMatchObject({ hour: 21 });
});

test('turns the reminder off and shows a notice when the permission is revoked', async () => {
  const services = await enableReminder();

  await changeSystemPermission(services, 'denied');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  expect(services.reminders.scheduledReminder).toBeNull();
});
