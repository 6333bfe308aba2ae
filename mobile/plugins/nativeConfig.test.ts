import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';

const APP = join(import.meta.dirname, '..');
const fromApp = createRequire(import.meta.url);
const { AndroidConfig } = fromApp('expo/config-plugins');
const plist = createRequire(fromApp.resolve('expo/config-plugins'))('@expo/plist').default;

let project;
let manifest;
let infoPlist;
const read = (path) => readFile(join(project, path), 'utf8');

// On a copy, since prebuild rewrites package.json. The template comes with Expo, and needs no SDK.
beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'jobcard-prebuild-'));
  project = join(folder, 'mobile');
  await mkdir(project);
  await symlink(join(APP, '../node_modules'), join(folder, 'node_modules'), 'junction');
  for (const name of ['package.json', 'app.json', 'app.config.js', 'assets', 'plugins'])
    await cp(join(APP, name), join(project, name), { recursive: true });
  const template = join(fromApp.resolve('expo/package.json'), '../template.tgz');
  await promisify(execFile)(
    process.execPath,
    [fromApp.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    { cwd: project, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(project, 'android/app/src/main/AndroidManifest.xml'),
  ));
  infoPlist = plist.parse(await read('ios/JobCard/Info.plist'));
  return () => rm(folder, { recursive: true });
}, 300_000);

describe('the native projects', () => {
  it("raise Android's 6 MB storage limit", async () => {
    expect(await read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });

  it('ask Android only for what the app uses', () => {
    const asked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].split('.').at(-1));
    // Android 9 and older need WRITE_EXTERNAL_STORAGE to open the camera.
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('ask iOS only for what the app uses, over TLS', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // expo-location links the motion API, so the App Store refuses a build without this.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('allow Android no cleartext traffic', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).not.toBe('true');
  });

  it('let iOS run the background task', () => {
    expect(infoPlist.UIBackgroundModes).toContain('processing');
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('adopt scenes, without which a build from Xcode 27 stops at launch', async () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toHaveLength(1);
    expect(await read('ios/JobCard/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  it("carry the release's version", async () => {
    const { version } = fromApp('../app.json').expo;
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
    expect(await read('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });
});
