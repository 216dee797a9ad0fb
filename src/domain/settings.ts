import * as z from 'zod/mini';

import {
  BACKGROUND_PATTERNS,
  COLOR_SCHEME_PREFERENCES,
  COLOR_THEME_IDS,
  FONT_IDS,
  LINE_SPACINGS,
  TEXT_SIZES,
} from '@/theme/appearance';

export const GRADE_SCALE_IDS = ['uk', 'us', 'australia', 'percentage'] as const;

/** Each field falls back to its default when its stored value is absent or invalid. */
export const settingsSchema = z.object({
  fontId: z.catch(z.enum(FONT_IDS), 'inter'),
  textSize: z.catch(z.enum(TEXT_SIZES), 'medium'),
  lineSpacing: z.catch(z.enum(LINE_SPACINGS), 'normal'),
  colorSchemePreference: z.catch(z.enum(COLOR_SCHEME_PREFERENCES), 'system'),
  colorThemeId: z.catch(z.enum(COLOR_THEME_IDS), 'indigo'),
  backgroundPattern: z.catch(z.enum(BACKGROUND_PATTERNS), 'plain'),
  isHeadingHighlightEnabled: z.catch(z.boolean(), false),
  isRecallEnabled: z.catch(z.boolean(), false),
  isClassReminderEnabled: z.catch(z.boolean(), false),
  disabledReminderKinds: z.catch(z.array(z.string()), []),
  isNextStepPinned: z.catch(z.boolean(), false),
  isFlashcardLineEnabled: z.catch(z.boolean(), true),
  /** Null follows the device's region. */
  gradeScaleId: z.catch(z.nullable(z.enum(GRADE_SCALE_IDS)), null),
  /** By scale id, highest band first. */
  gradeBoundaries: z.catch(z.record(z.string(), z.array(z.number())), {}),
  isSetupComplete: z.catch(z.boolean(), false),
  /** Epoch milliseconds. */
  firstLaunchAt: z.catch(z.nullable(z.number()), null),
  /** Epoch milliseconds. */
  lastBackupAt: z.catch(z.nullable(z.number()), null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
