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
