import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/**
 * Stops Android from recreating the Activity when the font or display size changes. expo-speech
 * shuts its engine down with the Activity and stays silent until the process restarts.
 */
export default function withActivityConfigChanges(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = attributes['android:configChanges']?.split('|') ?? [];
    const extendedChanges = new Set([...configChanges, 'fontScale', 'density']);
    attributes['android:configChanges'] = [...extendedChanges].join('|');
    return manifestConfig;
  });
}
