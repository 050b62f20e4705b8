import { fireEvent, screen } from 'expo-router/testing-library';

import { createDraft } from '@/services/pieces/create-draft';

import { readSlotTexts } from '../support/library-fixtures';
import { advanceTime, pressButton, pressByRole, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';

function queryListedTexts() {
  return screen.queryAllByRole('link', { name: /예시 글/ });
}

function expectListedTitles(expectedTitles) {
  const links = queryListedTexts();
  expect(links).toHaveLength(expectedTitles.length);
  expectedTitles.forEach((title, index) =>
    expect(links[index]).toHaveTextContent(title, { exact: false }),
  );
}

describe('model openings', () => {
  async function openModelOpenings() {
    const services = await createTestServices();
    const pieceId = await createDraft(services, { genre: 'essay' });
    await renderApp(services, `/piece/${pieceId}`);
    fireEvent(screen.getByLabelText('Opening scene'), 'focus');
    typeText('Opening scene', '비가 그쳤다');
    fireEvent(screen.getByLabelText('Opening scene'), 'selectionChange', {
      nativeEvent: { selection: { start: 6, end: 6 } },
    });
    fireEvent.press(screen.getAllByRole('button', { name: 'Model openings' })[0]);
    await advanceTime();
    return { services, pieceId };
  }

  test('lists the opening sentences of essays in the first slot of an essay', async () => {
    await openModelOpenings();

    expectListedTitles(['잃어버린 우산', '밥 짓는 저녁', '계단의 높이']);
    expect(
      screen.getByText('버스에서 내리고 나서야 우산을 두고 온 것을 알았다.'),
    ).toBeOnTheScreen();
  });

  test('opens Reader from an opening sentence', async () => {
    await openModelOpenings();

    await pressByRole('link', /^버스에서 내리고/);

    expect(screen).toHavePathname('/text/sample-essay-umbrella');
    expect(screen.getByText(/^내 우산은 지금쯤 종점에 닿았겠다/)).toBeOnTheScreen();
  });

  test('returns from Reader to the same slot with its text', async () => {
    await openModelOpenings();
    await pressByRole('link', /^버스에서 내리고/);

    await pressButton('Back');

    expect(screen.getByLabelText('Opening scene')).toHaveDisplayValue('비가 그쳤다');
  });

  test('keeps the slot active after returning from Reader', async () => {
    const { services, pieceId } = await openModelOpenings();
    await pressByRole('link', /^버스에서 내리고/);
    await pressButton('Back');

    await pressButton('Ellipsis');
    await advanceTime(1000);

    expect(await readSlotTexts(services, pieceId)).toEqual(['비가 그쳤다…', '', '', '', '']);
  });
});

describe('Read', () => {
  async function searchTexts(query) {
    await renderApp(await createTestServices(), '/read');
    await pressButton('Search');
    typeText('Title, author or initials', query);
    await advanceTime();
  }

  test('lists every text without loading a body', async () => {
    const services = await createTestServices();
    const loadText = jest.spyOn(services.literature, 'loadText');

    await renderApp(services, '/read');

    expect(queryListedTexts()).toHaveLength(12);
    expect(loadText).not.toHaveBeenCalled();
  });

  test('filters by genre and technique', async () => {
    await renderApp(await createTestServices(), '/read');

    await pressByRole('checkbox', 'Poem');
    await pressByRole('checkbox', 'Rhythm');

    expectListedTitles(['첫눈']);
    expect(screen.getByText('Poem · 1 min · Metaphor, Rhythm')).toBeOnTheScreen();
  });

  test('searches by initial consonants', async () => {
    await searchTexts('ㅅㅂㅅㅈ');

    expectListedTitles(['새벽 시장']);
  });

  test('shows an empty state when no text matches', async () => {
    await searchTexts('없는 제목');

    expect(screen.getByText('No text matches')).toBeOnTheScreen();
  });

  test.each(['Show all texts', 'Cancel'])('clears the search with %s', async (buttonLabel) => {
    await searchTexts('없는 제목');

    await pressButton(buttonLabel);

    expect(queryListedTexts()).toHaveLength(12);
  });
});
