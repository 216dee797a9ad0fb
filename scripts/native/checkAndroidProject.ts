import { deepStrictEqual, ok } from 'node:assert';
import { existsSync, readFileSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

import { dependencies } from '../../package.json';

const EXPECTED_MIN_SDK_PROPERTY = 'android.minSdkVersion=29';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

type Permission = AndroidConfig.Manifest.ManifestUsesPermission;

async function readPermissions(moduleDirectory: string): Promise<Permission[]> {
  const manifestPath = `${moduleDirectory}/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return manifest['uses-permission'] ?? [];
}

/** Adds the permissions in the direct dependencies' manifests and removes the blocked ones, as Gradle does. */
async function mergePermissions(appPermissions: Permission[]): Promise<string[]> {
  const libraryPermissions = await Promise.all(
    Object.keys(dependencies).map((name) => readPermissions(`node_modules/${name}/android`)),
  );
  const permissions = [...appPermissions, ...libraryPermissions.flat()];
  const names = new Set(permissions.map(({ $ }) => $['android:name']));
  for (const { $ } of appPermissions) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

/** Checks the permissions and minimum API level of the prebuild output in `projectRoot`. */
export async function checkAndroidProject(projectRoot: string): Promise<void> {
  const appPermissions = await readPermissions(`${projectRoot}/android/app`);
  deepStrictEqual(await mergePermissions(appPermissions), EXPECTED_PERMISSIONS);

  const properties = readFileSync(`${projectRoot}/android/gradle.properties`, 'utf8').split('\n');
  ok(
    properties.includes(EXPECTED_MIN_SDK_PROPERTY),
    `gradle.properties must contain ${EXPECTED_MIN_SDK_PROPERTY}`,
  );
}
