import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ModuleScreen } from './ModuleScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Module: { moduleId: string };
  }
}

export const moduleFeature: FeatureDefinition = { browsingScreens: { Module: ModuleScreen } };
