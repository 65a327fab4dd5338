import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT, run } from './launcher/steps.mjs';

// Generates the Xcode and Gradle projects in a scratch copy, and reads what a store or a build would object to.

const scratch = mkdtempSync(path.join(tmpdir(), 'vitrine-native-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
for (const file of ['app.json', 'app.config.js', 'package.json', 'assets'])
  cpSync(path.join(ROOT, 'app', file), path.join(scratch, file), { recursive: true });
symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'));

Object.assign(process.env, {
  CI: '1',
  APP_ID: 'org.example.vitrine',
  APPLE_MERCHANT_ID: 'merchant.org.example',
  EXPO_PUBLIC_SERVER_URL: 'https://vitrine.example.org',
});
run(process.execPath, [path.join(ROOT, 'node_modules/.bin/expo'), 'prebuild', '--no-install'], scratch);
const read = (file: string): string => readFileSync(path.join(scratch, file), 'utf8');

const purposes = [
  ...read('ios/Vitrine/Info.plist').matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g),
];
assert.deepEqual(Object.fromEntries(purposes.map(([, permission, firstWord]) => [permission, firstWord])), {
  Camera: 'Vitrine',
  Microphone: 'Vitrine',
  PhotoLibrary: 'Vitrine',
  PhotoLibraryAdd: 'Vitrine',
  // The development client's, for finding Metro.
  LocalNetwork: 'Expo',
});
assert.match(
  read('ios/Vitrine/Vitrine.entitlements'),
  /applinks:vitrine\.example\.org<.*merchant\.org\.example/s,
);
assert.match(
  read('ios/Podfile.properties.json'),
  /"ios.useFrameworks": "dynamic"/,
  'Stripe needs dynamic frameworks',
);

const manifest = read('android/app/src/main/AndroidManifest.xml');
const permissions = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)".*>/g)];
const named = (blocked: boolean): unknown[] =>
  permissions.filter(([line]) => line.includes('tools:node="remove"') === blocked).map(([, name]) => name);
assert.deepEqual(named(true), ['BLUETOOTH', 'SYSTEM_ALERT_WINDOW']);
assert.deepEqual(named(false), [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'CHANGE_NETWORK_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
]);
assert.match(manifest, /autoVerify="true".*android:host="vitrine\.example\.org" android:pathPattern="\/c\//s);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
assert.match(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
assert.match(
  read('android/app/src/main/java/org/example/vitrine/MainApplication.kt'),
  /super\.onCreate\(\).*USAGE_MEDIA/s,
);
