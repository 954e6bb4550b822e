import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { expo } from '@/app.json';
import en from '@/assets/locales/en.json';
import ru from '@/assets/locales/ru.json';
import { dependencies } from '@/package.json';
import withoutIosBackup from '@/plugins/without-ios-backup';

/** The native files as the plugins would write them. */
const nativeConfig = (project) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', project, '--type', 'introspect', '--json'],
      {
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    ),
  )._internal.modResults[Platform.OS];

const askedByModules = () =>
  Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(
      (file) => readFileSync(file, 'utf8').match(/(?<=name=")android\.permission\.\w+/g) ?? [],
    );

const checks = {
  ios({ infoPlist, entitlements, podfileProperties }) {
    const reasons = (texts) =>
      Object.entries(texts)
        .filter(([key]) => key.endsWith('UsageDescription'))
        .sort();
    expect(reasons(infoPlist)).toEqual(reasons(en.ios));
    expect(reasons(ru.ios)).toEqual(
      ['Camera', 'FaceID', 'Microphone', 'PhotoLibrary'].map((name) => [
        `NS${name}UsageDescription`,
        expect.stringMatching(/[а-я]/),
      ]),
    );
    expect([entitlements, infoPlist.UIBackgroundModes]).toEqual([{}, ['processing']]);
    expect(podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  },

  android({ manifest: { manifest }, gradleProperties }) {
    const own = manifest['uses-permission'].map(({ $ }) => [$['android:name'], $['tools:node']]);
    const merged = new Map([...askedByModules().map((name) => [name]), ...own]);
    const kept = [...merged].filter(([, rule]) => rule !== 'remove');
    expect(kept.map(([name]) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // expo-screen-capture listens for screenshots as it starts, and would crash without it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.sqlite.useSQLCipher', value: 'true' }),
    );
  },
};

it.each([
  ['release', '.'],
  ['development build', 'dev'],
])('encrypts the %s and asks for no more than it needs', (_name, project) =>
  checks[Platform.OS](nativeConfig(project)),
);

it('keeps the documents out of iCloud from the first launch on', async () => {
  const template = ['node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'];
  const contents = execFileSync('tar', ['-xzOf', ...template], { encoding: 'utf8' });
  const { appDelegate } = withoutIosBackup({}).mods.ios;
  const { modResults } = await appDelegate({ modRequest: {}, modResults: { contents } });
  expect(modResults.contents).toMatch(
    /isExcludedFromBackup = true[^{}]+return super.+didFinishLaunching/,
  );
  expect(expo.plugins).toContain('./plugins/without-ios-backup');
});
