// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { SHARING_PRIVACY_MANIFEST } from './plugins/shareExtension';
import { withAndroidBackupRules } from './plugins/withAndroidBackupRules';
import { withHandledConfigChanges } from './plugins/withHandledConfigChanges';
import { withoutPushEntitlement } from './plugins/withoutPushEntitlement';
import { withoutReplayedIntent } from './plugins/withoutReplayedIntent';
import { withSharedTextFiles } from './plugins/withSharedTextFiles';
import { withShareExtensionName } from './plugins/withShareExtensionName';
import { withShareExtensionPrivacyManifest } from './plugins/withShareExtensionPrivacyManifest';
import { releaseConfiguration } from './release.config';

const { applicationId, scheme, sharePageBaseUrl, version } = releaseConfiguration;
const linkHost = new URL(sharePageBaseUrl).hostname;

const ACCENT_COLOR = '#3049D9';
const MAX_SHARED_FILE_COUNT = 20;
const MARKDOWN_TYPE_IDENTIFIER = 'net.daringfireball.markdown';
const TEXT_MIME_TYPES = ['text/plain', 'text/markdown', 'text/x-markdown'];
const SHARED_MIME_TYPES = [...TEXT_MIME_TYPES, 'text/calendar', 'image/*', 'application/pdf'];

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: applicationId,
  appleTeamId: process.env.APPLE_TEAM_ID,
  supportsTablet: true,
  // With this entitlement, even a simulator build requires a signing certificate.
  associatedDomains: process.env.SHARE_PAGE_BASE_URL ? [`applinks:${linkHost}`] : undefined,
  // `pod install` adds the reasons of the libraries that ship a manifest.
  privacyManifests: SHARING_PRIVACY_MANIFEST,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    // Required by Save Image in the share sheet.
    NSPhotoLibraryAddUsageDescription: 'Save a picture from your notes to Photos.',
    // "Open with" hands the app a copy of a Markdown file.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Markdown',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [MARKDOWN_TYPE_IDENTIFIER],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: MARKDOWN_TYPE_IDENTIFIER,
        UTTypeConformsTo: ['public.plain-text'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['md', 'markdown'],
          'public.mime-type': ['text/markdown'],
        },
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  package: applicationId,
  allowBackup: true,
  adaptiveIcon: {
    foregroundImage: './assets/images/adaptive-icon.png',
    monochromeImage: './assets/images/monochrome-icon.png',
    backgroundColor: ACCENT_COLOR,
  },
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_CALENDAR',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  intentFilters: [
    {
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/n', '/n/'].map((path) => ({ scheme: 'https', host: linkHost, path })),
    },
    {
      // "Open with". Many file managers label a Markdown file as plain text.
      action: 'VIEW',
      category: ['DEFAULT'],
      data: TEXT_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const sharingOptions = {
  ios: {
    enabled: true,
    appGroupId: `group.${applicationId}`,
    extensionBundleIdentifier: `${applicationId}.share`,
    activationRule: {
      supportsText: true,
      supportsWebUrlWithMaxCount: 1,
      supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
      supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
    },
  },
  android: {
    enabled: true,
    singleShareMimeTypes: SHARED_MIME_TYPES,
    multipleShareMimeTypes: SHARED_MIME_TYPES,
  },
};

const plugins: ExpoConfig['plugins'] = [
  [
    'expo-build-properties',
    {
      // An app built with the iOS 27 SDK exits at launch unless it adopts the scene life cycle.
      ios: { enableSceneSupport: true },
      // Below API 29 the camera requires WRITE_EXTERNAL_STORAGE, which is blocked.
      android: { minSdkVersion: 29 },
    },
  ],
  [
    'expo-calendar',
    {
      calendarPermission:
        'Your timetable sets up your modules and weeks. It’s read on this device and never changed.',
      // Never requested. App Store Connect requires the string because expo-calendar links the API.
      remindersPermission:
        'Your reminders are never read or changed. Everything works without this access.',
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Take a picture of a slide or whiteboard to add to your note.',
      photosPermission: 'Choose pictures to add to your note.',
      microphonePermission: false,
    },
  ],
  ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT_COLOR }],
  ['expo-sharing', sharingOptions],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash-icon.png',
      imageWidth: 120,
      backgroundColor: '#F5F5F8',
      dark: { image: './assets/images/splash-icon.png', backgroundColor: '#0E0F13' },
    },
  ],
  'expo-iap',
  // The text is English, so a right-to-left system language must not mirror the layout.
  ['expo-localization', { supportsRTL: false }],
];

const config: ExpoConfig = {
  name: 'Notes Planner',
  slug: 'university-notes-planner',
  version,
  scheme,
  platforms: ['ios', 'android'],
  orientation: 'default',
  updates: { enabled: false },
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios,
  android,
  plugins,
  extra: { release: releaseConfiguration, eas: { projectId: process.env.EAS_PROJECT_ID } },
};

const localPlugins = [
  withAndroidBackupRules,
  withHandledConfigChanges,
  withoutPushEntitlement,
  withoutReplayedIntent,
  withSharedTextFiles,
  withShareExtensionName,
  withShareExtensionPrivacyManifest,
];

export default localPlugins.reduce((result, applyPlugin) => applyPlugin(result), config);
