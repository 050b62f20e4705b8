import { screen } from 'expo-router/testing-library';

import { trashPiece, trashWork } from '@/services/trash/move-to-trash';

import { createCompleteDraft, createWork } from '../support/library-fixtures';
import { pressButton, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function openTrash() {
  const services = await createTestServices();
  await trashWork(services, (await createWork(services, 'story', '장편')).workId, 'delete-pieces');
  services.clock.addTime({ days: 10 });
  await trashPiece(services, await createCompleteDraft(services, 'free', '메모'));
  await renderApp(services, '/trash');
}

test('shows how many days each item has left', async () => {
  await openTrash();

  expect(screen.getByText(/^Free .* 30 days left$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Work · Story .* 20 days left$/)).toBeOnTheScreen();
});

test('restores a draft to Write home', async () => {
  await openTrash();

  await pressButton('Restore 메모');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^메모, Free/ })).toBeOnTheScreen();
});

test('deletes one item after confirmation', async () => {
  await openTrash();
  await pressButton('Delete now: 장편');

  await pressButton('Delete');

  expect(screen.queryByText('장편')).toBeNull();
  expect(screen.getByText('메모')).toBeOnTheScreen();
});

test('empties the trash after confirmation', async () => {
  await openTrash();
  await pressButton('Empty');

  await pressButton('Delete');

  expect(screen.getByText('Trash is empty')).toBeOnTheScreen();
});
