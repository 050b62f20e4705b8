import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getDrillLesson } from '@/catalog/drill-lessons';
import { drillAttempts } from '@/storage/schema';
import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/use-double-tap-guard';

import { SLOW_COMMIT_MS } from '../fakes/fake-disk';
import { getCurrentDrill, pressStepButton, submitDrillAnswer } from '../support/drill-actions';
import { advanceTime, pressButton, relaunchApp, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function openFirstDrill(cardName = /^Removing redundancy/) {
  const services = await createTestServices();
  services.network.setOnline(false);
  await renderApp(services, '/drill');
  await pressButton(cardName);
  await pressStepButton('Start');
  return { services, drill: getCurrentDrill() };
}

function readAttempts({ database }) {
  return database.read((connection) => connection.select().from(drillAttempts));
}

test('passes and saves a correct answer in airplane mode, with no ad slot', async () => {
  const { services, drill } = await openFirstDrill();

  await submitDrillAnswer();

  expect(screen.getByText('All conditions met')).toBeOnTheScreen();
  expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();
  expect(await readAttempts(services)).toMatchObject([{ drillId: drill.id, passed: true }]);
});

test('keeps attempts after a relaunch', async () => {
  const { services, drill } = await openFirstDrill();
  await submitDrillAnswer(drill.source);
  await pressStepButton('Try again');
  await submitDrillAnswer(drill.modelAnswer);

  await relaunchApp(services, '/drill');

  expect(
    screen.getByRole('button', { name: 'Removing redundancy, 1 of 51 passed, 50% right' }),
  ).toBeOnTheScreen();
});

test('shows the failed checks, the good answers and the explanation', async () => {
  const { drill } = await openFirstDrill();

  await submitDrillAnswer(`${drill.source} ㅋ`);

  const expectedTexts = [
    'Remove lone letters such as ㅋ or ㅠ',
    drill.modelAnswer,
    ...drill.alternativeAnswers,
    drill.explanation,
  ];
  expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('plays a haptic effect for each result', async () => {
  const { services, drill } = await openFirstDrill();
  await submitDrillAnswer(drill.source);
  await pressStepButton('Try again');

  await submitDrillAnswer(drill.modelAnswer);

  expect(services.haptics.playedEffects).toEqual(['failure', 'success']);
});

test('shows the result before the write commits', async () => {
  const { services } = await openFirstDrill();
  services.disk.state = 'slow';

  await submitDrillAnswer();

  expect(screen.getByText('All conditions met')).toBeOnTheScreen();
  await advanceTime(SLOW_COMMIT_MS);
});

test('records one attempt for a double tap on Submit', async () => {
  const { services } = await openFirstDrill();
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  const submitButton = screen.getByRole('button', { name: 'Submit' });

  act(() => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });
  await advanceTime();

  expect(await readAttempts(services)).toHaveLength(1);
});

test('keeps the result when the second tap on Submit lands on Next', async () => {
  await openFirstDrill();
  await submitDrillAnswer();

  await pressButton('Next');

  expect(screen.getByText('All conditions met')).toBeOnTheScreen();
});

test('retries every failed write of the session', async () => {
  const { services } = await openFirstDrill();
  services.disk.state = 'full';
  await submitDrillAnswer();
  await pressStepButton('Next');
  await submitDrillAnswer();
  expect(screen.getByRole('alert')).toHaveTextContent(/^2 answers are not saved/);
  services.disk.state = 'working';

  await pressButton('Retry');

  expect(screen.queryByText(/not saved/)).toBeNull();
  expect(await readAttempts(services)).toHaveLength(2);
});

test('asks before leaving with a failed write', async () => {
  const { services } = await openFirstDrill();
  services.disk.state = 'full';
  await submitDrillAnswer();

  await pressButton('End session');

  expect(screen.getByText('The answers that are not saved will be lost.')).toBeOnTheScreen();
});

test('shows a toast for a write that fails after the session has closed', async () => {
  const { services } = await openFirstDrill();
  services.disk.state = 'slow';
  await submitDrillAnswer();
  await pressStepButton('Next');
  await submitDrillAnswer();
  await pressButton('End session');
  services.disk.state = 'full';

  await advanceTime(SLOW_COMMIT_MS);

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('leaves an edited answer after confirmation', async () => {
  await openFirstDrill();
  typeText('Your sentence', '쓰던 문장');
  await pressButton('End session');

  await pressButton('End');

  expect(screen).toHavePathname('/drill');
});

test('skips an edited answer only after confirmation', async () => {
  await openFirstDrill();
  typeText('Your sentence', '쓰던 문장');

  await pressStepButton('Skip');

  expect(screen.getByText('Skip this drill?')).toBeOnTheScreen();
});

test('keeps the submitted text on Try again', async () => {
  await openFirstDrill();
  await submitDrillAnswer('내가 쓴 문장이다.');

  await pressStepButton('Try again');

  expect(screen.getByLabelText('Your sentence')).toHaveDisplayValue('내가 쓴 문장이다.');
});

test('restores the source on Reset', async () => {
  const { drill } = await openFirstDrill();
  typeText('Your sentence', '다른 문장');

  await pressButton('Reset');

  expect(screen.getByLabelText('Your sentence')).toHaveDisplayValue(drill.source);
});

test('disables Submit for a blank answer', async () => {
  await openFirstDrill();

  typeText('Your sentence', ' \u3164\u200B\n');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('disables Submit with a message for an answer over 500 characters', async () => {
  await openFirstDrill();

  typeText('Your sentence', '가'.repeat(501));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 500 characters/);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test.each([
  [/^Compression/, /^Up to \d+ characters · now 14$/],
  [/^Splitting sentences/, /^\d or more sentences · now 2$/],
])('shows the limit of %s with a live count', async (cardName, expectedText) => {
  await openFirstDrill(cardName);

  typeText('Your sentence', '비가 왔다. 길이 젖었다.');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens the lesson from a drill', async () => {
  await openFirstDrill();

  await pressButton('Lesson');

  expect(screen.getByText(getDrillLesson('redundancy').summary)).toBeOnTheScreen();
});
