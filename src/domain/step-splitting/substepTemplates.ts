import type { Activity } from '../brief-analysis/vocabulary/verbs';

export interface SubstepTemplate {
  /** Takes about five minutes. `{subject}` is ` for “Method”`, or empty if the step has no short subject. */
  firstTitle: string;
  /** Each title with its share of the remaining time. */
  followUps: readonly (readonly [string, number])[];
}

export const SUBSTEP_TEMPLATES: Record<Activity, SubstepTemplate> = {
  choose: {
    firstTitle: 'Write down two options that you wouldn’t mind',
    followUps: [
      ['Check what material there is for each', 0.7],
      ['Pick one and note why in a sentence', 0.3],
    ],
  },
  read: {
    firstTitle: 'Open it and skim the start and the end',
    followUps: [
      ['Go through the first half, marking what you could use', 0.4],
      ['Go through the second half', 0.4],
      ['Note the main points in your own words, and where they are', 0.2],
    ],
  },
  research: {
    firstTitle: 'Open the reading list and save one article',
    followUps: [
      ['List three search terms and try them in the library catalogue', 0.4],
      ['Skim the abstracts and keep the useful ones', 0.4],
      ['Save the full reference for each', 0.2],
    ],
  },
  collect: {
    firstTitle: 'Write down what you need and where it will come from',
    followUps: [
      ['Sort out any access, permission or booking', 0.2],
      ['Collect it, noting where each piece came from', 0.6],
      ['Check for gaps and keep it all in one place', 0.2],
    ],
  },
  outline: {
    firstTitle: 'Write your main idea as one rough sentence',
    followUps: [
      ['List every point that you might include', 0.35],
      ['Keep the best points and put them in order', 0.3],
      ['Note the evidence or example for each', 0.35],
    ],
  },
  write: {
    firstTitle: 'Open your draft and type three rough bullet points{subject}',
    followUps: [
      ['Put a source or an example under each point', 0.2],
      ['Turn the first point into a rough paragraph', 0.2],
      ['Draft the other points without editing', 0.45],
      ['Read it through and mark any gaps', 0.15],
    ],
  },
  solve: {
    firstTitle: 'Copy out what you’re given and what you’re asked for',
    followUps: [
      ['Find the closest example in your notes', 0.25],
      ['Work through it one part at a time', 0.55],
      ['Check your answer and write it up', 0.2],
    ],
  },
  build: {
    firstTitle: 'Open a blank page and list what it must include',
    followUps: [
      ['Make the simplest rough version', 0.35],
      ['Add the rest of your list, one item at a time', 0.45],
      ['Try it out and fix what you find', 0.2],
    ],
  },
  rehearse: {
    firstTitle: 'Say your opening out loud once',
    followUps: [
      ['Run all the way through with a timer', 0.35],
      ['Cut or reword the parts where you stumbled', 0.3],
      ['Run through again, for a friend if you can', 0.35],
    ],
  },
  check: {
    firstTitle: 'Open the brief beside your work and tick off one requirement',
    followUps: [
      ['Go through the rest and list what needs fixing', 0.4],
      ['Fix the biggest problems first', 0.45],
      ['Give it one last look', 0.15],
    ],
  },
  send: {
    firstTitle: 'Find out exactly where it needs to go',
    followUps: [
      ['Get the message or file ready', 0.6],
      ['Send it and check that it arrived', 0.4],
    ],
  },
  other: {
    firstTitle: 'Jot down everything that it involves',
    followUps: [
      ['Do the easiest thing on your list', 0.25],
      ['Work through the rest, one at a time', 0.6],
      ['Check that nothing is left', 0.15],
    ],
  },
};
