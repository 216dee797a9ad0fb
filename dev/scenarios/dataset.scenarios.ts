import { seedGeneratedDataset } from './generatedDataset';
import type { ScenarioMap } from './scenario';

export const scenarios: ScenarioMap = {
  'dataset-one-week': (context) => seedGeneratedDataset(context, 0),
  'dataset-one-term': (context) => seedGeneratedDataset(context, 60),
  'dataset-four-years': (context) => seedGeneratedDataset(context, 1000),
  'dataset-forty-years': (context) => seedGeneratedDataset(context, 10_000),
};
