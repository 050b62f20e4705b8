import { Appearance } from 'react-native';

import { nativeSystemUi } from './native-system-ui';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test.each([
  [false, 'dark'],
  [true, 'unspecified'],
])('maps a dark theme with followsDevice %s to the scheme %s', (followsDevice, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeSystemUi.setAppearance({ colorScheme: 'dark', followsDevice, backgroundColor: '#161411' });

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
