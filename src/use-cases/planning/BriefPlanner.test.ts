import { FakeLanguageModel } from '@dev/fakes/FakeLanguageModel';
import { ESSAY_BRIEF } from '@dev/scenarios/sampleBriefs';
import { analyzeLines } from '@test/support/planningFixtures';

import { BriefPlanner } from './BriefPlanner';

const ANALYSIS = analyzeLines(ESSAY_BRIEF);
const MODEL_TITLES = ['Choose a market', 'Draft the theory (800 words)', 'Submit the essay'];

const createResponse = (titles, minutes = 50) =>
  JSON.stringify({ steps: titles.map((title) => ({ title, minutes })) });

function createPlanner(generateResponse) {
  const model = Object.assign(new FakeLanguageModel(), { generateResponse });
  return { model, planner: new BriefPlanner(model, { reportError: jest.fn() }) };
}

afterEach(() => jest.useRealTimers());

describe('BriefPlanner', () => {
  it('uses the model’s steps', async () => {
    const { planner } = createPlanner(async () => createResponse(MODEL_TITLES));

    const steps = await planner.planSteps(ANALYSIS);

    expect(steps[1]).toMatchObject({
      title: 'Draft the theory',
      wordCount: 800,
      estimatedMinutes: 45,
    });
  });

  it('does not send the model the formatting rules', async () => {
    const { model, planner } = createPlanner(async () => createResponse(MODEL_TITLES));

    await planner.planSteps(ANALYSIS);

    expect(model.requests[0].prompt).not.toContain('font');
  });

  it('gives each object type in the schema its own name', async () => {
    const { model, planner } = createPlanner(async () => createResponse(MODEL_TITLES));

    await planner.planSteps(ANALYSIS);

    expect(model.requests[0].schema).toMatchObject({
      title: 'Plan',
      properties: { steps: { items: { title: 'Step' } } },
    });
  });

  it('raises an estimate of 0 minutes to the minimum', async () => {
    const { planner } = createPlanner(async () => createResponse(MODEL_TITLES, 0));

    const steps = await planner.planSteps(ANALYSIS);

    expect(steps[0]).toMatchObject({ title: 'Choose a market', estimatedMinutes: 15 });
  });

  it('fits a long brief into the model’s context', async () => {
    const { planner } = createPlanner(async () => createResponse(MODEL_TITLES));

    const steps = await planner.planSteps(analyzeLines(...Array(900).fill('Describe the tides.')));

    expect(steps[0].title).toBe('Choose a market');
  });

  it.each([
    ['is unavailable', null],
    ['fails', () => Promise.reject(new Error('guardrail'))],
    ['returns malformed JSON', async () => '{"steps": ['],
    ['returns too few steps', async () => createResponse(['Draft it all'])],
    ['repeats a step', async () => createResponse([...MODEL_TITLES, 'Choose a market'])],
    [
      'returns a sentence of the essay',
      async () => createResponse([...MODEL_TITLES, 'Markets fail when costs are external']),
    ],
    [
      'appends prose to a title',
      async () => createResponse([...MODEL_TITLES, 'Draft this. Markets often fail.']),
    ],
    [
      'returns a long title',
      async () => createResponse([...MODEL_TITLES, `Explain ${'how markets fail '.repeat(9)}`]),
    ],
  ])('uses the rules when the model %s', async (_, generateResponse) => {
    const { planner } = createPlanner(generateResponse);

    expect(await planner.planSteps(ANALYSIS)).toBe(ANALYSIS.steps);
  });

  it('uses the rules when the model takes 20 seconds', async () => {
    jest.useFakeTimers();
    const { planner } = createPlanner(() => new Promise(() => {}));

    const result = planner.planSteps(ANALYSIS);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toBe(ANALYSIS.steps);
  });
});
