import { updateSettings } from '@/database/settings';

import { findNoteKey } from './midTerm';
import { createSampleDrawing, seedDrawing } from './sampleDrawing';
import type { ScenarioMap } from './scenario';

/** Each adds to another scenario, as in `?scenario=mid-term,plus,drawing`. */
export const scenarios: ScenarioMap = {
  drawing: async (context) =>
    seedDrawing(context, await findNoteKey(context, 'ECON201'), createSampleDrawing()),
  'drawing-dots': ({ database }) => updateSettings(database, { backgroundPattern: 'dots' }),
  'drawing-grid': ({ database }) => updateSettings(database, { backgroundPattern: 'grid' }),
};
