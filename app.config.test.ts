import createConfig from './app.config';

const PRODUCTION_IDS = {
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1111111111111111~1111111111',
  ADMOB_IOS_APP_ID: 'ca-app-pub-1111111111111111~2222222222',
  ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-1111111111111111/3333333333',
  ADMOB_IOS_BANNER_ID: 'ca-app-pub-1111111111111111/4444444444',
};

function setBuildEnvironment(profile: string, overrides = {}) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    ...PRODUCTION_IDS,
    EAS_BUILD_PROFILE: profile,
    ...overrides,
  });
}

afterEach(() => jest.restoreAllMocks());

test.each(['development', 'preview'])('uses only test ad ids in the %s profile', (profile) => {
  setBuildEnvironment(profile);

  expect(JSON.stringify(createConfig()).match(/ca-app-pub-\d+/g)).toEqual(
    Array(4).fill('ca-app-pub-3940256099942544'),
  );
});

test('takes the banner ids from the environment in the production profile', () => {
  setBuildEnvironment('production');

  expect(createConfig().extra?.bannerUnitIds).toEqual({
    android: PRODUCTION_IDS.ADMOB_ANDROID_BANNER_ID,
    ios: PRODUCTION_IDS.ADMOB_IOS_BANNER_ID,
  });
});

test.each(Object.keys(PRODUCTION_IDS))('fails in the production profile without %s', (name) => {
  setBuildEnvironment('production', { [name]: undefined });

  expect(createConfig).toThrow(name);
});

test.each([
  ['a banner id', PRODUCTION_IDS.ADMOB_IOS_BANNER_ID],
  ['a test id', 'ca-app-pub-3940256099942544~1458002511'],
])('refuses %s as the production app id', (_description, appId) => {
  setBuildEnvironment('production', { ADMOB_IOS_APP_ID: appId });

  expect(createConfig).toThrow('ADMOB_IOS_APP_ID');
});
