import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

import { CLOUD_BACKUP_PATH } from '../src/domain/backup/cloudBackupPath';

const CLOUD_RULE = `<include domain="file" path="${CLOUD_BACKUP_PATH}" />`;

/** For Android 10 and 11. */
const FULL_BACKUP_CONTENT = `<full-backup-content>
  ${CLOUD_RULE}
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`;

/** For Android 12 and later. */
const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>${CLOUD_RULE}</cloud-backup>
  <device-transfer><include domain="file" path="." /></device-transfer>
</data-extraction-rules>`;

const RESOURCES = {
  'xml/full_backup_content.xml': FULL_BACKUP_CONTENT,
  'xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES,
};

const withRuleResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      for (const [resourcePath, xml] of Object.entries(RESOURCES)) {
        const filePath = path.join(platformProjectRoot, 'app/src/main/res', resourcePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return modConfig;
    },
  ]);

/**
 * Android stops backing up an app that holds more than 25 MB. These rules limit the cloud backup to
 * one file that the app keeps below that size. A device-to-device transfer copies everything.
 */
export const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleResources(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
