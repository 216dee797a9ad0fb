import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** `navigation` changes when a keyboard with arrow keys connects or sleeps. */
const HANDLED_CHANGES = ['fontScale', 'navigation'];

/** Stops Android from recreating the activity on these changes, which would discard open forms. */
export const withHandledConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const changes = activity.$['android:configChanges']?.split('|') ?? [];
    activity.$['android:configChanges'] = [...new Set([...changes, ...HANDLED_CHANGES])].join('|');
    return modConfig;
  });
