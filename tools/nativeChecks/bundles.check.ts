import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

import { getNativeBundlePath, maxBytecodeByteCount } from './nativeBundle';

const developmentModulePattern =
  /^\/?(dev|test|e2e|tools|benchmarks)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web)\//;

function listBundledModules(platform: 'ios' | 'android'): string[] {
  const sourceMapJson = readFileSync(`${getNativeBundlePath(platform)}.map`, 'utf8');
  return (JSON.parse(sourceMapJson) as { sources: string[] }).sources;
}

for (const platform of ['ios', 'android'] as const) {
  test(`the ${platform} bundle contains the device adapters`, () => {
    assert.ok(listBundledModules(platform).includes('/src/device/deviceSqlite.ts'));
  });

  test(`the ${platform} bundle contains no development module`, () => {
    const modules = listBundledModules(platform);

    assert.deepEqual(
      modules.filter((modulePath) => developmentModulePattern.test(modulePath)),
      [],
    );
  });
}

test('the Android bytecode is within its size budget', () => {
  const { size } = statSync(getNativeBundlePath('android'));

  assert.ok(size <= maxBytecodeByteCount, `${size} bytes exceed ${maxBytecodeByteCount}`);
});
