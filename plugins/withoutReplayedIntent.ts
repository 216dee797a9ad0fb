import { type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const ANCHOR = 'super.onCreate(null)';

const INTENT_RESET = `val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }
    `;

/**
 * Android recreates an activity with the intent that first started it. Without this reset, a share
 * that launched the app would be appended again when the student reopens the app from Recents.
 */
export const withoutReplayedIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity must contain "${ANCHOR}"`);
    if (!contents.includes(INTENT_RESET)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, INTENT_RESET + ANCHOR);
    }
    return modConfig;
  });
