import type { NoteTemplate } from './template';

export const STUDY_TEMPLATES: NoteTemplate[] = [
  {
    name: 'Cornell',
    sections: [
      ['Notes', 'What are the main points, in your own words?'],
      ['Cues', 'Which questions would these notes answer?'],
      ['Summary', 'How would you sum this up in two sentences?'],
    ],
  },
  {
    name: 'Lecture',
    sections: [
      ['Topic', 'What question is this lecture trying to answer?'],
      ['Key ideas', 'What are the three things to remember?'],
      ['Examples', 'Which example made each idea click?'],
      ['Questions', 'What didn’t make sense today?'],
      ['Next steps', 'What should you read or practise before next week?'],
    ],
  },
  {
    name: 'Reading',
    sections: [
      ['Source', 'Who wrote it, when, and which pages did you read?'],
      ['Main argument', 'What is the author trying to convince you of?'],
      ['Evidence', 'What do they rely on, and how strong is it?'],
      ['Quotations', 'Which lines might you cite, and on what page?'],
      ['My view', 'Where do you agree or disagree, and why?'],
    ],
  },
  {
    name: 'Essay plan',
    sections: [
      ['Question', 'What exactly is being asked, and which terms need defining?'],
      ['Thesis', 'What is your answer in one sentence?'],
      ['Main points', 'Which three claims support it, and with what evidence?'],
      ['Counter-argument', 'What is the best objection, and how do you meet it?'],
      ['Conclusion', 'Why does your answer matter?'],
      ['Sources', 'What have you read, and what is still missing?'],
    ],
  },
  {
    name: 'Seminar prep',
    sections: [
      ['Set questions', 'What have you been asked to think about?'],
      ['My position', 'What do you think, and what is your best reason?'],
      ['From the reading', 'Which passage backs you up or challenges you?'],
      ['To ask', 'What do you want to hear other people’s views on?'],
      ['Afterwards', 'What changed your mind?'],
    ],
  },
  {
    name: 'Active recall',
    sections: [
      ['From memory', 'With everything closed, what can you remember?'],
      ['Gaps', 'When you checked, what had you missed or got wrong?'],
      ['Explain it simply', 'How would you teach this to a friend?'],
      ['Test questions', 'What would you ask if you were setting the exam?'],
    ],
  },
  {
    name: 'Reflection',
    sections: [
      ['What happened', 'What was the situation, and what did you do?'],
      ['How it felt', 'What were you thinking and feeling at the time?'],
      ['What worked', 'What went well, and what didn’t?'],
      ['Why', 'What explains the way it turned out?'],
      ['Next time', 'What one thing will you do differently?'],
    ],
  },
];
