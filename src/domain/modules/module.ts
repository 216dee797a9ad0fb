import type { ModuleColor } from '@/theme/appearance';

export interface Module {
  id: string;
  code: string | null;
  /** Equals `code` when the timetable gives no title. */
  title: string;
  color: ModuleColor;
}

/** Returns the name used in tags and captions. */
export function getModuleShortName({ code, title }: Pick<Module, 'code' | 'title'>): string {
  return code ?? title;
}

/** Returns the code to show beside the title, or null if it would repeat the title. */
export function getDistinctCode({ code, title }: Pick<Module, 'code' | 'title'>): string | null {
  return code === title ? null : code;
}
