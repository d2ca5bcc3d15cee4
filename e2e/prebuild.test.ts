import { execFile } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { scratchFolder } from '../server/tests/support/testServer';

const run = promisify(execFile);

test('expo prebuild gives the phone apps their permissions, services, links and files', async () => {
  const project = scratchFolder();
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins'])
    cpSync(join('client', name), join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
    EXPO_PUBLIC_MUSTER_URL: 'https://muster.example.test',
  };
  await run('node_modules/.bin/expo', ['prebuild', '--no-install'], { cwd: project, env });

  const read = (path) => readFileSync(join(project, path), 'utf8').replace(/>\s+</g, '><');

  const main = 'android/app/src/main';
  const manifest = read(`${main}/AndroidManifest.xml`);
  for (const permission of [
    'POST_NOTIFICATIONS',
    'CAMERA',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'BLUETOOTH_CONNECT',
    'SCHEDULE_EXACT_ALARM',
    'RECEIVE_BOOT_COMPLETED',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_REMOTE_MESSAGING',
    'FOREGROUND_SERVICE_MICROPHONE',
  ]) {
    expect(manifest).toContain(`<uses-permission android:name="android.permission.${permission}"/>`);
  }
  expect(manifest).toContain('android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"');
  expect(manifest).toContain('android:scheme="muster"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain(
    '"app.notifee.core.ForegroundService" android:foregroundServiceType="remoteMessaging|microphone" tools:replace="android:foregroundServiceType"',
  );
  expect(manifest).toMatch(
    /"\.RestartReceiver"[^>]*><intent-filter><action [^>]*BOOT_COMPLETED"\/><action [^>]*MY_PACKAGE_REPLACED/,
  );
  expect(read(`${main}/java/org/muster/app/RestartReceiver.kt`)).toMatch(/^package `org`\.`muster`\.`app`\n/);
  expect(manifest).toMatch(
    /android:autoVerify="true"[^>]*><action [^>]*VIEW"\/><data android:scheme="https" android:host="muster.example.test" android:pathPrefix="\/app\/"/,
  );

  expect(manifest).toContain('android:networkSecurityConfig="@xml/network_security_config"');
  expect(read(`${main}/res/xml/network_security_config.xml`)).toMatch(/Permitted="false".*src="system".*src="user"/);
  expect(read('android/app/src/debug/res/xml/network_security_config.xml')).toContain('Permitted="true"');

  const [{ url: maven }] = JSON.parse(/^android.extraMavenRepos=(.*)/m.exec(read('android/gradle.properties'))[1]);
  expect(existsSync(join(maven, 'app/notifee/core/maven-metadata.xml'))).toBe(true);
  for (const file of ['drawable/notification_icon.png', 'raw/incallmanager_ringtone.mp3'])
    expect(existsSync(join(project, main, 'res', file)), file).toBe(true);

  const plist = read('ios/Muster/Info.plist');
  for (const use of ['Camera', 'Microphone', 'PhotoLibrary', 'FaceID'])
    expect(plist).toContain(`<key>NS${use}UsageDescription</key><string>Muster `);
  const [, modes] = /UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(plist);
  for (const mode of ['audio', 'processing']) expect(modes).toContain(`<string>${mode}</string>`);
  expect(plist).toContain('<key>BGTaskSchedulerPermittedIdentifiers</key>');
  expect(plist).toContain('<string>muster</string>');
  const entitlements = read('ios/Muster/Muster.entitlements');
  expect(entitlements).toContain('<key>com.apple.developer.usernotifications.time-sensitive</key><true/>');
  for (const use of ['applinks', 'webcredentials'])
    expect(entitlements).toContain(`<string>${use}:muster.example.test</string>`);
  expect(read('ios/Muster.xcodeproj/project.pbxproj')).toContain('incallmanager_ringtone.mp3 in Resources');
});
