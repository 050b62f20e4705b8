import { screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  advanceTime,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
} from '../support/render-app';
import { createTestServices } from '../support/test-services';

const ESSAY_ID = 'sample-essay-umbrella';

async function openText(textId, options = {}) {
  const services = await createTestServices(options);
  await renderApp(services, `/text/${textId}`);
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('shows the technique and note of an underlined span', async () => {
  await openText(ESSAY_ID);

  await pressByRole('link', '살이 부러진 우산 같아서');

  expect(screen.getByRole('heading', { name: 'Metaphor' })).toBeOnTheScreen();
  expect(screen.getByText(/^허술한 기억을 글감인 우산에 빗댔어요/)).toBeOnTheScreen();
});

test.each([
  ['Previous note', 'Sensory words'],
  ['Next note', 'Rhythm'],
])('moves with %s and disables it at the boundary', async (buttonLabel, expectedTechnique) => {
  await openText(ESSAY_ID);
  await pressByRole('link', '살이 부러진 우산 같아서');

  await pressButton(buttonLabel);

  expect(screen.getByRole('heading', { name: expectedTechnique })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonLabel })).toBeDisabled();
});

test('shows the meaning of a glossed word', async () => {
  await openText(ESSAY_ID);

  await pressByRole('link', '여우비');

  expect(screen.getByText('볕이 난 날 잠깐 오다 그치는 비')).toBeOnTheScreen();
});

test('does not underline a gloss on Android', async () => {
  await openText(ESSAY_ID);
  jest.replaceProperty(Platform, 'OS', 'android');

  await pressByRole('link', '살이 부러진 우산 같아서');

  expect(screen.getByRole('link', { name: '여우비' })).not.toHaveStyle({
    textDecorationLine: 'underline',
  });
});

test('announces the next note to a screen reader', async () => {
  await openText(ESSAY_ID);
  await pressByRole('link', '차가운 빗방울이 목덜미를 타고 흘렀다');

  await pressButton('Next note');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Metaphor, 살이 부러진 우산 같아서, 허술한 기억을/),
  );
});

test('shows a gloss with the note of the annotation that covers it', async () => {
  await openText(ESSAY_ID, {
    configureAdapters({ literature }) {
      const text = literature.loadText(ESSAY_ID);
      const start = text.body.indexOf('목덜미');
      text.glosses = [{ start, end: start + 3, meaning: '목의 뒤쪽' }];
    },
  });

  await pressByRole('link', '차가운 빗방울이 목덜미를 타고 흘렀다');

  expect(screen.getByText('목덜미 목의 뒤쪽')).toBeOnTheScreen();
});

test('opens a note from the list of notes', async () => {
  await openText(ESSAY_ID);
  await pressButton('Notes and words');

  await pressButton(/식당에 하나/);

  expect(screen.getByLabelText('Note 3 of 3')).toBeOnTheScreen();
});

test('lists the glosses as buttons', async () => {
  await openText(ESSAY_ID);
  await pressButton('Notes and words');

  await pressByRole('radio', 'Words 1');

  expect(screen.getByRole('button', { name: /여우비/ })).toHaveTextContent(/잠깐 오다 그치는 비/);
});

test('labels each slot in the skeleton overlay', async () => {
  await openText('sample-poem-laundry');

  await pressByRole('checkbox', 'Skeleton');

  const slotHeadings = screen.getAllByRole('heading', { name: /^\d\./ });
  expect(slotHeadings.map((heading) => heading.props.children)).toEqual([
    '1. Image',
    '2. Turn',
    '3. Closing line',
  ]);
});

test('offers no skeleton overlay for a text without slot starts', async () => {
  await openText('sample-poem-snow');

  expect(screen.getByRole('heading', { name: '첫눈' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Skeleton' })).toBeNull();
});

test('keeps the text size after a relaunch', async () => {
  const services = await openText('sample-poem-laundry');
  await pressButton('Text size');
  await pressByRole('radio', 'Largest');

  await relaunchApp(services, '/text/sample-poem-laundry');

  expect(screen.getByText('나도 볕에 나가 선다')).toHaveStyle({ fontSize: 23 });
});

test('marks a poem that fits on one screen as read', async () => {
  const services = await openText('sample-poem-snow');
  await advanceTime(1000);

  await relaunchApp(services, '/read');

  expect(within(screen.getByRole('link', { name: /첫눈/ })).getByText('Read')).toBeOnTheScreen();
  expect(within(screen.getByRole('link', { name: /막차/ })).queryByText('Read')).toBeNull();
});

test('reports a reading position that cannot be saved', async () => {
  const services = await openText(ESSAY_ID);

  services.disk.state = 'full';
  await advanceTime(1000);

  expect(screen.getByText(/^Your reading position could not be saved/)).toBeOnTheScreen();
});

test('starts a free draft with the technique as its guide', async () => {
  await openText(ESSAY_ID);
  await pressByRole('link', '살이 부러진 우산 같아서');

  await pressButton('Try this technique');

  expect(screen.getByLabelText('Body')).toHaveDisplayValue('');
  expect(screen.getByText(/^Metaphor: .*“살이 부러진 우산 같아서”/)).toBeOnTheScreen();
});

test('returns from the draft to the open note', async () => {
  await openText(ESSAY_ID);
  await pressByRole('link', '살이 부러진 우산 같아서');
  await pressButton('Try this technique');
  await advanceTime(1000);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Metaphor' })).toBeOnTheScreen();
});

test('shows the not-found state for an unknown text', async () => {
  await openText('unknown');

  expect(screen.getByText('Nothing is here')).toBeOnTheScreen();
});

test('links to the credits from the end of a text', async () => {
  await openText(ESSAY_ID);

  await pressByRole('link', 'Credits and licences');

  expect(screen).toHavePathname('/credits');
});
