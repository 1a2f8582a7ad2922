import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { fontFamilies } from '@/ui/tokens';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const mainManifestPath = 'android/app/src/main/AndroidManifest.xml';
const infoPlistPath = 'ios/IndoorWorkoutPlanner/Info.plist';

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns short names in order, with a leading minus for a permission marked for removal. */
async function listPermissions(manifestPath: string): Promise<string[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, manifestPath),
  );
  return (manifest['uses-permission'] ?? [])
    .map(({ $: attributes }) => {
      const prefix = attributes['tools:node'] === 'remove' ? '-' : '';
      return attributes['android:name'].replace('android.permission.', prefix);
    })
    .sort();
}

// Prebuild rewrites package.json, so it runs on a copy of the project.
before(() => {
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets/icons']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('Android declares only permissions without a prompt, and blocks the others', async () => {
  assert.deepEqual(await listPermissions(mainManifestPath), [
    '-READ_EXTERNAL_STORAGE',
    '-RECORD_AUDIO',
    '-SYSTEM_ALERT_WINDOW',
    '-WRITE_EXTERNAL_STORAGE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('the Android release manifest removes INTERNET', async () => {
  const permissions = await listPermissions('android/app/src/release/AndroidManifest.xml');

  assert.deepEqual(permissions, ['-INTERNET']);
});

test('Android declares no service', () => {
  assert.doesNotMatch(readGeneratedFile(mainManifestPath), /<service/);
});

test('the Android Activity handles font and display size changes', () => {
  assert.match(readGeneratedFile(mainManifestPath), /configChanges="[^"]*fontScale\|density/);
});

test('iOS declares no usage description except that of the development launcher', () => {
  const keys = readGeneratedFile(infoPlistPath).match(/NS\w+UsageDescription/g);

  assert.deepEqual(keys, ['NSLocalNetworkUsageDescription']);
});

test('iOS declares no background mode', () => {
  assert.doesNotMatch(readGeneratedFile(infoPlistPath), /UIBackgroundModes/);
});

test('iOS adopts the UIScene life cycle', () => {
  assert.match(readGeneratedFile(infoPlistPath), /UIApplicationSceneManifest/);
});

test('Android embeds a font for each family of the design tokens', () => {
  const assetFamilies = readdirSync(
    path.join(projectDirectory, 'android/app/src/main/assets/fonts'),
  ).map((fileName) => path.parse(fileName).name);
  const applicationSource = readFileSync(
    AndroidConfig.Paths.getProjectFilePath(projectDirectory, 'MainApplication'),
    'utf8',
  );
  const resourceFamilies = applicationSource.match(/(?<=addCustomFont\(this, ")[^"]+/g) ?? [];

  assert.deepEqual(
    [...assetFamilies, ...resourceFamilies].sort(),
    Object.values(fontFamilies).sort(),
  );
});

test('iOS embeds the four fonts', () => {
  assert.deepEqual(readGeneratedFile(infoPlistPath).match(/[\w-]+\.[ot]tf/g), [
    'Pretendard-Regular.otf',
    'Pretendard-SemiBold.otf',
    'Pretendard-Bold.otf',
    'BarlowCondensed_600SemiBold.ttf',
  ]);
});

for (const stringsPath of [
  'android/app/src/main/res/values-b+ko/strings.xml',
  'ios/IndoorWorkoutPlanner/Supporting/ko.lproj/InfoPlist.strings',
]) {
  test(`${stringsPath} has the Korean app name`, () => {
    assert.match(readGeneratedFile(stringsPath), /실내 운동 플래너/);
  });
}
