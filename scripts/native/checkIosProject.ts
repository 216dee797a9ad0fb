import { deepStrictEqual, ok } from 'node:assert';
import { readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { IOSConfig, type XcodeProject } from 'expo/config-plugins';
import * as z from 'zod/mini';

import { runExpo } from './runExpo';
import { SHARE_EXTENSION_NAME } from '../../plugins/shareExtension';

const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

const EXPECTED_ENTITLEMENTS = [
  'com.apple.developer.associated-domains',
  'com.apple.security.application-groups',
];

const EXPECTED_PURPOSE_STRING_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  // A build phase of expo-dev-client removes this one from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];

const EXPECTED_PRIVACY_REASONS = {
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1'],
};

const privacyManifestSchema = z.object({
  NSPrivacyAccessedAPITypes: z.array(
    z.object({
      NSPrivacyAccessedAPIType: z.string(),
      NSPrivacyAccessedAPITypeReasons: z.array(z.string()),
    }),
  ),
});
const appConfigSchema = z.object({
  ios: z.object({ associatedDomains: z.optional(z.array(z.string())) }),
});

/** A reference in project.pbxproj: the object's id and its display name. */
interface ObjectReference {
  value: string;
  comment: string;
}

function readPlist(filePath: string): Record<string, unknown> {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

function checkInfoPlist(filePath: string): void {
  const infoPlist = readPlist(filePath);
  ok(infoPlist.UIApplicationSceneManifest, 'Info.plist must contain UIApplicationSceneManifest');

  const purposeStringKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && infoPlist[key],
  );
  deepStrictEqual(purposeStringKeys.sort(), EXPECTED_PURPOSE_STRING_KEYS);
}

function listResources(project: XcodeProject, targetName: string): ObjectReference[] {
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
  return target.buildPhases.flatMap(
    ({ value }: ObjectReference) => resourcePhases[value]?.files ?? [],
  );
}

function checkPrivacyManifest(projectRoot: string, targetName: string): void {
  const resources = listResources(IOSConfig.XcodeUtils.getPbxproj(projectRoot), targetName);
  const manifests = resources.filter(({ comment }) => comment.startsWith(PRIVACY_MANIFEST_NAME));
  ok(
    manifests.length === 1,
    `Target ${targetName} must bundle one ${PRIVACY_MANIFEST_NAME}, found ${manifests.length}`,
  );

  const manifest = privacyManifestSchema.parse(
    readPlist(`${projectRoot}/ios/${targetName}/${PRIVACY_MANIFEST_NAME}`),
  );
  const reasonEntries = manifest.NSPrivacyAccessedAPITypes.map((api) => [
    api.NSPrivacyAccessedAPIType,
    api.NSPrivacyAccessedAPITypeReasons,
  ]);
  deepStrictEqual(Object.fromEntries(reasonEntries), EXPECTED_PRIVACY_REASONS);
}

/** Checks the Info.plist, entitlements and privacy manifests of the prebuild output in `projectRoot`. */
export function checkIosProject(projectRoot: string): void {
  const appName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
  checkInfoPlist(`${projectRoot}/ios/${appName}/Info.plist`);

  const entitlements = readPlist(`${projectRoot}/ios/${appName}/${appName}.entitlements`);
  deepStrictEqual(Object.keys(entitlements).sort(), EXPECTED_ENTITLEMENTS);

  checkPrivacyManifest(projectRoot, appName);
  checkPrivacyManifest(projectRoot, SHARE_EXTENSION_NAME);
}

/** Throws if `npm run ios` would require a signing certificate in an unconfigured clone. */
export function checkSimulatorSigning(): void {
  const output = runExpo(['config', '--json'], { SHARE_PAGE_BASE_URL: '' });
  const { ios } = appConfigSchema.parse(JSON.parse(output));
  ok(!ios.associatedDomains, 'ios.associatedDomains must be unset without SHARE_PAGE_BASE_URL');
}
