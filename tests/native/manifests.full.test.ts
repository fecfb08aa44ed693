import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const require = createRequire(import.meta.url);
const plist = require('@expo/plist').default;
const { AndroidConfig } = require('expo/config-plugins');
const root = path.resolve(import.meta.dirname, '../..');

/** What `expo prebuild` writes for a copy of the app, from the template inside the expo package. */
async function prebuild(folder: string, env: Record<string, string>) {
  for (const part of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    await cp(path.join(root, 'frontend', part), path.join(folder, part), { recursive: true });
  }
  await symlink(path.join(root, 'node_modules'), path.join(folder, 'node_modules'));
  const template = path.join(root, 'node_modules/expo/template.tgz');
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    { cwd: folder, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } },
  );
  const read = (file: string) => readFile(path.join(folder, file), 'utf8');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(folder, 'android/app/src/main/AndroidManifest.xml'),
  );
  const [application] = manifest.application;
  return {
    read,
    application,
    info: plist.parse(await read('ios/BarrelRacingRecord/Info.plist')),
    permissions: manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
    metaData: Object.fromEntries(
      application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
    ),
  };
}

describe('the generated native projects', () => {
  let temp: string;
  let usual: Awaited<ReturnType<typeof prebuild>>;
  let custom: typeof usual;

  beforeAll(async () => {
    temp = await mkdtemp(path.join(tmpdir(), 'barrel-prebuild-'));
    usual = await prebuild(path.join(temp, 'usual'), {
      EXPO_PUBLIC_SERVER_URL: 'https://barrels.example',
      ANDROID_MAPS_KEY: '',
      APP_ID: '',
    });
    custom = await prebuild(path.join(temp, 'custom'), {
      EXPO_PUBLIC_SERVER_URL: 'http://barrels.example',
      ANDROID_MAPS_KEY: 'a-key',
      APP_ID: 'com.example.barrels',
    });
  }, 240_000);
  afterAll(() => rm(temp, { recursive: true, force: true }));

  it('let iOS run the safety net and count trips in the background', () => {
    expect(usual.info.UIBackgroundModes).toEqual(
      expect.arrayContaining(['processing', 'location']),
    );
    expect(usual.info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('explain each iOS permission in our own words', () => {
    const purposes = Object.keys(usual.info).filter((key) => key.endsWith('UsageDescription'));
    expect(purposes.map((key) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
      'Camera',
      'LocalNetwork',
      'LocationAlways',
      'LocationAlwaysAndWhenInUse',
      'LocationWhenInUse',
      'Microphone',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
    for (const key of purposes) expect(usual.info[key]).not.toContain('PRODUCT_NAME');
  });

  it('let the player turn to landscape', () => {
    expect(usual.info.UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
    expect(usual.application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  it('declare the upload service as dataSync, with its permissions and its icon', async () => {
    expect(usual.application.service.map(({ $ }) => $)).toContainEqual({
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:exported': 'false',
      'android:foregroundServiceType': 'dataSync',
    });
    expect(usual.permissions).toEqual(
      expect.arrayContaining([
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_DATA_SYNC',
        'POST_NOTIFICATIONS',
        'WAKE_LOCK',
      ]),
    );
    const icon = usual.read('android/app/src/main/res/drawable-mdpi/notification_icon.png');
    await expect(icon).resolves.toContain('PNG');
  });

  it('let Android count trips and remind on time, and ask for no more', () => {
    expect(usual.permissions).toContain('FOREGROUND_SERVICE_LOCATION');
    expect(usual.permissions).toContain('SCHEDULE_EXACT_ALARM');
    expect(usual.permissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
    expect(usual.permissions).not.toContain('READ_MEDIA_VIDEO');
  });

  it('give Android room for a lifetime of records', async () => {
    expect(await usual.read('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=1024$/m,
    );
  });

  it('use no push, updates or maps service unless given a key', async () => {
    const entitlements = usual.read('ios/BarrelRacingRecord/BarrelRacingRecord.entitlements');
    expect(await entitlements).not.toContain('aps-environment');
    expect(usual.metaData['expo.modules.updates.ENABLED']).toBe('false');
    expect(usual.metaData['com.google.android.geo.API_KEY']).toBeUndefined();
    expect(custom.metaData['com.google.android.geo.API_KEY']).toBe('a-key');
  });

  it('allow plain HTTP only in a build made for such a server', () => {
    expect(usual.info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(usual.application.$['android:usesCleartextTraffic']).toBe('false');
    expect(custom.info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(true);
    expect(custom.application.$['android:usesCleartextTraffic']).toBe('true');
  });

  it('take the bundle id from the environment', async () => {
    expect(await custom.read('android/app/build.gradle')).toContain("'com.example.barrels'");
    expect(await custom.read('ios/BarrelRacingRecord.xcodeproj/project.pbxproj')).toContain(
      'com.example.barrels',
    );
  });
});
