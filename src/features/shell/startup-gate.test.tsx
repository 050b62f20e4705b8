import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestServices, openTestDriver } from '../../../test/support/test-services';
import { StartupGate } from './startup-gate';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

function renderGate(createServices) {
  jest.useFakeTimers();
  render(
    <StartupGate createServices={createServices} deviceLanguageCode="en">
      <Text>The app</Text>
    </StartupGate>,
  );
}

// Compiles SQLite under real timers.
beforeAll(() => openTestDriver());

test('shows an error screen for a file that is not a database', async () => {
  renderGate(() => createTestServices({ fileBytes: new Uint8Array(4096).fill(7) }));

  expect(await screen.findByText('Your writing could not be opened')).toBeOnTheScreen();
});

test('asks for an update when the schema is newer', async () => {
  const driver = await openTestDriver();
  await driver.executeStatement('PRAGMA user_version = 999');

  renderGate(() => createTestServices({ fileBytes: driver.exportFile() }));

  expect(await screen.findByText('Please update the app')).toBeOnTheScreen();
});

test('opens the app when Retry succeeds', async () => {
  renderGate(jest.fn(createTestServices).mockRejectedValueOnce(new Error('disk I/O error')));

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('The app')).toBeOnTheScreen();
});
