import type { ComponentType } from 'react';

import type { RouteParams, ScreenProps } from './routes';

export type ScreenMap = { [Name in keyof RouteParams]?: ComponentType<ScreenProps<Name>> };

/** What a feature adds to the shell. Its `index.ts` exports one. */
export interface FeatureDefinition {
  tabScreens?: ScreenMap;
  /** Pushed over the tabs. The note pane covers them on a phone and sits beside them on a tablet. */
  browsingScreens?: ScreenMap;
  /** Pushed over the tabs and the note pane. They are also reachable during onboarding. */
  rootScreens?: ScreenMap;
  /** Mounted once, after the first frame: launch and foreground jobs, listeners and their sheets. */
  hosts?: ComponentType[];
}
