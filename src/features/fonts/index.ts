import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { FontSettingsScreen } from './FontSettingsScreen';

export { FontPicker } from './FontPicker';
export { SampleNote } from './SampleNote';
export { TypographyControls } from './TypographyControls';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    FontSettings: undefined;
  }
}

export const fontsFeature: FeatureDefinition = {
  browsingScreens: { FontSettings: FontSettingsScreen },
};
