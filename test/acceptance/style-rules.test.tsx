import { screen } from 'expo-router/testing-library';

import { getHighlightedTexts, openRevise } from '../support/open-revise';
import { advanceTime, pressButton, pressByRole, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const TEXT = '문이 바람에 의해 열렸다. “금일은 쉽니다.”';

describe('a rule that is turned off from its hint', () => {
  beforeEach(async () => {
    await openRevise([TEXT]);
    await pressByRole('link', '금일은');
    await pressButton('Turn off rule');
  });

  test('raises no flag', () => {
    expect(getHighlightedTexts()).toEqual(['에 의해']);
  });

  test('turns on again with Undo', async () => {
    await pressButton('Undo');

    expect(getHighlightedTexts()).toEqual(['에 의해', '금일은']);
  });

  test('turns on again in Style rules', async () => {
    await pressButton('Style rules');
    await pressByRole('checkbox', 'Turned off 1');

    await pressByRole('switch', /금일/);
    await pressButton('Back');

    expect(getHighlightedTexts()).toEqual(['에 의해', '금일은']);
  });
});

test('skips quoted dialogue', async () => {
  await openRevise([TEXT]);
  await pressButton('Style rules');

  await pressByRole('switch', /Skip dialogue/);
  await pressButton('Back');

  expect(getHighlightedTexts()).toEqual(['에 의해']);
});

test('lists only the rules that match the query', async () => {
  await renderApp(await createTestServices(), '/style-rules');

  typeText('Search rules or phrases', '금일');
  await advanceTime();

  expect(screen.getByRole('switch', { name: /금일/ })).toBeChecked();
  expect(screen.queryByRole('switch', { name: /에 의해/ })).toBeNull();
});
