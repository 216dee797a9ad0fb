export { AppContextProvider, useAppContext } from './AppContextProvider';
export {
  CoreDataProvider,
  useCurrentWeek,
  useModules,
  useSettings,
  useWeeks,
} from './CoreDataProvider';
export { useAction } from './useAction';
export { useDatabaseQuery } from './useDatabaseQuery';
export { useUpdateSettings } from './useUpdateSettings';
