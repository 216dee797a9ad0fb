import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/**
 * Gives every target the app's display name. expo-sharing names its own "expo-sharing-extension",
 * which the share sheet could show. Like `withoutPushEntitlement`, this must be applied first.
 */
export const withShareExtensionName: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const displayName = JSON.stringify(config.name);
    modConfig.modResults.updateBuildProperty('INFOPLIST_KEY_CFBundleDisplayName', displayName);
    return modConfig;
  });
