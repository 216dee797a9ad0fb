import type { LibraryName } from '@/domain/document/libraries';

/** The imports are dynamic, so that launch does not evaluate these large strings. */
export async function loadLibraryScript(name: LibraryName): Promise<string> {
  if (name === 'chart') return (await import('@/generated/chartLibrary')).CHART_LIBRARY_SCRIPT;
  return (await import('@/generated/mathLibrary')).MATH_LIBRARY_SCRIPT;
}
