import type { Module } from '../modules/module';

export const EXAM_FORMATS = [
  'essay',
  'problems',
  'multipleChoice',
  'practical',
  'oral',
  'other',
] as const;
export type ExamFormat = (typeof EXAM_FORMATS)[number];

export interface Exam {
  id: string;
  module: Module;
  startsAt: Date;
  format: ExamFormat;
  location: string | null;
}
