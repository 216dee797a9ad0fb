import { MODULE_COLORS, type ModuleColor } from '@/theme/appearance';

import { collapseWhitespace, foldText } from '../text/normalizeText';
import { UserFacingError } from '../UserFacingError';
import type { Module } from './module';

const MAX_MODULE_TITLE_LENGTH = 200;
const MAX_MODULE_CODE_LENGTH = 40;

export type ModuleName = Pick<Module, 'code' | 'title'>;
export type ModuleErrors = Partial<Record<keyof ModuleName, string>>;

function toComparableText(text: string): string {
  return foldText(collapseWhitespace(text)).replaceAll(' ', '');
}

/** Compares codes if both have one, otherwise titles. Case, accents and spaces are ignored. */
export function isSameModuleName(first: ModuleName, second: ModuleName): boolean {
  if (first.code && second.code)
    return toComparableText(first.code) === toComparableText(second.code);
  // A student may type the code as the name.
  const firstTexts = [first.title, first.code ?? first.title].map(toComparableText);
  return [second.title, second.code ?? second.title].some((text) =>
    firstTexts.includes(toComparableText(text)),
  );
}

function normalizeModuleName(name: ModuleName): ModuleName {
  const code = collapseWhitespace(name.code ?? '');
  return { code: code || null, title: collapseWhitespace(name.title) || code };
}

/** Returns a message for each invalid field. Either a title or a code is enough. */
export function validateModuleName(
  name: ModuleName,
  otherNames: readonly ModuleName[],
): ModuleErrors {
  const { code, title } = normalizeModuleName(name);
  if (title === '') return { title: 'Give this module a name.' };
  if (code && code.length > MAX_MODULE_CODE_LENGTH) {
    return { code: `Use ${MAX_MODULE_CODE_LENGTH} characters or fewer.` };
  }
  if (title.length > MAX_MODULE_TITLE_LENGTH) {
    return { title: `Use ${MAX_MODULE_TITLE_LENGTH} characters or fewer.` };
  }
  if (!otherNames.some((other) => isSameModuleName({ code, title }, other))) return {};
  return code
    ? { code: 'Another module has this code.' }
    : { title: 'Another module has this name.' };
}

/** Returns `name` as it is stored. Throws if it is empty or too long. */
export function parseModuleName(name: ModuleName): ModuleName {
  const [error] = Object.entries(validateModuleName(name, []));
  if (!error) return normalizeModuleName(name);
  const [field, userMessage] = error;
  throw new UserFacingError(`name.${field} is invalid`, { userMessage });
}

/** Returns the first of the colors that `modules` use least. */
export function getNextModuleColor(modules: readonly Pick<Module, 'color'>[]): ModuleColor {
  const countUses = (color: ModuleColor): number =>
    modules.filter((module) => module.color === color).length;
  return MODULE_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
