import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { beforeAll, describe, expect, it } from 'vitest';

let native;

// What `expo prebuild` would write, worked out with no Android or Apple tools.
beforeAll(() => {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const printed = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  native = JSON.parse(String(printed))._internal.modResults;
});

describe('the native projects', () => {
  it("raise Android's 6 MB storage limit", () => {
    expect(native.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  it('ask Android only for what the app uses', () => {
    const asked = native.android.manifest.manifest['uses-permission']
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
    const { infoPlist } = native.ios;
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(infoPlist.UIBackgroundModes).toContain('processing');
  });
});
