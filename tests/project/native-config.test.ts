import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LANGUAGES } from '@/lib/i18n/languages';

const rootDirectory = path.resolve(__dirname, '../..');
let projectDirectory;

function readProjectFile(name) {
  return readFileSync(path.join(projectDirectory, name), 'utf8');
}

// Prebuild writes the native projects from templates. It needs neither platform's SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'kailiao-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins', 'src/locales']) {
    cpSync(path.join(rootDirectory, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(rootDirectory, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test.each(LANGUAGES)('iOS has the microphone prompt in %s', (language) => {
  const expectedPrompt = JSON.parse(readProjectFile(`src/locales/${language}/native.json`)).ios
    .NSMicrophoneUsageDescription;

  const strings = readProjectFile(`ios/Kailiao/Supporting/${language}.lproj/InfoPlist.strings`);

  expect(strings).toContain(`"${expectedPrompt}"`);
});

test('iOS describes the microphone and no other protected resource', () => {
  const usageKeys = readProjectFile('ios/Kailiao/Info.plist').match(/NS\w+UsageDescription/g);

  expect(usageKeys).toEqual(['NSMicrophoneUsageDescription']);
});

test('iOS has no background mode', () => {
  expect(readProjectFile('ios/Kailiao/Info.plist')).not.toContain('UIBackgroundModes');
});

test('iOS has no push entitlement, since reminders are local', () => {
  expect(readProjectFile('ios/Kailiao/Kailiao.entitlements')).not.toContain('aps-environment');
});

test('the privacy manifest declares recordings and no tracking', () => {
  const manifest = readProjectFile('ios/Kailiao/PrivacyInfo.xcprivacy');

  expect(manifest).toContain('NSPrivacyCollectedDataTypeAudioData');
  expect(manifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
});

test('the Android manifest adds only the permissions that features need', () => {
  const permissions = readProjectFile('android/app/src/main/AndroidManifest.xml')
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => element.match(/permission\.(\w+)/)[1]);

  expect(permissions.sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});
