import type { ComponentType } from 'react';

import { backupFeature } from '@/features/backup';
import { deadlinesFeature } from '@/features/deadlines';
import { examsFeature } from '@/features/exams';
import { flashcardsFeature } from '@/features/flashcards';
import { gradesFeature } from '@/features/grades';
import { modulesFeature } from '@/features/modules';
import { noteFeature } from '@/features/note';
import { onboardingFeature } from '@/features/onboarding';
import { pdfFeature } from '@/features/pdf';
import { planningFeature } from '@/features/planning';
import { plusFeature } from '@/features/plus';
import { searchFeature } from '@/features/search';
import { settingsFeature } from '@/features/settings';
import { sharingFeature } from '@/features/sharing';
import { thisWeekFeature } from '@/features/this-week';
import { timetableFeature } from '@/features/timetable';
import { todosFeature } from '@/features/todos';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

const FEATURES: FeatureDefinition[] = [
  backupFeature,
  deadlinesFeature,
  examsFeature,
  flashcardsFeature,
  gradesFeature,
  modulesFeature,
  noteFeature,
  onboardingFeature,
  pdfFeature,
  planningFeature,
  plusFeature,
  searchFeature,
  settingsFeature,
  sharingFeature,
  thisWeekFeature,
  timetableFeature,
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
export const FEATURE_HOSTS = FEATURES.flatMap(({ hosts = [] }) => hosts);
