import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import {
  type ConfigPlugin,
  IOSConfig,
  withXcodeProject,
  type XcodeProject,
} from 'expo/config-plugins';

import { SHARE_EXTENSION_NAME, SHARING_PRIVACY_MANIFEST } from './shareExtension';

const FILE_NAME = 'PrivacyInfo.xcprivacy';

/**
 * `addResourceFileToGroup` finds a target's phase by the name "Resources" and otherwise uses the
 * app's. expo-sharing gives every phase of its target the name "Embed Foundation Extensions".
 */
function renameResourcesPhase(project: XcodeProject, targetUuid: string): void {
  const { PBXNativeTarget, PBXResourcesBuildPhase } = project.hash.project.objects;
  for (const phase of PBXNativeTarget[targetUuid].buildPhases) {
    if (phase.value in PBXResourcesBuildPhase) {
      phase.comment = 'Resources';
      PBXResourcesBuildPhase[`${phase.value}_comment`] = 'Resources';
    }
  }
}

/**
 * Adds the privacy manifest that App Store Connect requires of each executable. Mods run in reverse
 * order of registration, so this must be applied before expo-sharing, which creates the target.
 */
export const withShareExtensionPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    const { modRequest, modResults: project } = modConfig;
    const filePath = path.join(modRequest.platformProjectRoot, SHARE_EXTENSION_NAME, FILE_NAME);
    await writeFile(filePath, plist.build(SHARING_PRIVACY_MANIFEST));

    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, SHARE_EXTENSION_NAME);
    renameResourcesPhase(project, targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      filepath: FILE_NAME,
      groupName: SHARE_EXTENSION_NAME,
      isBuildFile: true,
    });
    return modConfig;
  });
