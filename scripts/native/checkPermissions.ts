import { deepStrictEqual } from 'node:assert';
import { existsSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';
import * as z from 'zod/mini';

import { runExpo } from './runExpo';
import { dependencies } from '../../package.json';

const EXPECTED_PERMISSIONS = {
  androidPermissions: [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CALENDAR',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ],
  iosEntitlements: [
    'com.apple.developer.associated-domains',
    'com.apple.security.application-groups',
  ],
  iosUsageDescriptions: [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    // A build phase of expo-dev-client removes this one from release builds.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
};

const plistSchema = z.record(z.string(), z.unknown());
const permissionSchema = z.object({
  $: z.object({ 'android:name': z.string(), 'tools:node': z.optional(z.string()) }),
});
const modResultsSchema = z.object({
  ios: z.object({ entitlements: plistSchema, infoPlist: plistSchema }),
  android: z.object({
    manifest: z.object({ manifest: z.object({ 'uses-permission': z.array(permissionSchema) }) }),
  }),
});
const introspectionSchema = z.object({ _internal: z.object({ modResults: modResultsSchema }) });

type Permission = z.infer<typeof permissionSchema>;

async function readLibraryPermissions(packageName: string): Promise<Permission[]> {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return manifest['uses-permission'] ?? [];
}

/** Adds the permissions in the direct dependencies' manifests and removes the blocked ones, as Gradle does. */
async function mergeAndroidPermissions(appPermissions: Permission[]): Promise<string[]> {
  const libraryPermissions = await Promise.all(
    Object.keys(dependencies).map(readLibraryPermissions),
  );
  const permissions = [...appPermissions, ...libraryPermissions.flat()];
  const names = new Set(permissions.map(({ $ }) => $['android:name']));
  for (const { $ } of appPermissions) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

/** Throws if the app would request anything other than `EXPECTED_PERMISSIONS`. */
export async function checkPermissions(): Promise<void> {
  const output = runExpo(['config', '--type', 'introspect', '--json']);
  const { ios, android } = introspectionSchema.parse(JSON.parse(output))._internal.modResults;

  deepStrictEqual(
    {
      androidPermissions: await mergeAndroidPermissions(
        android.manifest.manifest['uses-permission'],
      ),
      iosEntitlements: Object.keys(ios.entitlements).sort(),
      iosUsageDescriptions: Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    },
    EXPECTED_PERMISSIONS,
  );
  console.log('Permissions and entitlements match the expected lists.');
}
