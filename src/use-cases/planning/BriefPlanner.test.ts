import { FakeLanguageModel } from '@dev/fakes/FakeLanguageModel';
import { ESSAY_BRIEF } from '@dev/scenarios/sampleBriefs';
import { analyzeLines } from '@test/support/planningFixtures';

import { BriefPlanner } from './BriefPlanner';

const ANALYSIS = analyzeLines(ESSAY_BRIEF);
const createResponse = (lineNumbers) => JSON.stringify({ lineNumbers });

function createPlanner(generateResponse) {
  const model = Object.assign(new FakeLanguageModel(), { generateResponse });
  return { model, planner: new BriefPlanner(model, { reportError: jest.fn() }) };
}

afterEach(() => jest.useRealTimers());

describe('BriefPlanner', () => {
  it('suggests the lines that the model selects', async () => {
    const { planner } = createPlanner(async () => createResponse([4]));

    expect(await planner.suggestParts(ANALYSIS)).toEqual([
      { lineIndex: 4, text: 'Is a carbon tax the best response to climate change?' },
    ]);
  });

  it('does not send the model the formatting rules', async () => {
    const { model, planner } = createPlanner(async () => createResponse([4]));

    await planner.suggestParts(ANALYSIS);

    expect(model.requests[0].prompt).not.toContain('font');
  });

  it('names the schema’s object type', async () => {
    const { model, planner } = createPlanner(async () => createResponse([4]));

    await planner.suggestParts(ANALYSIS);

    expect(model.requests[0].schema).toMatchObject({
      title: 'Parts',
    });
  });

  it('fits a long brief into the model’s context', async () => {
    const { planner } = createPlanner(async () => createResponse([4]));

    const parts = await planner.suggestParts(
      analyzeLines(...Array(900).fill('Describe the tides.')),
    );

    expect(parts).toMatchObject([{ lineIndex: 4 }]);
  });

  it.each([
    ['is unavailable', null],
    ['fails', () => Promise.reject(new Error('guardrail'))],
    ['returns malformed JSON', async () => '{"lineNumbers": ['],
    ['selects no line', async () => createResponse([])],
    ['selects a line that does not exist', async () => createResponse([4, 400])],
    ['returns prose', async () => createResponse(['Markets often fail.'])],
  ])('uses the rules when the model %s', async (_, generateResponse) => {
    const { planner } = createPlanner(generateResponse);

    expect(await planner.suggestParts(ANALYSIS)).toBe(ANALYSIS.outline.parts);
  });

  it('uses the rules when the model takes 20 seconds', async () => {
    jest.useFakeTimers();
    const { planner } = createPlanner(() => new Promise(() => {}));

    const result = planner.suggestParts(ANALYSIS);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toBe(ANALYSIS.outline.parts);
  });
});
