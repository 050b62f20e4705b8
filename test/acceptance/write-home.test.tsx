import { screen } from 'expo-router/testing-library';

import { getDailyPrompt } from '@/catalog/prompts';
import { createDraft } from '@/services/pieces/create-draft';

import { createSlots, createWork } from '../support/library-fixtures';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function renderWithDraft(title = '자전거') {
  const services = await createTestServices();
  await createDraft(services, {
    genre: 'essay',
    title,
    slots: createSlots('essay', ['첫 줄이다.\n둘째 줄이다.', '생각이 났다.']),
  });
  await renderApp(services);
}

test('shows "No drafts yet" on a fresh install', async () => {
  await renderApp(await createTestServices());

  expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
});

test('lists a draft with its title, genre, filled slots and edit time', async () => {
  await renderWithDraft();

  expect(
    screen.getByRole('button', { name: '자전거, Essay, 2 of 5 slots filled, Just now' }),
  ).toBeOnTheScreen();
});

test('lists an untitled draft under its first line', async () => {
  await renderWithDraft('');

  expect(screen.getByRole('button', { name: /^첫 줄이다\., Essay/ })).toBeOnTheScreen();
});

test('names the work that a draft continues', async () => {
  const services = await createTestServices();
  const { workId } = await createWork(services, 'story', '밤의 정류장');
  await createDraft(services, {
    genre: 'story',
    workId,
    slots: createSlots('story', ['비가 왔다.']),
  });

  await renderApp(services);

  expect(screen.getByText('1/5 · Story · 밤의 정류장')).toBeOnTheScreen();
});

test('removes a deleted draft from the list', async () => {
  await renderWithDraft();
  await pressButton('Options for 자전거');

  await pressButton('Delete draft');

  expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
});

test('restores a deleted draft with Undo', async () => {
  await renderWithDraft();
  await pressButton('Options for 자전거');
  await pressButton('Delete draft');

  await pressButton('Undo');

  expect(screen.getByText('자전거')).toBeOnTheScreen();
});

test('discards a draft that never held text', async () => {
  const services = await createTestServices();
  await renderApp(services);
  await pressButton('New');
  await pressButton('Essay');

  await pressButton('Back');

  expect(await services.driver.executeStatement('SELECT id FROM pieces')).toEqual([]);
});

test('starts a draft with the daily prompt as its title and guide', async () => {
  const { subject, question } = getDailyPrompt('2027-03-10');
  await renderApp(await createTestServices());

  await pressButton(/^Today’s prompt/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(subject);
  expect(screen.getByText(question)).toBeOnTheScreen();
});

test('shows the next prompt when midnight passes', async () => {
  const services = await createTestServices();
  services.clock.setTime('2027-03-10T23:58');
  await renderApp(services);

  await advanceTime(120_000);

  expect(screen.getByText(getDailyPrompt('2027-03-11').question)).toBeOnTheScreen();
});

test('loads the list on Retry after a read fails', async () => {
  const services = await createTestServices();
  services.disk.state = 'unreadable';
  await renderApp(services);
  services.disk.state = 'working';

  await pressButton('Retry');

  expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
});
