import { seedGeneratedDataset } from './generatedDataset';
import type { ScenarioMap } from './scenario';

export const scenarios: ScenarioMap = {
  'dataset-text-notes': (context) => seedGeneratedDataset(context, { textNoteCount: 60 }),
  'dataset-one-term': (context) => seedGeneratedDataset(context, { richNoteCount: 60 }),
  'dataset-four-years': (context) => seedGeneratedDataset(context, { richNoteCount: 1000 }),
  'dataset-forty-years': (context) =>
    seedGeneratedDataset(context, { richNoteCount: 1000, textNoteCount: 9000 }),
};
