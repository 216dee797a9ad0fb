import { upsertExam } from '@/database/exams';
import { listModules } from '@/database/modules';
import type { ExamFormat } from '@/domain/exams/exam';
import type { AppContext } from '@/use-cases/AppContext';

const SAMPLE_EXAMS: [
  id: string,
  moduleCode: string,
  localTime: string,
  format: ExamFormat,
  location: string,
][] = [
  ['exam-statistics', 'STAT210', '2027-02-15T09:30', 'problems', 'Sports Hall'],
  ['exam-law', 'LAW204', '2027-05-18T09:30', 'essay', 'Great Hall'],
  ['exam-economics', 'ECON201', '2027-05-21T14:00', 'problems', 'Sports Hall'],
  ['exam-cognition', 'PSY230', '2027-05-27T09:30', 'multipleChoice', 'Room 305'],
];

/** Call it after seeding the modules. */
export async function seedExams({ database }: AppContext): Promise<void> {
  const modules = await listModules(database);
  for (const [id, moduleCode, localTime, format, location] of SAMPLE_EXAMS) {
    const moduleId = modules.find(({ code }) => code === moduleCode)?.id;
    if (!moduleId) throw new Error(`No module exists for moduleCode=${moduleCode}`);
    await upsertExam(database, id, {
      moduleId,
      startsAt: new Date(localTime),
      isAllDay: false,
      format,
      location,
    });
  }
}
