import { QueryClientProvider } from '@tanstack/react-query';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createCompleteDraft, createWork } from '../support/library-fixtures';
import { passDrills } from '../support/progress-fixtures';
import { pressButton, pressByRole, relaunchApp, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const INPUT_LABEL = 'Type DELETE to confirm';

/** Visits Write, Works and Growth first, so that their queries are cached. */
async function openSettingsWithData() {
  const services = await createTestServices();
  await createCompleteDraft(services, 'essay', '비밀 일기');
  await createWork(services, 'poem', '비밀 편지');
  await passDrills(services, 20);
  await renderApp(services);
  await pressByRole('tab', 'Works');
  await pressByRole('tab', 'Growth');
  await pressButton('Settings');
  return services;
}

async function deleteAllData() {
  await pressButton('Delete all data');
  typeText(INPUT_LABEL, 'DELETE');
  await pressButton('Delete all');
}

function serializeQueryCache() {
  return JSON.stringify(
    screen.UNSAFE_getByType(QueryClientProvider).props.client.getQueriesData({}),
  );
}

test('returns Write, Works and Growth to their empty states', async () => {
  await openSettingsWithData();

  await deleteAllData();

  expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
  await pressByRole('tab', 'Works');
  expect(screen.getByText('Finish a piece to see it here')).toBeOnTheScreen();
  await pressByRole('tab', 'Growth');
  expect(screen.getByText('0-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Novice')).toBeOnTheScreen();
});

test('closes Settings and reports the deletion', async () => {
  await openSettingsWithData();

  await deleteAllData();

  expect(router.canDismiss()).toBe(false);
  expect(screen.getByRole('alert')).toHaveTextContent('All data was deleted');
});

test('leaves no deleted text in cached queries or covered screens', async () => {
  await openSettingsWithData();
  expect(serializeQueryCache()).toContain('비밀');

  await deleteAllData();

  expect(serializeQueryCache()).not.toContain('비밀');
  expect(screen.queryAllByText(/비밀/, { includeHiddenElements: true })).toHaveLength(0);
});

test('keeps ad removal and shows a notice of it', async () => {
  await openSettingsWithData();
  await pressButton(/^Remove ads/);
  await pressButton('Delete all data');
  expect(screen.getByText(/^Ad removal stays/)).toBeOnTheScreen();

  typeText(INPUT_LABEL, 'DELETE');
  await pressButton('Delete all');

  await pressByRole('tab', 'Growth');
  await pressButton('Settings');
  expect(screen.getByText('Ads are removed')).toBeOnTheScreen();
});

test.each([
  ['', true],
  ['DELET', true],
  ['do not delete', true],
  ['delete ', false],
])('maps the confirmation %j to a disabled state of %s', async (typedText, disabled) => {
  await renderApp(await createTestServices(), '/settings');
  await pressButton('Delete all data');

  typeText(INPUT_LABEL, typedText);

  expect(screen.getByRole('button', { name: 'Delete all', disabled })).toBeOnTheScreen();
});

test('accepts a decomposed Korean confirmation and reports in the device language', async () => {
  await renderApp(await createTestServices(), '/settings');
  await pressByRole('radio', '한국어');
  await pressButton('모든 데이터 삭제');

  typeText(/‘삭제’/, '삭제'.normalize('NFD'));
  await pressButton('모두 삭제');

  expect(screen.getByRole('alert')).toHaveTextContent('All data was deleted');
});

test('reports a failed delete and keeps the writing', async () => {
  const services = await openSettingsWithData();
  services.disk.state = 'full';

  await deleteAllData();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing was deleted/);
  await relaunchApp(services);
  expect(screen.getByText('비밀 일기')).toBeOnTheScreen();
});
