import { updateExam } from '@/database/exams';
import { createManualItem, type Score } from '@/domain/grades/gradeItem';
import { saveCredits, saveGradeItem } from '@/use-cases/grades/editGrades';
import { gradeSourcesQuery } from '@/use-cases/grades/gradeQueries';

import { findNoteKey, seedMidTerm } from './midTerm';
import type { Scenario, ScenarioContext, ScenarioMap } from './scenario';
import { seedSeries } from './todos.scenarios';

type SampleItem = [moduleCode: string, title: string, weight: number, ...scores: Score[]];

const createScore = (points: number, maxPoints: number | null = null): Score => ({
  points,
  maxPoints,
});

const SAMPLE_CREDITS = { ECON201: 20, STAT210: 20, LAW204: 40, PSY230: 20 };

const SAMPLE_ITEMS: SampleItem[] = [
  ['ECON201', 'Online quiz', 10, createScore(18, 25)],
  ['ECON201', 'Elasticity essay', 30, createScore(64)],
  ['ECON201', 'Final exam', 60],
  ['STAT210', 'Problem sheet', 35, createScore(9, 10), createScore(17, 20)],
  ['STAT210', 'Exam', 65],
  ['LAW204', 'Moot', 25, createScore(74.5)],
];

/** An item is linked to the module's to-do, series or exam with its title, if there is one. */
export async function seedGrades(context: ScenarioContext, items = SAMPLE_ITEMS): Promise<void> {
  for (const [moduleCode, credits] of Object.entries(SAMPLE_CREDITS)) {
    await saveCredits(context, [
      { id: (await findNoteKey(context, moduleCode)).moduleId, credits },
    ]);
  }
  for (const [moduleCode, title, weight, ...scores] of items) {
    const { moduleId } = await findNoteKey(context, moduleCode);
    const sources = await gradeSourcesQuery.read(context, moduleId);
    const source =
      sources.find((candidate) => candidate.title === title) ?? createManualItem(moduleId);
    const parts = source.parts.map((part, index) => ({ ...part, score: scores[index] ?? null }));
    await saveGradeItem(context, source, { title, weight, parts });
  }
}

function createScenario(items: SampleItem[], regionCode = 'GB'): Scenario {
  return async (context) => {
    await seedMidTerm(context);
    await seedSeries(context);
    await updateExam(context.database, 'exam-economics', { name: 'Final exam' });
    await seedGrades(context, items);
    context.services.deviceSettings.regionCode = regionCode;
  };
}

export const scenarios: ScenarioMap = {
  grades: createScenario(SAMPLE_ITEMS),
  'grades-us': createScenario(SAMPLE_ITEMS, 'US'),
  'grades-australia': createScenario(SAMPLE_ITEMS, 'AU'),
  'grades-percentage': createScenario(SAMPLE_ITEMS, 'ZA'),
  'grades-incomplete-weights': createScenario([
    ['ECON201', 'Online quiz', 10, createScore(18, 25)],
    ['ECON201', 'Market failure essay', 60],
  ]),
  'grades-unreachable': createScenario([
    ['ECON201', 'Elasticity essay', 75, createScore(54)],
    ['ECON201', 'Final exam', 25],
  ]),
};
