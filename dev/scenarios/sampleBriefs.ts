export const ESSAY_BRIEF = `ECON201 Coursework 1: Market failure essay
Deadline: Wednesday 24 February 2027, 12 noon
Word limit: 2,000 words

Answer ONE of the following questions:
1. Is a carbon tax the best response to climate change?
2. Is healthcare too important to be left to markets?
3. Should large technology firms be broken up?

Part A: The theory (800 words, 40%)
Set out the relevant model, with a diagram.

Part B: The case study (1,200 words, 60%)
Apply the model to a real market. Use at least six academic sources.

Formatting
- Use a 12-point font.
- Number your pages.`;

export const PROJECT_BRIEF = `PSY230 Group project: Memory and sleep

What you need to do
1. Write a proposal for your experiment (500 words).
2. Recruit twenty participants and collect their recall scores.
3. Analyse the effect of sleep on recall.
4. Design a poster for the class conference.
5. Write an individual report (1,500 words).

Deadlines
- 19 February 2027: Proposal
- 19 March 2027: Poster
- 30 April 2027: Final report`;

export const PROSE_BRIEF = `The Dust Bowl essay
Due 24 February 2027 at 9:00am

Historians disagree about whether the Dust Bowl was a natural disaster or a man-made one. Write an essay of 1,500 words that takes a side. Compare at least two accounts from the time. Explain what changed in farming policy afterwards, and whether it worked.`;

function createPolicySection(heading: string): string {
  const rules = Array.from(
    { length: 47 },
    (_, index) => `- Regulation ${index + 1} of the student handbook applies.`,
  );
  return [`## ${heading}`, ...rules].join('\n');
}

/** About 300 lines, most of them policy. */
export const LONG_BRIEF = [
  '# ECON201 Rail pricing report',
  'Deadline: 12 March 2027, 9:00am',
  'Word limit: 3,000 words',
  ...['Learning outcomes', 'Academic integrity'].map(createPolicySection),
  `## Your task
You advise a regional rail company that is losing passengers.
1. Analyse the market (800 words, 25%)
   - Who travels, when, and what else could they use?
   - How has demand responded to the last three fare rises?
2. Evaluate two pricing options (1,400 words, 45%)
3. Recommend one, with its risks (800 words, 30%)

Include a one-page summary for the board.`,
  ...['Formatting', 'Late submission', 'Use of AI', 'Marking criteria'].map(createPolicySection),
].join('\n\n');
