import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ModulesAndTermsScreen } from './ModulesAndTermsScreen';
import { ModuleScreen } from './ModuleScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Module: { moduleId: string };
    ModulesAndTerms: { action?: 'addTerm' | 'addModule' } | undefined;
  }
}

export const modulesFeature: FeatureDefinition = {
  browsingScreens: { Module: ModuleScreen, ModulesAndTerms: ModulesAndTermsScreen },
};
