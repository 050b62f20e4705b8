import { screen } from 'expo-router/testing-library';

import { THEMES } from '@/ui/theme';

import { pressButton, pressByRole, relaunchApp, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

test('shows a new daily goal on Growth', async () => {
  await renderApp(await createTestServices(), '/growth');
  await pressButton('Settings');
  await pressButton(/^Daily goal/);

  await pressByRole('radio', '20');
  await pressButton('Back');

  expect(screen.getByLabelText('Today’s goal: 0 of 20')).toBeOnTheScreen();
});

test('applies the dark theme', async () => {
  await renderApp(await createTestServices(), '/settings');

  await pressByRole('radio', 'Dark');

  expect(screen.getByText('Settings')).toHaveStyle({ color: THEMES.dark.colors.textPrimary });
});

test('keeps the selected language after a relaunch', async () => {
  const services = await createTestServices();
  await renderApp(services, '/settings');
  await pressByRole('radio', '한국어');

  await relaunchApp(services, '/growth');

  expect(screen.getByText('초심자')).toBeOnTheScreen();
});

test('resizes the sample with the manuscript text size', async () => {
  await renderApp(await createTestServices(), '/settings');

  await pressByRole('radio', 'Largest');

  expect(screen.getByText(/^창을 여니/)).toHaveStyle({ fontSize: 22 });
});

test('reports a setting that could not be saved and keeps the stored value', async () => {
  const services = await createTestServices();
  await renderApp(services, '/settings');
  services.disk.state = 'full';

  await pressByRole('radio', 'Dark');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByRole('radio', { name: 'Dark' })).not.toBeChecked();
});

test.each([
  [/^Style rules/, '/style-rules'],
  [/^Trash/, '/trash'],
  [/^Backup and restore/, '/backup'],
  [/^Data and privacy/, '/privacy'],
  [/^Credits and licences/, '/credits'],
])('navigates from the row %s to %s', async (rowName, expectedPathname) => {
  await renderApp(await createTestServices(), '/settings');

  await pressButton(rowName);

  expect(screen).toHaveSegments([expectedPathname.slice(1)]);
});

test('opens the policy of the ad network from the privacy page', async () => {
  const services = await createTestServices();
  await renderApp(services, '/privacy');

  await pressByRole('link', 'How Google uses this data');

  expect(services.openedUrls).toEqual(['https://policies.google.com/technologies/partner-sites']);
});

test('shows the version', async () => {
  await renderApp(await createTestServices(), '/settings');

  expect(screen.getByText(/Version 1\.0\.0/)).toBeOnTheScreen();
});
