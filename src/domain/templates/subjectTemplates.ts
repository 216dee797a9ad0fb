import type { NoteTemplate } from './template';

/** The Plus templates, by the subject's display name. */
export const SUBJECT_TEMPLATES: Record<string, NoteTemplate[]> = {
  Law: [
    {
      name: 'Case brief',
      sections: [
        ['Citation', 'Who were the parties, which court, and what year?'],
        ['Material facts', 'Which facts did the decision turn on?'],
        ['Legal issue', 'What question did the court have to decide?'],
        ['Held', 'Who won, and what was ordered?'],
        ['Ratio decidendi', 'Which rule was necessary to the decision?'],
        ['Obiter and dissent', 'What else was said that could persuade a later court?'],
        ['Significance', 'Has it been followed, distinguished or overruled?'],
      ],
    },
    {
      name: 'IRAC',
      sections: [
        ['Issue', 'What legal question do these facts raise?'],
        ['Rule', 'Which statute or case governs it, and what is the test?'],
        ['Application', 'How does each element fit the facts, for both sides?'],
        ['Conclusion', 'What would a court most likely decide, and with what remedy?'],
      ],
    },
  ],
  Medicine: [
    {
      name: 'SOAP note',
      sections: [
        ['Subjective', 'Leaving out anything that identifies them, what does the patient report?'],
        ['Objective', 'What do the observations, examination and tests show?'],
        ['Assessment', 'What is the likely diagnosis, and what must be ruled out?'],
        ['Plan', 'Which tests, treatment and follow-up come next?'],
      ],
    },
    {
      name: 'Condition',
      sections: [
        ['Definition and epidemiology', 'What is it, and who gets it?'],
        ['Pathophysiology', 'What goes wrong, and why?'],
        ['Presentation', 'What are the symptoms, signs and red flags?'],
        ['Investigations', 'Which test comes first, and which confirms it?'],
        ['Management', 'What are the conservative, medical and surgical options?'],
        ['Complications', 'What happens if it is missed?'],
      ],
    },
    {
      name: 'Drug profile',
      sections: [
        ['Class and mechanism', 'What does it act on, and how?'],
        ['Indications', 'When is it used?'],
        ['Contraindications', 'Who should not take it?'],
        ['Adverse effects', 'Which are common, and which are dangerous?'],
        ['Monitoring', 'What should be checked, and what does it interact with?'],
      ],
    },
  ],
  Business: [
    {
      name: 'Case study',
      sections: [
        ['Situation', 'Who has to decide what, and by when?'],
        ['Problem', 'What is the root cause behind the symptoms?'],
        ['Analysis', 'What do the numbers and frameworks show?'],
        ['Options', 'What could they do, and what would each cost?'],
        ['Recommendation', 'Which would you choose, and what is the main risk?'],
      ],
    },
    {
      name: 'SWOT',
      sections: [
        ['Strengths', 'What does the organisation do better than its rivals?'],
        ['Weaknesses', 'Where does it lack resources or skill?'],
        ['Opportunities', 'Which outside changes could it use?'],
        ['Threats', 'Which outside changes could hurt it?'],
        ['Strategy', 'Which strength meets which opportunity?'],
      ],
    },
  ],
  Engineering: [
    {
      name: 'Worked problem',
      sections: [
        ['Given', 'What is known, and in which units?'],
        ['Find', 'What are you solving for?'],
        ['Assumptions', 'What can you neglect, and why?'],
        ['Governing equations', 'Which principles apply?'],
        ['Solution', 'What are the steps, in symbols before numbers?'],
        ['Check', 'Do the units, sign and size make sense?'],
      ],
    },
    {
      name: 'Design log',
      sections: [
        ['Requirements', 'What must it do, and how will you measure that?'],
        ['Constraints', 'What limits cost, size, safety or materials?'],
        ['Concepts', 'Which alternatives did you consider?'],
        ['Decision', 'Which won, and what did you trade away?'],
        ['Verification', 'Which test would show that it works?'],
      ],
    },
  ],
  Sciences: [
    {
      name: 'Lab report',
      sections: [
        ['Aim and hypothesis', 'What are you testing, and what do you predict?'],
        ['Method', 'What did you change, measure and keep constant?'],
        ['Results', 'What did you observe, with units?'],
        ['Uncertainty', 'What is the largest source of error?'],
        ['Discussion', 'Do the results support the hypothesis?'],
      ],
    },
    {
      name: 'Paper critique',
      sections: [
        ['Research question', 'Which gap were the authors trying to fill?'],
        ['Study design', 'What were the sample and the controls?'],
        ['Findings', 'Which figure carries the main claim?'],
        ['Limitations', 'What else could explain the result?'],
        ['Follow-up', 'Which experiment would you run next?'],
      ],
    },
  ],
  Humanities: [
    {
      name: 'Primary source',
      sections: [
        ['Origin', 'Who made it, when and where?'],
        ['Purpose and audience', 'Who was it for, and what was it meant to do?'],
        ['Content', 'What does it say, and what does it leave out?'],
        ['Context', 'What was happening at the time?'],
        ['Value and limits', 'What can it be trusted to show?'],
      ],
    },
    {
      name: 'Close reading',
      sections: [
        ['Passage', 'Where does it come in the work?'],
        ['Language', 'Which words and images stand out?'],
        ['Form', 'How do structure, rhythm and voice shape it?'],
        ['Tensions', 'What is ambiguous or surprising?'],
        ['Interpretation', 'What claim about the whole work does it support?'],
      ],
    },
  ],
  Computing: [
    {
      name: 'Algorithm',
      sections: [
        ['Specification', 'What are the input and the output?'],
        ['Idea', 'What insight makes it work?'],
        ['Pseudocode', 'What are the steps?'],
        ['Correctness', 'Which invariant holds, and why does it terminate?'],
        ['Complexity', 'How do time and space grow?'],
        ['Edge cases', 'Which inputs could break it?'],
      ],
    },
    {
      name: 'System design',
      sections: [
        ['Requirements', 'What must it do, and at what scale?'],
        ['Data model', 'What is stored, and how is it related?'],
        ['Components', 'What are the parts, and how do they talk?'],
        ['Failure modes', 'What happens when each part goes down?'],
        ['Trade-offs', 'What did you give up, and for what?'],
      ],
    },
  ],
  Languages: [
    {
      name: 'Grammar point',
      sections: [
        ['Form', 'How is it built?'],
        ['Use', 'When do speakers choose it?'],
        ['Examples', 'Can you write three sentences about your own life?'],
        ['Exceptions', 'Which forms are irregular?'],
        ['My mistakes', 'What do you keep getting wrong?'],
      ],
    },
    {
      name: 'Vocabulary',
      sections: [
        ['New words', 'What do they mean, with gender and pronunciation?'],
        ['Collocations', 'Which words do they usually go with?'],
        ['In context', 'Can you use each one in a sentence?'],
        ['False friends', 'Which look familiar but mean something else?'],
      ],
    },
  ],
};
