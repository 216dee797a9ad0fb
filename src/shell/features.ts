import type { ComponentType } from 'react';

import { appearanceFeature } from '@/features/appearance';
import { backupFeature } from '@/features/backup';
import { deletedItemsFeature } from '@/features/deleted-items';
import { examsFeature } from '@/features/exams';
import { fontsFeature } from '@/features/fonts';
import { historyFeature } from '@/features/history';
import { moduleFeature } from '@/features/module';
import { noteFeature } from '@/features/note';
import { onboardingFeature } from '@/features/onboarding';
import { planningFeature } from '@/features/planning';
import { plusFeature } from '@/features/plus';
import { privacyFeature } from '@/features/privacy';
import { remindersFeature } from '@/features/reminders';
import { searchFeature } from '@/features/search';
import { settingsFeature } from '@/features/settings';
import { shareIntakeFeature } from '@/features/share-intake';
import { sharingFeature } from '@/features/sharing';
import { thisWeekFeature } from '@/features/this-week';
import { timetableSettingsFeature } from '@/features/timetable-settings';
import { todosFeature } from '@/features/todos';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

const FEATURES: FeatureDefinition[] = [
  backupFeature,
  deletedItemsFeature,
  examsFeature,
  fontsFeature,
  historyFeature,
  appearanceFeature,
  moduleFeature,
  noteFeature,
  onboardingFeature,
  planningFeature,
  plusFeature,
  privacyFeature,
  remindersFeature,
  searchFeature,
  settingsFeature,
  shareIntakeFeature,
  sharingFeature,
  thisWeekFeature,
  timetableSettingsFeature,
  todosFeature,
];

/** `FeatureDefinition` has checked each screen against its route, so the navigators need no param types. */
function listScreens(
  kind: 'tabScreens' | 'browsingScreens' | 'rootScreens',
): [string, ComponentType][] {
  return FEATURES.flatMap((feature) => {
    const screens: object = feature[kind] ?? {};
    return Object.entries(screens);
  });
}

export const TAB_SCREENS = listScreens('tabScreens');
export const BROWSING_SCREENS = listScreens('browsingScreens');
export const ROOT_SCREENS = listScreens('rootScreens');
export const FEATURE_HOSTS = FEATURES.flatMap(({ Host }) => Host ?? []);
