import { type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const ANCHOR = 'override fun onCreate(savedInstanceState: Bundle?) {';

const REPLACEMENT = `private fun setSharedTextFileType(intent: android.content.Intent) {
    val hasOnlyFile = intent.hasExtra(android.content.Intent.EXTRA_STREAM) &&
      !intent.hasExtra(android.content.Intent.EXTRA_TEXT)
    if (intent.action == android.content.Intent.ACTION_SEND && intent.type == "text/plain" && hasOnlyFile) {
      intent.setType("text/markdown")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    setSharedTextFileType(intent)
    super.onNewIntent(intent)
  }

  ${ANCHOR}
    setSharedTextFileType(intent)`;

/**
 * Many Android apps share a Markdown file as `text/plain`. For that type expo-sharing reads only
 * the intent's text and drops its file, so the activity changes the type first.
 */
export const withSharedTextFiles: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity must contain "${ANCHOR}"`);
    if (!contents.includes('fun setSharedTextFileType')) {
      modConfig.modResults.contents = contents.replace(ANCHOR, REPLACEMENT);
    }
    return modConfig;
  });
