import type { ExamFormat } from '../exams/exam';

// Each phase starts this many days before the exam.
const TIMED_PHASE_DAY_COUNT = 7;
const PRACTICE_PHASE_DAY_COUNT = 21;

type RevisionPhase = 'recall' | 'practice' | 'timed';

export const PHASE_LABELS: Record<RevisionPhase, string> = {
  recall: 'Recall',
  practice: 'Practice',
  timed: 'Timed practice',
};

export interface RevisionMethod {
  phase: RevisionPhase;
  durationMinutes: number;
  instruction: string;
}

const METHODS: Record<
  ExamFormat,
  Record<RevisionPhase, [durationMinutes: number, instruction: string]>
> = {
  essay: {
    recall: [20, 'List the main arguments from memory, with a source and an objection for each.'],
    practice: [25, 'Plan an answer to a likely question: a thesis, three points and the evidence.'],
    timed: [
      45,
      'Write a full answer to a past question against the clock, then check what you left out.',
    ],
  },
  problems: {
    recall: [20, 'Write out the key results from memory, then redo one worked example.'],
    practice: [25, 'Work three problems with your notes closed, then check each line.'],
    timed: [30, 'Do past-paper problems against the clock, then redo any that you got wrong.'],
  },
  multipleChoice: {
    recall: [15, 'Recall each term and fact before you uncover it. Note the ones you mix up.'],
    practice: [20, 'Answer ten questions, and say why each wrong option is wrong.'],
    timed: [20, 'Answer twenty questions against the clock, then look up every guess.'],
  },
  practical: {
    recall: [15, 'List the steps in order from memory, with the reason for each.'],
    practice: [25, 'Act out the procedure while you talk through it, then check for missed steps.'],
    timed: [15, 'Run the whole task against the clock without prompts, safety checks included.'],
  },
  oral: {
    recall: [15, 'Explain the topic aloud in plain words, then check where you got stuck.'],
    practice: [20, 'Record your answers to three likely questions, then listen for gaps.'],
    timed: [15, 'Have someone question you against the clock, with two minutes for each answer.'],
  },
  other: {
    recall: [15, 'Write down everything you remember, then fill the gaps from your notes.'],
    practice: [
      25,
      'Set yourself three exam-style questions and answer them with your notes closed.',
    ],
    timed: [30, 'Do part of a past paper against the clock, then mark it with your notes.'],
  },
};

function getPhase(remainingDayCount: number): RevisionPhase {
  // The day of an exam leaves too little time for a timed paper.
  if (remainingDayCount === 0) return 'recall';
  if (remainingDayCount <= TIMED_PHASE_DAY_COUNT) return 'timed';
  return remainingDayCount <= PRACTICE_PHASE_DAY_COUNT ? 'practice' : 'recall';
}

export function getRevisionMethod(format: ExamFormat, remainingDayCount: number): RevisionMethod {
  const phase = getPhase(remainingDayCount);
  const [durationMinutes, instruction] = METHODS[format][phase];
  return { phase, durationMinutes, instruction };
}
