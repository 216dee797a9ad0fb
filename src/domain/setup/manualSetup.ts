import { createTypedModule, type DraftModule } from './draftModule';
import type { SetupDraft } from './setupDraft';
import { getNextModuleColor, type ModuleName, validateModuleName } from '../modules/moduleInput';
import type { SeriesInput } from '../schedule/editSeries';
import type { CalendarProfile } from '../terms/calendarProfile';
import type { Term } from '../terms/term';
import { collapseWhitespace } from '../text/normalizeText';

/** "ECON201: " in "ECON201: Microeconomics", "MATH 1554", "ECE-3710" or "Phys 211", but not "China 1949" */
const LEADING_CODE_PATTERN =
  /^((?:[A-Z]{2,5} |[A-Za-z]{2,5}(?:-| (?!1\d{3}|20\d\d))?)\d{3,5}[A-Za-z]?)(?:$|[\s:–-]+)/;

function parseModuleText(text: string): ModuleName {
  const title = collapseWhitespace(text);
  const [prefix, code] = LEADING_CODE_PATTERN.exec(title) ?? [];
  if (!prefix || !code) return { code: null, title };
  return { code: code.toUpperCase(), title: title.slice(prefix.length) || code.toUpperCase() };
}

/** Returns a message, or `undefined`, for each of `texts`. Blank ones are ignored unless all are. */
export function validateModuleTexts(texts: readonly string[]): (string | undefined)[] {
  const names = texts.map(parseModuleText);
  if (names.every(({ title }) => title === '')) return ['Add at least one module.'];
  return names.map((name, index) => {
    if (name.title === '') return undefined;
    const errors = validateModuleName(name, names.slice(0, index));
    return errors.title ?? errors.code;
  });
}

/** A module's provisional id is the index of its text, which stays the same while the student types. */
export function createManualModules(moduleTexts: readonly string[]): DraftModule[] {
  const modules: DraftModule[] = [];
  for (const [index, name] of moduleTexts.map(parseModuleText).entries()) {
    if (name.title === '') continue;
    modules.push(
      createTypedModule({ ...name, color: getNextModuleColor(modules), id: String(index) }),
    );
  }
  return modules;
}

export function createManualDraft(
  profile: CalendarProfile,
  terms: Term[],
  moduleTexts: readonly string[],
  seriesInputs: SeriesInput[] = [],
): SetupDraft {
  const modules = createManualModules(moduleTexts);
  return { sourceTimetable: null, profile, terms, dismissedTerms: [], modules, seriesInputs };
}
