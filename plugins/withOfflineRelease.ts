import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, XML } from 'expo/config-plugins';
import path from 'node:path';

const releaseManifest = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

/**
 * Removes the INTERNET permission from Android release builds only. `blockedPermissions` would
 * also cut the development build off from Metro.
 */
export default function withOfflineRelease(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path: manifestPath, xml: releaseManifest });
      return modConfig;
    },
  ]);
}
