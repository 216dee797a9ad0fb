import { useModuleTerms } from './CoreDataProvider';

export function useModuleTermIds(moduleId: string): string[] {
  return useModuleTerms()
    .filter((pair) => pair.moduleId === moduleId)
    .map(({ termId }) => termId);
}
