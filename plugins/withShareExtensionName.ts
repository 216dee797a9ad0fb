import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withFinalizedMod } from 'expo/config-plugins';

import { SHARE_EXTENSION_NAME } from './shareExtension';

/** Matches "$(PRODUCT_NAME)" in "<key>CFBundleDisplayName</key> <string>$(PRODUCT_NAME)</string>". */
const DISPLAY_NAME_PATTERN = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** Shows the app's name in the share sheet, in place of "expo-sharing-extension". */
export const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, SHARE_EXTENSION_NAME, 'Info.plist');
      const plist = await readFile(filePath, 'utf8');
      await writeFile(filePath, plist.replace(DISPLAY_NAME_PATTERN, config.name));
      return modConfig;
    },
  ]);
