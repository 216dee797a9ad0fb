import { listDeletedClassSeries } from '@/database/classSeries';
import type { QueryExecutor } from '@/database/Database';
import {
  type DeletedItemTable,
  listDeletedExams,
  listDeletedPlans,
  listDeletedSteps,
  listDeletedTitles,
  listDeletedTodos,
} from '@/database/deletedItems';
import { listDeletedSelections } from '@/database/deletedSelections';
import { listDeletedGradeItems, listDeletedGrades } from '@/database/grades';
import { listDeletedNotes } from '@/database/notes';
import { listDeletedPdfSelections } from '@/database/pdfStrokes';
import { terms } from '@/database/schema/calendar';
import { calendarLinks } from '@/database/schema/calendarLinks';
import { deletedSelections } from '@/database/schema/drawings';
import { exams } from '@/database/schema/exams';
import { gradeItems, grades } from '@/database/schema/grades';
import { classSeries, modules } from '@/database/schema/modules';
import { notes, undoEntries } from '@/database/schema/notes';
import { deletedPdfSelections } from '@/database/schema/pdfs';
import { deletedPlanSteps, plans } from '@/database/schema/plans';
import { todos } from '@/database/schema/todos';
import { purgeOccurrences } from '@/database/todoSeries';
import { listUndoEntries } from '@/database/undoEntries';
import type { DeletedItemIconName, DeletedItemSummary } from '@/domain/deleted-items/deletedItem';
import { getDeletedNodeTitle } from '@/domain/notes/describeDeletedNodes';
import { formatNotePreview } from '@/domain/notes/formatNoteSummary';

import type { AppContext } from '../AppContext';
import { restoreCalendarLink } from '../calendar-links/editCalendarLinks';
import { restoreClasses } from '../classes/deleteClasses';
import { restorePdfSelection } from '../drawing/restorePdfSelection';
import { restoreSelection } from '../drawing/restoreSelection';
import { restoreExam } from '../exams/deleteExam';
import { restoreGrade, restoreGradeItem } from '../grades/editGrades';
import { restoreModule } from '../modules/deleteModule';
import { restoreNote } from '../notes/deleteNote';
import { restoreUndoEntry } from '../notes/restoreUndoEntry';
import { restorePlan } from '../planning/deletePlan';
import { restorePlanStep } from '../planning/editPlan';
import { restoreTerm } from '../terms/editTerms';
import { restoreTodo } from '../todos/editTodos';

export interface DeletedItemKind {
  name: string;
  /** Shown below the item's title. */
  label?: string;
  iconName: DeletedItemIconName;
  /** Expiry and "Delete for good" delete the item's row from this table. */
  table: DeletedItemTable;
  /** Omits the items whose parent is deleted. The caller omits those of a deleted module. */
  listSummaries: (executor: QueryExecutor) => Promise<DeletedItemSummary[]>;
  restoreItem: (context: AppContext, id: string) => Promise<unknown>;
  /** Purges the rows that were deleted with the items and that no cascade reaches. */
  purgeDependents?: (transaction: QueryExecutor, ids: string[]) => Promise<void>;
}

/** An entry here gives a kind its row in Recently deleted, Restore, Delete for good and expiry. */
export const DELETED_ITEM_KINDS: readonly DeletedItemKind[] = [
  {
    name: 'module',
    label: 'Module, with its notes',
    iconName: 'module',
    table: modules,
    listSummaries: (executor) => listDeletedTitles(executor, modules, modules.title),
    restoreItem: restoreModule,
  },
  {
    name: 'term',
    label: 'Term',
    iconName: 'calendar',
    table: terms,
    listSummaries: (executor) => listDeletedTitles(executor, terms, terms.name),
    restoreItem: restoreTerm,
  },
  {
    name: 'calendarLink',
    label: 'Calendar link',
    iconName: 'calendar',
    table: calendarLinks,
    listSummaries: (executor) => listDeletedTitles(executor, calendarLinks, calendarLinks.title),
    restoreItem: restoreCalendarLink,
  },
  {
    name: 'classSeries',
    label: 'Classes',
    iconName: 'calendar',
    table: classSeries,
    listSummaries: listDeletedClassSeries,
    restoreItem: restoreClasses,
  },
  {
    name: 'note',
    iconName: 'note',
    table: notes,
    listSummaries: async (executor) =>
      (await listDeletedNotes(executor)).map((note) => ({
        ...note,
        title: formatNotePreview(note),
      })),
    restoreItem: restoreNote,
  },
  {
    name: 'node',
    iconName: 'attachment',
    table: undoEntries,
    listSummaries: async (executor) =>
      (await listUndoEntries(executor)).map((entry) => ({
        ...entry,
        title: getDeletedNodeTitle(entry.node),
      })),
    restoreItem: restoreUndoEntry,
  },
  {
    name: 'selection',
    iconName: 'drawing',
    table: deletedSelections,
    listSummaries: async (executor) =>
      (await listDeletedSelections(executor)).map((row) => ({ ...row, title: 'Pad selection' })),
    restoreItem: restoreSelection,
  },
  {
    name: 'pdfSelection',
    iconName: 'drawing',
    table: deletedPdfSelections,
    listSummaries: async (executor) =>
      (await listDeletedPdfSelections(executor)).map((row) => ({
        ...row,
        title: `Writing on ${row.title}`,
      })),
    restoreItem: restorePdfSelection,
  },
  {
    name: 'todo',
    label: 'To-do',
    iconName: 'todo',
    table: todos,
    listSummaries: listDeletedTodos,
    restoreItem: restoreTodo,
    purgeDependents: purgeOccurrences,
  },
  {
    name: 'exam',
    label: 'Exam',
    iconName: 'exam',
    table: exams,
    listSummaries: listDeletedExams,
    restoreItem: restoreExam,
  },
  {
    name: 'gradeItem',
    label: 'Assessment, with its marks',
    iconName: 'grade',
    table: gradeItems,
    listSummaries: listDeletedGradeItems,
    restoreItem: restoreGradeItem,
  },
  {
    name: 'grade',
    label: 'Mark',
    iconName: 'grade',
    table: grades,
    listSummaries: listDeletedGrades,
    restoreItem: restoreGrade,
  },
  {
    name: 'plan',
    label: 'Plan',
    iconName: 'plan',
    table: plans,
    listSummaries: listDeletedPlans,
    restoreItem: restorePlan,
  },
  {
    name: 'planStep',
    label: 'Plan step',
    iconName: 'plan',
    table: deletedPlanSteps,
    listSummaries: listDeletedSteps,
    restoreItem: restorePlanStep,
  },
];
