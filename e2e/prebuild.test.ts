import { execFile } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { scratchFolder } from '../server/tests/support/testServer';

const run = promisify(execFile);

test('expo prebuild gives the phone apps their scheme, permissions and texts', async () => {
  const project = scratchFolder();
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(join('client', name), join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  await run('node_modules/.bin/expo', ['prebuild', '--no-install'], { cwd: project, env });

  const manifest = readFileSync(join(project, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  for (const permission of ['POST_NOTIFICATIONS', 'CAMERA', 'RECORD_AUDIO', 'USE_BIOMETRIC']) {
    expect(manifest).toContain(`<uses-permission android:name="android.permission.${permission}"/>`);
  }
  expect(manifest).toContain('android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"');
  expect(manifest).toContain('android:scheme="muster"');
  expect(manifest).toContain('android:allowBackup="false"');

  const plist = readFileSync(join(project, 'ios/Muster/Info.plist'), 'utf8').replace(/>\s+</g, '><');
  for (const use of ['Camera', 'Microphone', 'PhotoLibrary', 'FaceID'])
    expect(plist).toContain(`<key>NS${use}UsageDescription</key><string>Muster `);
  expect(plist).toContain('<key>UIBackgroundModes</key><array><string>audio</string>');
  expect(plist).toContain('<string>muster</string>');
});
