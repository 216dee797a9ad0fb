export { WeekPickerRow } from './WeekPickerRow';
export { WeekPickerSheet } from './WeekPickerSheet';
