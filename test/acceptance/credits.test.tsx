import { screen } from 'expo-router/testing-library';

import { pressButton, pressByRole, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function openCredits() {
  const services = await createTestServices();
  await renderApp(services, '/credits');
  return services;
}

test('names the author and the source of each text', async () => {
  await openCredits();

  expect(screen.getByRole('heading', { name: '예시 글' })).toBeOnTheScreen();
  expect(screen.getAllByText(/test\/fakes\/sample-literature$/)).toHaveLength(12);
});

test('discloses that the notes are model-written', async () => {
  await openCredits();

  expect(screen.getByText(/written by an AI model/)).toBeOnTheScreen();
});

test('opens the licence of Korean Wikisource', async () => {
  const services = await openCredits();

  await pressByRole('link', /^CC BY-SA 4.0 licence/);

  expect(services.openedUrls).toEqual(['https://creativecommons.org/licenses/by-sa/4.0']);
});

test.each([
  ['Fonts', /^Gowun Batang/, /The Gowun Batang Project Authors.*SIL Open Font License/],
  ['Fonts', /^Pretendard/, /Reserved Font Name Pretendard.*SIL Open Font License/],
  ['Libraries', /^@gorhom\/portal/, /Copyright.*Permission is hereby granted/],
])('shows the licence text under %s for %s', async (sectionLabel, name, expectedText) => {
  await openCredits();
  await pressByRole('radio', sectionLabel);

  await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
