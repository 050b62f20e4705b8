import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runExpo } from './run-expo';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

const PRODUCTION_ENVIRONMENT = {
  EAS_BUILD_PROFILE: 'production',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-0000000000000000~0000000001',
  ADMOB_IOS_APP_ID: 'ca-app-pub-0000000000000000~0000000002',
  ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-0000000000000000/0000000003',
  ADMOB_IOS_BANNER_ID: 'ca-app-pub-0000000000000000/0000000004',
};

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

// Prebuild rewrites package.json, so it runs in a copy.
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));

function readOutput(relativePath: string): string {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

function assertOutputIncludes(relativePath: string, expectedTexts: string[]): void {
  const content = readOutput(relativePath);
  for (const text of expectedTexts) assert(content.includes(text), `${relativePath} lacks ${text}`);
}

function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern)).flatMap((match) => match.slice(1));
}

/** Returns the JSON in which `command` lists the linked packages. */
function runAutolinking(command: string, platform: 'android' | 'ios'): string {
  const commandArguments = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    platform,
    '--json',
  ];
  return execFileSync(process.execPath, commandArguments, {
    cwd: outputDirectory,
    encoding: 'utf8',
  });
}

/** Reads the manifests of the autolinked npm packages. Maven dependencies would need Gradle. */
function readLibraryManifests(): string[] {
  return ['resolve', 'react-native-config']
    .map((command) => runAutolinking(command, 'android'))
    .flatMap((json) => findCaptures(json, /"sourceDir":"([^"]+)"/g))
    .map((sourceDirectory) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'));
}

function checkAndroidPermissions(): void {
  const appManifest = readOutput('android/app/src/main/AndroidManifest.xml');
  const allManifests = [appManifest, ...readLibraryManifests()].join('');
  const declared = new Set(
    findCaptures(allManifests, /<uses-permission[^>]*?android:name="([^"]+)"/g),
  );
  const blocked = findCaptures(
    appManifest,
    /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g,
  );

  assert.deepEqual(
    [...declared].filter((name) => !blocked.includes(name)).sort(),
    EXPECTED_PERMISSIONS,
  );
  assert(blocked.includes('com.google.android.gms.permission.AD_ID'), 'AD_ID is not blocked');
}

function checkAndroidBackup(): void {
  assertOutputIncludes('android/app/src/main/AndroidManifest.xml', [
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ]);
  const rules = readOutput('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const section of ['cloud-backup', 'device-transfer']) {
    assert.match(
      rules,
      new RegExp(`<${section}>.*<exclude domain="database" path="\\." />.*</${section}>`),
    );
  }
}

/** iOS excludes the database at run time, which needs this package's native module. */
function checkIosBackup(): void {
  const linkedPackages = runAutolinking('react-native-config', 'ios');
  assert(
    linkedPackages.includes('react-native-blob-util.podspec'),
    'react-native-blob-util is not linked on iOS',
  );
}

function checkIosCapabilities(): void {
  assert.deepEqual(findCaptures(readOutput('ios/app/app.entitlements'), /<key>(.+?)<\/key>/g), []);
  const capabilityKeys = findCaptures(
    readOutput('ios/app/Info.plist'),
    /<key>(\w+UsageDescription|UIBackgroundModes)<\/key>/g,
  );
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  assert.deepEqual(capabilityKeys, ['NSLocalNetworkUsageDescription']);
}

function checkAdConfiguration(): void {
  const { ADMOB_ANDROID_APP_ID, ADMOB_IOS_APP_ID } = PRODUCTION_ENVIRONMENT;
  assertOutputIncludes('android/app/src/main/AndroidManifest.xml', [
    `ads.APPLICATION_ID" android:value="${ADMOB_ANDROID_APP_ID}"`,
    'ads.DELAY_APP_MEASUREMENT_INIT" android:value="true"',
  ]);
  assertOutputIncludes('android/app/proguard-rules.pro', ['gms.internal.consent_sdk.**']);
  assertOutputIncludes('ios/app/Info.plist', [
    `<key>GADApplicationIdentifier</key><string>${ADMOB_IOS_APP_ID}</string>`,
    '<key>GADDelayAppMeasurementInit</key><true/>',
  ]);
}

function checkAppNames(): void {
  for (const [language, name] of Object.entries({ ko: '글쓰기 공방', en: 'Writing Training' })) {
    assertOutputIncludes(`android/app/src/main/res/values-b+${language}/strings.xml`, [name]);
    assertOutputIncludes(`ios/app/Supporting/${language}.lproj/InfoPlist.strings`, [name]);
  }
}

try {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  Object.assign(process.env, PRODUCTION_ENVIRONMENT);
  runExpo(['prebuild', '--no-install'], outputDirectory);

  checkAndroidPermissions();
  checkAndroidBackup();
  checkIosBackup();
  checkIosCapabilities();
  checkAdConfiguration();
  checkAppNames();
  console.log(
    'Permissions, entitlements, backup rules, ad configuration and names are as expected.',
  );
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
