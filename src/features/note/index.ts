import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

export const noteFeature: FeatureDefinition = {};
export const NotePane = (_props: { isSplitView: boolean; onToggleSidebar: () => void }): null =>
  null;
