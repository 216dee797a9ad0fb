import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

export { FontPicker } from './FontPicker';
export { TypographyControls } from './TypographyControls';

export const fontsFeature: FeatureDefinition = {};
