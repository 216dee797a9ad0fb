export { AppContextProvider, useAppContext } from './AppContextProvider';
export {
  CoreDataProvider,
  useCurrentWeek,
  useModules,
  useModuleTerms,
  usePurchasedEntitlements,
  useSettings,
  useWeeks,
} from './CoreDataProvider';
export { type Action, useAction } from './useAction';
export { useDatabaseQuery } from './useDatabaseQuery';
export { useUpdateSettings } from './useUpdateSettings';
