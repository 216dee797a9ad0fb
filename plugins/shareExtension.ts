/** The name of the Xcode target, group and directory that expo-sharing generates. */
export const SHARE_EXTENSION_NAME = 'expo-sharing-extension';

/** The required-reason APIs that expo-sharing calls, undeclared, in the app and in its extension. */
export const SHARING_PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: [
    {
      // User defaults that are shared within the app group.
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
    },
    {
      // Timestamps of files in the app group's container.
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
      NSPrivacyAccessedAPITypeReasons: ['C617.1'],
    },
  ],
};
