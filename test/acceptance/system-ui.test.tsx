import { changeSettings } from '@/services/settings/change-settings';
import { THEMES } from '@/ui/theme';

import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

test('passes a theme override to the OS', async () => {
  const services = await createTestServices();
  const setAppearance = jest.spyOn(services.systemUi, 'setAppearance');
  await changeSettings(services, { theme: 'dark' });

  await renderApp(services);

  expect(setAppearance).toHaveBeenLastCalledWith({
    colorScheme: 'dark',
    followsDevice: false,
    backgroundColor: THEMES.dark.colors.background,
  });
});

test('moves the screen reader to the title of a sheet', async () => {
  const services = await createTestServices();
  const moveFocus = jest.spyOn(services.systemUi, 'moveScreenReaderFocus');
  await renderApp(services);

  await pressButton('New');
  await advanceTime(400);

  expect(moveFocus.mock.calls.map(([view]) => view.props.children)).toEqual([
    'What will you write?',
  ]);
});
