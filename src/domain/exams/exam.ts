export const EXAM_FORMATS = [
  'essay',
  'problems',
  'multipleChoice',
  'practical',
  'oral',
  'other',
] as const;
export type ExamFormat = (typeof EXAM_FORMATS)[number];
