import { screen } from 'expo-router/testing-library';

import { trashPiece, trashWork } from '@/services/trash/move-to-trash';

import { createCompleteDraft, createWork } from '../support/library-fixtures';
import { pressButton, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';
import { createStoryLibrary } from '../support/work-fixtures';

async function openTrash() {
  const services = await createTestServices();
  await trashWork(services, (await createWork(services, 'story', '장편')).workId, 'delete-pieces');
  services.clock.addTime({ days: 10 });
  await trashPiece(services, await createCompleteDraft(services, 'free', '메모'));
  await renderApp(services, '/trash');
}

test('shows how many days each item has left', async () => {
  await openTrash();

  const labels = screen.getAllByText(/days left$/).map((label) => label.props.children);
  expect(labels).toEqual(['30 days left', '20 days left']);
});

test('names the work of a deleted piece', async () => {
  const { services, pieceIds } = await createStoryLibrary();
  await trashPiece(services, pieceIds[0]);

  await renderApp(services, '/trash');

  expect(screen.getByText('Story · 55 characters · 밤의 정류장')).toBeOnTheScreen();
});

test('says when the pieces of a deleted work were kept', async () => {
  const { services, workId } = await createStoryLibrary();
  await trashWork(services, workId, 'return-to-drafts');

  await renderApp(services, '/trash');

  expect(screen.getByText('Work · Story · Its pieces were kept as drafts')).toBeOnTheScreen();
});

test('states how much text a deletion erases', async () => {
  await openTrash();

  await pressButton('Delete all');

  expect(screen.getByText(/^This erases 2 pieces \(60 characters\)/)).toBeOnTheScreen();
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
  await pressButton('Delete all');

  await pressButton('Delete');

  expect(screen.getByText('Trash is empty')).toBeOnTheScreen();
});
