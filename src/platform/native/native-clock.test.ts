import { createNativeClock } from './native-clock';

let mockTimeZone: string | null;

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockTimeZone }] }));

beforeEach(() => {
  mockTimeZone = 'Asia/Seoul';
  jest.useFakeTimers({ now: Date.parse('2027-03-10T00:00Z') });
});

afterEach(() => jest.useRealTimers());

test('follows a change of the device time zone that the engine has not seen', () => {
  const clock = createNativeClock();

  mockTimeZone = 'America/Los_Angeles';

  expect(clock.getNow().toISO()).toBe('2027-03-09T16:00:00.000-08:00');
});

test.each(['Asia/Seoul', 'Unknown/Zone', null])(
  'uses the system zone after a launch in Seoul when the device reports %s',
  (timeZone) => {
    const clock = createNativeClock();

    mockTimeZone = timeZone;

    expect(clock.getNow().zone.type).toBe('system');
  },
);
