import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { ModuleReaderScreen } from './ModuleReaderScreen';
import { ModulesAndTermsScreen } from './ModulesAndTermsScreen';
import { ModuleScreen } from './ModuleScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Module: { moduleId: string };
    ModuleReader: { moduleId: string };
    /** For a tablet, where a browsing screen has only the sidebar's width. */
    FullScreenModuleReader: { moduleId: string };
    ModulesAndTerms: { action?: 'addTerm' | 'addModule' } | undefined;
  }
}

export const modulesFeature: FeatureDefinition = {
  rootScreens: { FullScreenModuleReader: ModuleReaderScreen },
  browsingScreens: {
    Module: ModuleScreen,
    ModuleReader: ModuleReaderScreen,
    ModulesAndTerms: ModulesAndTermsScreen,
  },
};
