// Generates the Android and iOS projects in a scratch folder, which needs neither SDK, and checks their settings.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import localNetworks from '../api/localNetworks.cjs';

const APP = fileURLToPath(new URL('..', import.meta.url));
const fromExpo = createRequire(path.join(APP, 'node_modules/expo/'));

const scratch = mkdtempSync(path.join(os.tmpdir(), 'hairline-'));
after(() => rmSync(scratch, { recursive: true }));
for (const name of ['app.json', 'app.config.cjs', 'package.json', 'api', 'assets', 'plugins']) {
  cpSync(path.join(APP, name), path.join(scratch, name), { recursive: true });
}
symlinkSync(path.join(APP, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
execFileSync(process.execPath, [fromExpo.resolve('./bin/cli'), 'prebuild', '--no-install'], {
  cwd: scratch,
  env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const read = (file) => readFileSync(path.join(scratch, file), 'utf8');
const plist = (file) => fromExpo('@expo/plist').default.parse(read(`ios/Hairline/${file}`));
const info = plist('Info.plist');
const manifest = read('android/app/src/main/AndroidManifest.xml');

test('Android stores far more than 6 MB, without the Room backend', () => {
  const properties = read('android/gradle.properties');
  assert.doesNotMatch(properties, /AsyncStorage_(useNextStorage|next)/);
  assert.ok(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)[1] >= 1024);
});

test('Android reaches a local server, opens links, and is left out of backups', () => {
  for (const setting of ['usesCleartextTraffic="true"', 'scheme="hairline"', 'allowBackup="false"']) {
    assert.ok(manifest.includes(`android:${setting}`), setting);
  }
});

test('Android asks for neither the microphone nor the position in the background', () => {
  for (const permission of ['RECORD_AUDIO', 'ACCESS_BACKGROUND_LOCATION']) {
    assert.ok(manifest.includes(`${permission}" tools:node="remove"`), permission);
  }
});

test('iOS starts through a scene, as iOS 27 requires', () => {
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(read('ios/Hairline/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});

test('iOS needs no entitlement, so a free account can sign it', () => {
  assert.deepEqual(Object.keys(plist('Hairline.entitlements')), []);
});

test('iOS allows plain HTTP wherever the app does, and nowhere else', () => {
  const { NSExceptionDomains: exceptions, ...others } = info.NSAppTransportSecurity;
  const { domains, ranges } = localNetworks;
  assert.deepEqual(others, { NSAllowsLocalNetworking: true });
  assert.deepEqual(Object.keys(exceptions).sort(), [...domains, ...ranges].sort());
  assert.ok(Object.values(exceptions).every((exception) => exception.NSExceptionAllowsInsecureHTTPLoads));
  assert.ok(domains.every((domain) => exceptions[domain].NSIncludesSubdomains));
});

test('iOS opens links, and asks only for what the app uses', () => {
  assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('hairline'));
  const asked = Object.keys(info).flatMap((key) => /^NS(.+)UsageDescription$/.exec(key)?.[1] ?? []);
  assert.deepEqual(asked.sort(), ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary']);
});
